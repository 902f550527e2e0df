-- A session that has not been refreshed since this moment is over.
create function internal.session_cutoff() returns timestamptz
language sql stable as $$ select now() - interval '30 days' $$;

create function app.open_session(p_server_key bytea, p_user_id uuid, p_device_name text, p_access_hash bytea, p_refresh_hash bytea)
returns void
language sql security definer set search_path = public, pg_temp as $$
  select internal.require_server(p_server_key);
  with opened as (insert into sessions (user_id, device_name) values (p_user_id, p_device_name) returning id)
  insert into session_tokens (access_hash, refresh_hash, session_id, user_id)
  select p_access_hash, p_refresh_hash, id, p_user_id from opened
$$;

-- A reply can be lost, so a refresh token works until a successor is first used.
-- Presented after that, it has been copied, and the session ends.
create function app.refresh_session(p_presented_hash bytea, p_access_hash bytea, p_refresh_hash bytea) returns boolean
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_token session_tokens;
  v_session sessions;
begin
  select * into v_token from session_tokens where refresh_hash = p_presented_hash;
  select s.* into v_session
  from sessions s join users u on u.id = s.user_id
  where s.id = v_token.session_id and s.last_seen_at > internal.session_cutoff() and not u.disabled
  for update of s;
  if not found then
    return false;
  end if;

  if v_session.last_refresh_hash is distinct from p_presented_hash
    and v_session.last_refresh_hash is distinct from v_token.parent_refresh_hash
  then
    delete from sessions where id = v_session.id;
    return false;
  end if;

  update sessions set last_refresh_hash = p_presented_hash, last_seen_at = now() where id = v_session.id;
  insert into session_tokens (access_hash, refresh_hash, parent_refresh_hash, session_id, user_id)
  values (p_access_hash, p_refresh_hash, p_presented_hash, v_session.id, v_session.user_id);
  return true;
end $$;

create function app.caller_session() returns uuid
language sql stable security definer set search_path = public, pg_temp as $$
  select session_id from internal.caller()
$$;

create function internal.clear_expired() returns void
language sql as $$
  delete from sign_in_codes where expires_at < now();
  delete from attempt_counters where resets_at < now();
  delete from sessions where last_seen_at < internal.session_cutoff();
  delete from session_tokens where issued_at < internal.session_cutoff();
  delete from write_receipts where created_at < now() - interval '1 day';
$$;
