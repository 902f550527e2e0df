create type certificate_kind as enum ('enrollment', 'grades', 'degree');

create table certificates (
  id uuid primary key default gen_random_uuid(),
  code text collate "C" not null unique,
  user_id uuid not null references users,
  kind certificate_kind not null,
  language language not null,
  -- All that is certified, as it stood at issue.
  facts jsonb not null,
  issued_at timestamptz not null default clock_timestamp(),
  revoked_at timestamptz,
  revoke_reason text,
  search_text text not null generated always as (
    fold((facts ->> 'fullName') || ' ' || coalesce(facts ->> 'studentCode', ''))
  ) stored,
  check ((revoked_at is null) = (revoke_reason is null))
);
create index certificates_by_user on certificates (user_id, issued_at, id);
create index certificates_by_date on certificates (issued_at, id);
create index certificates_by_text on certificates using gin (search_text gin_trgm_ops);

-- The name by which the registrar knows someone who has since changed it in their profile.
create table registered_names (
  user_id uuid primary key references users,
  full_name text not null
);
