create type plan_status as enum ('draft', 'published');

create table study_plans (
  id uuid primary key default gen_random_uuid(),
  program_id uuid not null references programs,
  version int not null default 1 check (version > 0),
  status plan_status not null default 'draft',
  total_credits int not null default 0,
  unique (program_id, version),
  unique (id, program_id)
);

create table elective_groups (
  id uuid primary key default gen_random_uuid(),
  plan_id uuid not null references study_plans on delete cascade,
  name text not null,
  required_credits int not null check (required_credits >= 0),
  unique (id, plan_id)
);
create unique index elective_group_name_taken on elective_groups (plan_id, fold(name));

create table courses (
  id uuid primary key default gen_random_uuid(),
  plan_id uuid not null references study_plans on delete cascade,
  -- The same code in another plan or version is the same catalog course.
  code text collate "C" not null,
  name text not null,
  credits int not null check (credits >= 0),
  semester int not null check (semester between 1 and 12),
  elective_group_id uuid,
  min_credits int not null default 0 check (min_credits >= 0),
  constraint course_code_taken unique (plan_id, code),
  foreign key (elective_group_id, plan_id) references elective_groups (id, plan_id)
);
create index courses_by_code on courses (code);

create type requisite_kind as enum ('pre', 'co');

create table requisites (
  course_id uuid references courses on delete cascade,
  required_course_id uuid references courses on delete cascade,
  kind requisite_kind not null,
  constraint requisite_repeated primary key (course_id, required_course_id),
  constraint self_requisite check (course_id <> required_course_id)
);
create index requisites_by_required_course on requisites (required_course_id);
