-- Codes, passwords and attempt limits. These run before anyone is signed in, so
-- each asks for the server's key. They report a failure instead of raising it,
-- which would undo the count of failed tries.

-- Returns the seconds to wait, or 0 while the limit allows the attempt.
create function app.count_attempt(p_server_key bytea, p_key bytea, p_limit int, p_minutes int) returns int
language sql security definer set search_path = public, pg_temp as $$
  select internal.require_server(p_server_key);
  insert into attempt_counters as c values (p_key, 1, now() + make_interval(mins => p_minutes))
  on conflict (key) do update set
    attempts = case when c.resets_at > now() then c.attempts + 1 else 1 end,
    resets_at = case when c.resets_at > now() then c.resets_at else excluded.resets_at end
  returning case when attempts > p_limit then ceil(extract(epoch from resets_at - now()))::int else 0 end
$$;

create function app.forget_attempts(p_server_key bytea, p_keys bytea[]) returns void
language sql security definer set search_path = public, pg_temp as $$
  select internal.require_server(p_server_key);
  delete from attempt_counters where key = any (p_keys)
$$;

create function app.store_code(p_server_key bytea, p_email text, p_code_hash bytea, p_tries int, p_minutes int) returns void
language sql security definer set search_path = public, pg_temp as $$
  select internal.require_server(p_server_key);
  insert into sign_in_codes values (p_email, p_code_hash, p_tries, now() + make_interval(mins => p_minutes))
  on conflict (email) do update
  set code_hash = excluded.code_hash, tries_left = excluded.tries_left, expires_at = excluded.expires_at
$$;

create function app.redeem_code(p_server_key bytea, p_email text, p_code_hash bytea) returns boolean
language sql security definer set search_path = public, pg_temp as $$
  select internal.require_server(p_server_key);
  update sign_in_codes
  set tries_left = case when code_hash = p_code_hash then 0 else tries_left - 1 end
  where email = p_email and tries_left > 0 and expires_at > now()
  returning code_hash = p_code_hash
$$;

create function app.password_hash(p_server_key bytea, p_email text) returns text
language sql security definer set search_path = public, pg_temp as $$
  select internal.require_server(p_server_key);
  select hash from passwords join users using (auth_id) where email = p_email
$$;

-- Ending the other sessions signs out whoever knew the old password.
create function app.store_password(p_server_key bytea, p_user_id uuid, p_hash text, p_end_other_sessions boolean) returns void
language sql security definer set search_path = public, pg_temp as $$
  select internal.require_server(p_server_key);
  insert into passwords select auth_id, p_hash from users where id = p_user_id
  on conflict (auth_id) do update set hash = excluded.hash;
  delete from sessions
  where p_end_other_sessions and user_id = p_user_id
    and id is distinct from (select session_id from internal.caller())
$$;

create function app.has_password() returns boolean
language sql stable security definer set search_path = public, pg_temp as $$
  select exists (select from passwords join users using (auth_id) where id = (select app.caller_id()))
$$;

-- The account of an address that has just been proved. Null when it is disabled.
create function app.admit_account(p_server_key bytea, p_email text, p_language language) returns uuid
language sql security definer set search_path = public, pg_temp as $$
  select internal.require_server(p_server_key);
  insert into users (email, language) values (p_email, p_language) on conflict (email) do nothing;
  select id from users where email = p_email and not disabled
$$;
