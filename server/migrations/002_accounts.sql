create type language as enum ('es', 'en');

-- `1.020.345-6` and `10203456` are the same document.
create function document_key(text) returns text
language sql immutable strict parallel safe
return nullif(upper(regexp_replace($1, '\W', '', 'g')), '');

create table users (
  id uuid primary key default gen_random_uuid(),
  auth_id text not null unique default gen_random_uuid(),
  email text not null constraint email_taken unique check (email = lower(btrim(email))),
  full_name text not null default '',
  doc_number text,
  language language not null default 'es',
  roles text[] not null default '{applicant}' check (
    roles <@ '{applicant,student,teacher,director,registrar,research_officer,legal_officer,graduate}'
  ),
  disabled boolean not null default false,
  mail_notices boolean not null default true,
  created_at timestamptz not null default now(),
  search_text text collate "C" not null generated always as (fold(btrim(full_name || ' ' || email))) stored
);
create index users_by_name on users (search_text, id);
create index users_by_text on users using gin (search_text gin_trgm_ops, left(search_text, 2));
-- For finding today's teachers and students, among many more who applied or left.
create index members_by_text on users using gin (search_text gin_trgm_ops) where roles && '{teacher,student}';
create index users_by_document on users (document_key(doc_number));
create index users_by_role on users using gin (roles);

create table passwords (
  auth_id text primary key references users (auth_id),
  hash text not null
);

create table sign_in_codes (
  email text primary key,
  code_hash bytea not null,
  tries_left int not null,
  expires_at timestamptz not null
);

create table attempt_counters (
  key bytea primary key,
  attempts int not null,
  resets_at timestamptz not null
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  device_name text,
  last_refresh_hash bytea,
  signed_in_at timestamptz not null default now(),
  last_seen_at timestamptz not null default now()
);
create index sessions_by_user on sessions (user_id);

create table session_tokens (
  access_hash bytea primary key,
  refresh_hash bytea not null unique,
  parent_refresh_hash bytea,
  session_id uuid not null references sessions on delete cascade,
  -- Repeats the session's user, which saves every request a join.
  user_id uuid not null,
  issued_at timestamptz not null default now()
);
create index session_tokens_by_session on session_tokens (session_id);

create table write_receipts (
  user_id uuid references users,
  retry_key text,
  request_hash bytea not null,
  response jsonb,
  created_at timestamptz not null default now(),
  primary key (user_id, retry_key)
);
