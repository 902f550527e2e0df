create type enrollment_status as enum ('active', 'dropped');

create table enrollments (
  id uuid primary key default gen_random_uuid(),
  student_id uuid not null,
  record_id uuid not null,
  section_id uuid not null,
  term_id uuid not null,
  course_code text collate "C" not null,
  status enrollment_status not null default 'active',
  created_at timestamptz not null default now(),
  dropped_at timestamptz,
  drop_reason text,
  foreign key (student_id, record_id) references student_records (user_id, id),
  foreign key (term_id, course_code, section_id) references sections (term_id, course_code, id)
);
create unique index one_seat_per_course on enrollments (student_id, term_id, course_code)
  where status = 'active';
create index enrollments_by_section on enrollments (section_id);
-- With one_seat_per_course it finds all of a student's rows, and costs enrolling nothing.
create index drops_by_student on enrollments (student_id) where status = 'dropped';
