-- AFTER, because a BEFORE trigger would lock each row of every save only to test its condition.
create trigger keep_submitted after update of score or delete on grades
  for each row when (old.state = 'submitted') execute function internal.refuse_change('grades_locked');
create trigger keep_submitted before delete on course_results
  for each row when (old.enrollment_id is not null) execute function internal.refuse_change('grades_locked');

create function internal.follow_corrected_result() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_record student_records := (select r from student_records r where id = new.record_id);
  v_changes jsonb := internal.one_change(
    'finalScore', old.final_score, new.final_score, p_about => new.course_name
  ) || internal.flag_lost_pass(v_record, old);
begin
  perform internal.log('student_record', v_record.id, v_record.student_code, v_changes, (
    select reason from grade_reopenings join enrollments e using (section_id) where e.id = new.enrollment_id
  ));
  perform internal.notify(array[v_record.user_id], 'result_corrected',
    jsonb_build_object('course', new.course_name), p_by_mail => true);
  return null;
end $$;

create trigger corrected after update of final_score on course_results
  for each row when (new.final_score <> old.final_score and new.enrollment_id is not null)
  execute function internal.follow_corrected_result();
