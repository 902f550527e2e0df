create function internal.follow_results() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform internal.count_outcomes(array(
    select distinct (select section_id from enrollments e where e.id = enrollment_id)
    from changed where enrollment_id is not null
  ));
  return null;
end $$;

create trigger figures_added after insert on course_results referencing new table as changed
  for each statement execute function internal.follow_results();
create trigger figures_changed after update on course_results referencing new table as changed
  for each statement execute function internal.follow_results();
create trigger figures_removed after delete on course_results referencing old table as changed
  for each statement execute function internal.follow_results();
