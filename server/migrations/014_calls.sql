create table teaching_calls (
  id uuid primary key default gen_random_uuid(),
  program_id uuid not null references programs,
  title text not null,
  profile text not null,
  vacancies int not null check (vacancies > 0),
  deadline date not null,
  status text not null default 'open' check (status in ('open', 'closed')),
  created_at timestamptz not null default clock_timestamp(),
  moved_at timestamptz not null default clock_timestamp(),
  search_text text not null generated always as (fold(title)) stored
);
create index teaching_calls_by_age on teaching_calls (created_at, id);
create index teaching_calls_by_program on teaching_calls (program_id, created_at, id);
create index teaching_calls_by_text on teaching_calls using gin (search_text gin_trgm_ops);
create index open_teaching_calls on teaching_calls (program_id, deadline) where status = 'open';

create table call_applications (
  id uuid primary key default gen_random_uuid(),
  call_id uuid not null references teaching_calls,
  teacher_id uuid not null references users,
  note text not null,
  status text not null default 'applied' check (status in ('applied', 'shortlisted', 'selected', 'rejected')),
  withdrawn_at timestamptz,
  created_at timestamptz not null default clock_timestamp(),
  moved_at timestamptz not null default clock_timestamp(),
  state text not null generated always as (
    case when withdrawn_at is not null then 'withdrawn' else status end
  ) stored,
  constraint already_applied_to_call unique (teacher_id, call_id)
);
create index call_applications_by_call on call_applications (call_id, created_at, id);
create index call_applications_by_state on call_applications (state, call_id);
