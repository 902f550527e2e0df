-- These courses, and those that equivalences make them count as. A code may come more than once.
-- Like the next two, it is plain SQL without settings, so the planner folds it into its caller's plan.
create function internal.counted_as(p_codes text[]) returns table (code text)
language sql stable as $$
  select unnest(p_codes || array(select to_code from equivalence_chains where from_code = any (p_codes)))
$$;

create function internal.passed_codes(p_record_id uuid) returns table (code text)
language sql stable as $$
  select code
  from (
    select array_agg(course_code) as codes from course_results where record_id = p_record_id and passed
  ) own, internal.counted_as(own.codes)
$$;

create function internal.plan_passes(p_record_id uuid, p_plan_id uuid)
returns table (id uuid, credits int, elective_group_id uuid, passed boolean)
language sql stable as $$
  select c.id, c.credits, c.elective_group_id,
    c.code in (select code from internal.passed_codes(p_record_id))
  from courses c where c.plan_id = p_plan_id
  -- Or else the results are read again for each use of `passed`.
  offset 0
$$;

-- Each passed course of the student's own plan counts once, for the credits that the plan gives it.
create function internal.earned_credits(p_record_id uuid) returns int
language plpgsql stable as $$
declare
  v_plan_id uuid := (select plan_id from student_records where id = p_record_id);
begin
  return (select coalesce(sum(credits), 0) from internal.plan_passes(p_record_id, v_plan_id) where passed);
end $$;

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
