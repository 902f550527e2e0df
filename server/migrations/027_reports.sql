-- Figures derived from course_results, so that a report reads none of it.

create table section_outcomes (
  section_id uuid primary key references sections,
  term_id uuid not null,
  graded int not null,
  passed int not null
);
create index section_outcomes_by_term on section_outcomes (term_id);

create table low_averages (
  record_id uuid not null,
  -- Null for the cumulative average, which only current students have.
  term_id uuid,
  average numeric(3, 2) not null,
  program_id uuid not null,
  unique nulls not distinct (record_id, term_id)
);
create index low_averages_by_term on low_averages (term_id, program_id) include (record_id, average);
