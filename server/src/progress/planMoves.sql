create function internal.plan_to_move_to(p_record student_records, p_plan_id uuid) returns study_plans
language plpgsql stable as $$
declare
  v_plan study_plans;
begin
  select * into v_plan from study_plans
  where id = p_plan_id and program_id = p_record.program_id and id <> p_record.plan_id;
  if not found then
    perform app.refuse('not_another_version');
  elsif v_plan.status <> 'published' then
    perform app.refuse('plan_not_published');
  elsif p_record.status = 'graduated' then
    perform app.refuse('graduate_keeps_plan');
  end if;
  return v_plan;
end $$;

-- The courses of a plan that a pass in this one gives.
create function internal.courses_counted(p_code text, p_plan_id uuid) returns jsonb
language sql stable as $$
  select to_jsonb(array(
    select jsonb_build_object('code', code, 'name', name, 'credits', credits) from courses
    where plan_id = p_plan_id and code in (select code from internal.counted_as(array[p_code]))
    order by code
  ))
$$;

-- The audit under each plan, and what becomes of every course, passed or under way, that either counts.
create function app.preview_plan_move(p_record_id uuid, p_plan_id uuid) returns jsonb
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  v_record student_records;
begin
  perform internal.require_role('registrar');
  select * into v_record from student_records where id = p_record_id;
  if not found then
    perform app.refuse('not_found');
  end if;
  perform internal.plan_to_move_to(v_record, p_plan_id);

  return jsonb_build_object(
    'before', internal.audit_json(v_record.id, v_record.plan_id),
    'after', internal.audit_json(v_record.id, p_plan_id),
    'courses', array(
      select distinct on (code) jsonb_build_object(
        'code', code, 'name', coalesce(own.name, taken.name),
        'credits', coalesce(own.credits, taken.credits),
        'inProgress', in_progress, 'countsAs', counts_as
      )
      from (
        select course_code, course_name, credits, false from course_results
        where record_id = v_record.id and passed
        union all
        select c.code, c.name, c.credits, true
        from internal.ungraded_seats(v_record) e
        join sections s on s.id = e.section_id
        join courses c on c.id = s.course_id
      ) taken (code, name, credits, in_progress)
      left join (select * from courses where plan_id = v_record.plan_id) own using (code)
      cross join internal.courses_counted(code, p_plan_id) counts_as
      where counts_as <> '[]' or internal.courses_counted(code, v_record.plan_id) <> '[]'
      order by code, in_progress
    )
  );
end $$;

-- Results and enrollments stay as they are: only what they count for changes.
create function app.move_to_plan(p_record_id uuid, p_plan_id uuid, p_reason text) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_record student_records := internal.edit_record(p_record_id, p_reason);
  v_plan study_plans := internal.plan_to_move_to(v_record, p_plan_id);
  v_credits_before int := internal.earned_credits(p_record_id);
  v_credits int;
begin
  update student_records set plan_id = p_plan_id where id = p_record_id;
  v_credits := internal.earned_credits(p_record_id);

  perform internal.log('student_record', v_record.id, v_record.student_code, jsonb_build_array(
    jsonb_build_object('field', 'planVersion', 'old', version, 'new', v_plan.version),
    jsonb_build_object('field', 'earnedCredits', 'old', v_credits_before, 'new', v_credits)
  ), p_reason)
  from study_plans where id = v_record.plan_id;
  perform internal.notify(array[v_record.user_id], 'plan_moved', jsonb_build_object(
    'recordId', v_record.id, 'program', name, 'version', v_plan.version,
    'earnedCredits', v_credits, 'totalCredits', v_plan.total_credits, 'reason', p_reason
  ), p_by_mail => true)
  from programs where id = v_record.program_id;
end $$;
