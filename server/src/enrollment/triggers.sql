-- The conditional update holds the section's row until commit, so the last seat has one taker.
create function internal.take_seat() returns trigger
language plpgsql as $$
declare
  v_waiting int;
begin
  update public.sections set enrolled = enrolled + 1
  where id = new.section_id and enrolled < capacity and grades_submitted_at is null
  returning waiting into v_waiting;
  if not found then
    perform app.refuse(
      case when grades_submitted_at is null then 'full' else 'not_published' end,
      jsonb_build_object('course', course_name)
    ) from public.sections where id = new.section_id;
  elsif v_waiting > 0 then
    delete from public.waitlist_entries where student_id = new.student_id and section_id = new.section_id;
  end if;
  perform internal.remove_from_lines(new.student_id, array[w.section_id])
  from public.waitlist_entries w
  where w.student_id = new.student_id and (
    select (term_id, course_code) = (new.term_id, new.course_code)
    from public.sections where id = w.section_id
  );
  return new;
end $$;

create trigger take_seat before insert on enrollments
  for each row when (new.status = 'active') execute function internal.take_seat();

create function internal.release_seat() returns trigger
language plpgsql as $$
declare
  v_course_name text;
begin
  update public.sections set enrolled = enrolled - 1 where id = new.section_id
  returning course_name into v_course_name;
  perform internal.log('student_record', id, student_code, internal.one_change(
    'enrollment', old.status, new.status, p_about => v_course_name
  ), new.drop_reason)
  from public.student_records where id = new.record_id;
  return null;
end $$;

create trigger release_seat after update of status on enrollments
  for each row when (old.status = 'active' and new.status = 'dropped')
  execute function internal.release_seat();

-- Coming back, or changing section, is a new enrollment, so the counter misses no change.
create trigger keep_seat before update of status, section_id on enrollments
  for each row when (old.status = 'dropped' or new.section_id <> old.section_id)
  execute function internal.refuse_change('against_rule');
create trigger keep before delete on enrollments
  for each row execute function internal.refuse_change('against_rule');
