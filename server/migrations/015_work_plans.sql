create table home_programs (
  teacher_id uuid primary key references users,
  program_id uuid not null references programs
);
create index home_programs_by_program on home_programs (program_id);

create table work_plans (
  id uuid primary key default gen_random_uuid(),
  teacher_id uuid not null references users,
  term_id uuid not null references terms,
  teaching_h int not null check (teaching_h >= 0),
  research_h int not null check (research_h >= 0),
  extension_h int not null check (extension_h >= 0),
  admin_h int not null check (admin_h >= 0),
  total_h int not null generated always as (teaching_h + research_h + extension_h + admin_h) stored,
  status text not null default 'draft' check (status in ('draft', 'submitted', 'approved', 'returned')),
  comment text not null default '',
  moved_at timestamptz not null default clock_timestamp(),
  constraint work_plan_out_of_bounds check (total_h between 1 and 48),
  constraint work_plan_exists unique (teacher_id, term_id)
);
create index work_plans_by_term on work_plans (term_id);
create index work_plans_by_status on work_plans (status);
