-- The length of its waitlist, which triggers keep true.
alter table sections add waiting int not null default 0;

-- A row lasts only while its student waits. Whoever writes one holds its section's row first.
create table waitlist_entries (
  section_id uuid not null references sections,
  -- The order of the line.
  ticket bigint generated always as identity,
  student_id uuid not null,
  record_id uuid not null,
  -- The reasons for which the student was told that they were passed over.
  told_codes text[] not null default '{}',
  primary key (section_id, ticket),
  unique (student_id, section_id),
  foreign key (student_id, record_id) references student_records (user_id, id)
);
