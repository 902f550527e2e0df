create function internal.count_waiting() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update sections s set waiting = (select count(*) from waitlist_entries where section_id = s.id)
  where s.id = any (array(select section_id from changed));
  return null;
end $$;

create trigger count_insert after insert on waitlist_entries referencing new table as changed
  for each statement execute function internal.count_waiting();
create trigger count_delete after delete on waitlist_entries referencing old table as changed
  for each statement execute function internal.count_waiting();

create function internal.end_section_waitlist() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform internal.end_waitlists(array[new.id]);
  return null;
end $$;

create trigger end_waitlist after update of status, grades_submitted_at on sections
  for each row when (new.waiting > 0 and (new.status <> 'published' or new.grades_submitted_at is not null))
  execute function internal.end_section_waitlist();

-- The lock waits for those who are joining, so none is left in a line that has ended.
create function internal.end_term_waitlists() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform internal.lock_timetable(new.id);
  perform internal.end_waitlists(array(select id from sections where term_id = new.id and waiting > 0));
  return null;
end $$;

create trigger end_waitlists after update of enroll_open on terms
  for each row when (old.enroll_open and not new.enroll_open) execute function internal.end_term_waitlists();

-- For a record or a user. Its argument is the column that holds the student's id.
create function internal.stop_waiting() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_student_id uuid := to_jsonb(new) ->> tg_argv[0];
begin
  perform internal.remove_from_lines(v_student_id, array_agg(section_id))
  from waitlist_entries where student_id = v_student_id and new.id in (student_id, record_id);
  return null;
end $$;

create trigger stop_waiting after update of status on student_records
  for each row when (new.status <> 'active') execute function internal.stop_waiting('user_id');
create trigger stop_waiting after update of roles, disabled on users
  for each row when ('student' = any (old.roles) and (new.disabled or 'student' <> all (new.roles)))
  execute function internal.stop_waiting('id');
