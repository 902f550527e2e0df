create type import_status as enum ('running', 'done', 'failed');

-- The file itself is never stored: the process that received it holds it until the import ends.
create table imports (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  kind text not null,
  file_name text not null,
  dry_run boolean not null,
  status import_status not null default 'running',
  counts jsonb not null default '{}',
  findings jsonb not null default '{}',
  created_at timestamptz not null default clock_timestamp(),
  -- When its process last gave a sign of life.
  reported_at timestamptz not null default clock_timestamp()
);
create index imports_by_user on imports (user_id, created_at, id);

-- What another system calls a section, so that a file of slots can name it that way.
create table section_references (
  section_id uuid primary key references sections on delete cascade,
  term_id uuid not null,
  reference text not null,
  constraint reference_taken unique (term_id, reference)
);
