-- Plain SQL without settings, so that the planner folds it into its caller's cached plan.
create function internal.passed_codes(p_record_id uuid) returns table (code text)
language sql stable as $$
  select course_code from course_results where record_id = p_record_id and passed
$$;

-- The record that a student names, or else their newest, preferring an active one that has the course.
create function internal.fitting_record(p_student_id uuid, p_record_id uuid, p_course_code text)
returns student_records
language plpgsql stable as $$
declare
  v_record student_records;
begin
  if p_record_id is not null then
    return internal.own_record(p_student_id, p_record_id);
  end if;
  select * into v_record from student_records r where user_id = p_student_id
  order by status <> 'active',
    (select true from courses where plan_id = r.plan_id and code = p_course_code) nulls last,
    created_at desc;
  return v_record;
end $$;
