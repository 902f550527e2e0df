-- A term without a row has the default questions, which its first answer writes here.
create table questionnaires (
  term_id uuid primary key references terms,
  -- An array of { es, en }.
  questions jsonb not null check (jsonb_array_length(questions) > 0),
  version int not null,
  frozen boolean not null
);

-- Old versions of the next two tables' rows tell in what order people answered, so they are vacuumed early.
create table evaluations (
  id uuid primary key default gen_random_uuid(),
  section_id uuid not null references sections,
  respondent_hash text not null,
  answers int[] not null,
  created_at date not null
) with (autovacuum_vacuum_scale_factor = 0, autovacuum_vacuum_threshold = 10000);
create index evaluations_by_section on evaluations (section_id);

-- Who has answered, which the hash could not tell once its secret changed. One sorted list per section,
-- because a row per student would have a place and a transaction id to match with an evaluation's.
create table evaluation_respondents (
  section_id uuid primary key references sections,
  student_ids uuid[] not null
) with (autovacuum_vacuum_scale_factor = 0, autovacuum_vacuum_threshold = 0);

-- The figures last shown, which are all that anyone reads of the answers.
create table evaluation_figures (
  section_id uuid primary key references sections,
  responses int not null check (responses >= 3),
  averages numeric(3, 2)[] not null,
  overall numeric(3, 2) not null
);
