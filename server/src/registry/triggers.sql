create function internal.check_time_zone() returns trigger
language plpgsql as $$
begin
  select name into new.time_zone from pg_timezone_names
  where lower(name) = replace(public.fold(new.time_zone), ' ', '_')
    and name ~ '^(UTC$|[A-Z][a-z]+/)';
  if not found then
    perform app.refuse('unknown_time_zone');
  end if;
  return new;
end $$;

create trigger time_zone before update on institution
  for each row when (new.time_zone <> old.time_zone) execute function internal.check_time_zone();

create function internal.appoint_director() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if new.director_id is not distinct from old.director_id then
    return null;
  end if;
  if exists (select from users where id = new.director_id and 'director' <> all (roles)) then
    perform app.refuse('not_a_director');
  end if;
  perform internal.log('program', new.id, new.name, internal.one_change(
    'director',
    (select full_name from users where id = old.director_id),
    (select full_name from users where id = new.director_id)
  ));
  return null;
end $$;

create trigger director after insert or update of director_id on programs
  for each row execute function internal.appoint_director();

create trigger log after update on institution
  for each row execute function internal.log_fields('institution', 'name', 'name', 'currency', 'time_zone', 'min_credits', 'max_credits');
create trigger log after insert or update on programs
  for each row execute function internal.log_fields('program', 'name', 'code', 'name', 'level');
create trigger log after insert or update on terms
  for each row execute function internal.log_fields(
    'term', 'name', 'name', 'start', 'end', 'admissions_open', 'enroll_open', 'grades_open', 'eval_open'
  );
create trigger log after insert or update on rooms
  for each row execute function internal.log_fields('room', 'name', 'name', 'capacity');
create trigger log_added after insert on student_records referencing new table as added
  for each statement execute function internal.log_added('student_record', 'student_code', 'student_code', 'status');
-- A later change of status is logged with its reason, by internal.set_student_status.
create trigger log after update of student_code on student_records
  for each row execute function internal.log_fields('student_record', 'student_code', 'student_code', 'status');
