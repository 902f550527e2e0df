-- What a student means to take in a term. It reserves nothing.
create table timetable_plans (
  record_id uuid references student_records on delete cascade,
  term_id uuid references terms on delete cascade,
  -- The contract's `preferences`, which only the phone acts on.
  preferences jsonb not null,
  primary key (record_id, term_id)
);

create table planned_courses (
  record_id uuid,
  term_id uuid,
  course_code text collate "C",
  -- Null until a timetable is chosen.
  section_id uuid,
  primary key (record_id, term_id, course_code),
  foreign key (record_id, term_id) references timetable_plans on delete cascade,
  foreign key (term_id, course_code, section_id) references sections (term_id, course_code, id)
);
create index planned_courses_by_course on planned_courses (term_id, course_code) include (record_id);
