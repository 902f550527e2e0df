-- A transaction holds only its token's hash. The user and their roles are looked
-- up from it each time, so no setting that a request can make claims an identity.

create function internal.caller() returns table (id uuid, roles text[], session_id uuid)
language sql stable as $$
  select u.id, u.roles, t.session_id
  from session_tokens t join users u on u.id = t.user_id
  where t.access_hash = decode(current_setting('aulario.token', true), 'hex')
    and t.issued_at > now() - interval '15 minutes'
    and not u.disabled
$$;

create function app.present_token(p_access_hash bytea) returns text
language sql
return set_config('aulario.token', encode(p_access_hash, 'hex'), true);

-- Starts every signed-in request. With `p_roles`, the caller needs one of them.
create function app.authenticate(p_access_hash bytea, p_roles text[], out id uuid, out roles text[])
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform app.present_token(p_access_hash);
  select c.id, c.roles into id, roles from internal.caller() c;
  if not found then
    perform app.refuse('unauthenticated');
  elsif not roles && p_roles then
    perform app.refuse('forbidden');
  end if;
end $$;

create function app.caller_id() returns uuid
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return (select id from internal.caller());
end $$;

create function app.caller_language() returns text
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return (select language from users where id = (select id from internal.caller()));
end $$;

create function app.has_role(p_role text) returns boolean
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return exists (select from internal.caller() where p_role = any (roles));
end $$;

-- For definer functions, which no policy guards. Returns the caller's id.
create function internal.require_role(p_role text) returns uuid
language plpgsql stable as $$
declare
  v_id uuid;
begin
  select id into v_id from internal.caller() where p_role = any (roles);
  if not found then
    -- A token that has lapsed is told apart, so that the app renews it.
    perform app.refuse('unauthenticated')
    where current_setting('aulario.token', true) <> '' and app.caller_id() is null;
    perform app.refuse('forbidden');
  end if;
  return v_id;
end $$;

create function internal.require_server(p_server_key bytea) returns void
language sql stable as $$
  select app.refuse('forbidden')
  where not exists (select from installation where server_key_hash = sha256(p_server_key))
$$;
