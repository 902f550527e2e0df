-- A pass in one course counts as a pass in the other. The reverse takes a row of its own.
create table equivalences (
  id uuid primary key default gen_random_uuid(),
  from_code text collate "C" not null,
  from_name text not null,
  to_code text collate "C" not null,
  to_name text not null,
  constraint equivalence_repeated unique (from_code, to_code),
  constraint self_equivalence check (from_code <> to_code)
);

-- The ends of every chain of equivalences, so that enrolling never walks one. A trigger derives it.
create table equivalence_chains (
  from_code text collate "C",
  to_code text collate "C",
  primary key (from_code, to_code)
);
create index equivalence_chains_by_end on equivalence_chains (to_code);

-- Courses that only recognised results name. An equivalence may start from one.
create table outside_courses (
  id uuid primary key default gen_random_uuid(),
  code text collate "C" not null unique,
  name text not null,
  credits int not null
);

-- Where each current student stands, so that a question about all of them reads no results.
create table record_standings (
  record_id uuid primary key,
  status student_status not null,
  earned_credits int not null,
  average numeric(3, 2),
  complete boolean not null
);

-- The records whose row above, or whose low averages, are out of date. It has no key, so its writers
-- never wait for each other.
create table stale_standings (record_id uuid not null);

create index passes_by_course on course_results (course_code, record_id) where passed;
