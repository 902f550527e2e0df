-- Set at the first submission and never cleared: from then on the section has results.
alter table sections add grades_submitted_at timestamptz;

-- A section is unsubmitted for as long as it has a row here, also past its end date.
create table grade_reopenings (
  section_id uuid primary key references sections,
  until date not null,
  reason text not null check (btrim(reason) <> '')
);

create table assessments (
  id uuid primary key default gen_random_uuid(),
  section_id uuid not null references sections,
  position int not null,
  name text not null,
  weight numeric(5, 2) not null check (weight > 0 and weight <= 100),
  released boolean not null default false
);
create index assessments_by_section on assessments (section_id, position);

create type grade_state as enum ('draft', 'submitted');

create table grades (
  enrollment_id uuid references enrollments,
  assessment_id uuid references assessments,
  score numeric(2, 1) check (score between 0 and 5),
  state grade_state not null default 'draft',
  updated_at timestamptz not null default now(),
  primary key (enrollment_id, assessment_id)
-- Spare room in each page keeps a changed score out of the indexes.
) with (fillfactor = 70);
create index grades_by_assessment on grades (assessment_id);

create table course_results (
  id uuid primary key default gen_random_uuid(),
  record_id uuid not null references student_records,
  -- Null for a result from before Aulario, or from elsewhere.
  enrollment_id uuid unique references enrollments,
  term_id uuid not null references terms,
  course_code text collate "C" not null,
  course_name text not null,
  credits int not null check (credits >= 0),
  final_score numeric(2, 1) check (final_score between 0 and 5),
  passed boolean not null,
  check (passed = (final_score >= 3.0)),
  check (final_score is not null or enrollment_id is null)
);
-- A student's results lie scattered over years of pages, so a transcript is read from this index alone.
create index course_results_by_record on course_results (record_id, term_id, course_code)
  include (course_name, credits, final_score, passed, enrollment_id);
