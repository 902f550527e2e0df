create type student_status as enum ('active', 'on_leave', 'withdrawn', 'graduated');

create sequence student_serial;

create table student_records (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  program_id uuid not null,
  plan_id uuid not null,
  entry_term_id uuid not null references terms,
  student_code text collate "C" not null constraint student_code_taken unique,
  status student_status not null default 'active',
  created_at timestamptz not null default clock_timestamp(),
  unique (user_id, id),
  foreign key (plan_id, program_id) references study_plans (id, program_id)
);
create index student_records_by_program on student_records (program_id, plan_id);
-- For questions about today's students, which then pass over nobody who has left.
create index current_records on student_records (id) include (user_id, program_id, status)
  where status in ('active', 'on_leave');
create unique index already_in_program on student_records (user_id, program_id)
  where status in ('active', 'on_leave');
