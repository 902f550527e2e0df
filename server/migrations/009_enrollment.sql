create type enrollment_status as enum ('active', 'dropped');

-- It starts with the time, so a term's seats, scores and results lie together in their indexes,
-- however many years lie before them.
create function time_ordered_id() returns uuid
language sql volatile
return encode(overlay(
  uuid_send(gen_random_uuid())
  placing substr(int8send((date_part('epoch', clock_timestamp()) * 1000)::bigint), 3) from 1
), 'hex')::uuid;

create table enrollments (
  id uuid primary key default time_ordered_id(),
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
-- Without the status, a planner that lacks statistics would rather read all of one_seat_per_course.
create index enrollments_by_section on enrollments (section_id, status);
-- With one_seat_per_course it finds all of a student's rows, and costs enrolling nothing.
create index drops_by_student on enrollments (student_id) where status = 'dropped';
