create table institution (
  id uuid primary key default gen_random_uuid(),
  name text,
  currency text not null default 'COP',
  time_zone text not null default 'America/Bogota',
  min_credits int not null default 1 check (min_credits >= 0),
  max_credits int not null default 10,
  constraint credit_range_reversed check (min_credits <= max_credits)
);
create unique index one_institution on institution ((true));
insert into institution default values;

create type program_level as enum ('undergrad', 'grad');

create table programs (
  id uuid primary key default gen_random_uuid(),
  code text not null constraint program_code_taken unique,
  name text not null,
  level program_level not null,
  director_id uuid references users
);
create index programs_by_director on programs (director_id);

create table terms (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  start date not null,
  "end" date not null,
  -- A client that knows only the other three windows must still be able to take applications.
  admissions_open boolean not null default true,
  enroll_open boolean not null default false,
  grades_open boolean not null default false,
  eval_open boolean not null default false,
  constraint term_ends_before_start check (start <= "end")
);
create unique index term_name_taken on terms (fold(name));

create table rooms (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  capacity int not null check (capacity > 0)
);
create unique index room_name_taken on rooms (fold(name));
