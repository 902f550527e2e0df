create type section_status as enum ('draft', 'published', 'closed');

create table sections (
  id uuid primary key default gen_random_uuid(),
  course_id uuid not null references courses,
  -- Copied from the course, whose published plan never changes.
  course_code text collate "C" not null,
  course_name text not null,
  program_id uuid not null references programs,
  term_id uuid not null references terms,
  group_label text not null,
  teacher_id uuid references users,
  room_id uuid references rooms,
  capacity int not null check (capacity >= 0),
  enrolled int not null default 0 check (enrolled between 0 and capacity),
  status section_status not null default 'draft',
  cancelled_at timestamptz,
  -- The section of an earlier term that this one was copied from.
  source_id uuid,
  -- The members of the section's JSON, all but `enrolled`, which triggers keep true.
  json_members text not null default '',
  -- The course's code and name, and the teacher's name. The same triggers keep it.
  search_text text not null default '',
  unique (term_id, course_code, id)
-- Spare room in each page keeps the seat counter's updates out of the indexes.
) with (fillfactor = 70);
create unique index group_label_taken on sections (term_id, course_code, fold(group_label));
-- Not partial, or a lookup of no ids may read all of it.
create unique index one_copy_per_term on sections (source_id, term_id);
create index sections_by_course on sections (course_id);
create index sections_by_program on sections (program_id, term_id);
create index sections_by_teacher on sections (teacher_id, term_id);
create index sections_by_room on sections (room_id, term_id);

create table section_co_teachers (
  section_id uuid references sections on delete cascade,
  teacher_id uuid references users,
  primary key (section_id, teacher_id)
);
create index section_co_teachers_by_teacher on section_co_teachers (teacher_id);

create table slots (
  id uuid primary key default gen_random_uuid(),
  section_id uuid not null references sections on delete cascade,
  weekday int not null check (weekday between 1 and 7),
  start_min int not null check (start_min >= 0),
  end_min int not null check (end_min <= 1440),
  -- Null means the section's room, and the term's dates.
  room_id uuid references rooms,
  start_date date,
  end_date date,
  check (start_min < end_min),
  check (start_date <= end_date)
);
create index slots_by_section on slots (section_id);
create index slots_by_own_date on slots (coalesce(start_date, end_date))
  where coalesce(start_date, end_date) is not null;
create index slots_by_room on slots (room_id) where room_id is not null;

create type booking_kind as enum ('room', 'teacher');

-- When each section needs each of its rooms and teachers. Triggers derive it from the tables above.
create table bookings (
  section_id uuid not null references sections on delete cascade,
  term_id uuid not null,
  kind booking_kind not null,
  holder_id uuid not null,
  weekday int not null,
  minutes int4range not null,
  dates daterange not null,
  -- False for a draft, which shows its clashes and reserves nothing.
  reserved boolean not null,
  constraint double_booked exclude using gist (
    holder_id with =, term_id with =, weekday with =, minutes with &&, dates with &&, section_id with <>
  ) where (reserved)
);
create index bookings_by_section on bookings (section_id);
create index bookings_by_day on bookings (term_id, weekday, holder_id);
