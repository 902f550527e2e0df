create sequence legal_case_serial;

create table legal_cases (
  id uuid primary key default gen_random_uuid(),
  reference text not null unique,
  kind text not null check (kind in ('case', 'contract')),
  title text not null,
  parties text not null,
  status text not null default 'open' check (status in ('open', 'in_progress', 'closed')),
  owner_id uuid not null references users,
  created_at timestamptz not null default clock_timestamp(),
  moved_at timestamptz not null default clock_timestamp(),
  search_text text not null generated always as (fold(reference || ' ' || title || ' ' || parties)) stored
);
create index legal_cases_by_age on legal_cases (created_at, id);
create index legal_cases_by_status on legal_cases (status, created_at, id);
create index legal_cases_by_owner on legal_cases (owner_id, status);
create index legal_cases_by_text on legal_cases using gin (search_text gin_trgm_ops);

create table legal_deadlines (
  id uuid primary key default gen_random_uuid(),
  case_id uuid not null references legal_cases on delete cascade,
  title text not null,
  due date not null,
  done boolean not null default false
);
create index legal_deadlines_by_case on legal_deadlines (case_id, due);
create index legal_deadlines_open on legal_deadlines (due, id) include (case_id) where not done;

create table legal_notes (
  id uuid primary key default gen_random_uuid(),
  case_id uuid not null references legal_cases,
  author_id uuid not null references users,
  noted_on date not null,
  body text not null,
  created_at timestamptz not null default clock_timestamp()
);
create index legal_notes_by_case on legal_notes (case_id);
