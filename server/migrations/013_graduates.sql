create type occupation as enum ('employed', 'self_employed', 'studying', 'seeking', 'other');

-- One row per degree. All staff read it, but for the occupation.
create table graduates (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  program_id uuid not null references programs,
  -- Null for a degree from before Aulario.
  record_id uuid,
  conferred_on date not null,
  -- The user's registered name. Their own search text would let staff probe for e-mail addresses.
  full_name text not null,
  search_text text collate "C" not null generated always as (fold(full_name)) stored,
  -- Repeats the profile's, so that employment is counted from an index alone.
  occupation occupation,
  constraint already_graduated unique (user_id, program_id),
  foreign key (user_id, record_id) references student_records (user_id, id)
);
create index graduates_by_name on graduates (search_text, id);
create index graduates_by_text on graduates using gin (search_text gin_trgm_ops);
create index graduates_by_program on graduates (program_id, conferred_on) include (occupation);
create index graduates_by_date on graduates (conferred_on) include (occupation);

-- One row per person, whose id it has.
create table graduate_profiles (
  id uuid primary key references users,
  contact_email text,
  phone text,
  city text,
  occupation occupation,
  employer text,
  job_title text,
  updated_at timestamptz
);
