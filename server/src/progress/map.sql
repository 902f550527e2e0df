-- Where a student stands with each course of their plan, by the enrollment check's own requisite rule.
create function internal.course_states(p_record student_records)
returns table (course_id uuid, state text, reasons jsonb)
language plpgsql stable as $$
declare
  v_passed text[] := array(select code from internal.passed_codes(p_record.id));
  v_seats text[] := array(select course_code from internal.ungraded_seats(p_record));
  v_taking text[] := array(select code from internal.counted_as(v_seats));
  v_within_reach text[] := '{}';
  v_count int;
begin
  -- A corequisite that is itself open locks nothing, since the two can be taken together.
  while v_count is distinct from cardinality(v_within_reach) loop
    v_count := cardinality(v_within_reach);
    v_within_reach := v_taking || array(
      select c.code
      from courses c,
        internal.requisite_reasons(p_record.id, c.id, c.name, c.min_credits, v_passed, v_within_reach) unmet
      where c.plan_id = p_record.plan_id and unmet.reasons is null
    );
  end loop;

  return query
    select c.id, standing.state,
      concat('[', case when standing.state = 'locked' then unmet.reasons end, ']')::jsonb
    from courses c,
      internal.requisite_reasons(p_record.id, c.id, c.name, c.min_credits, v_passed, v_within_reach) unmet,
      lateral (select case
        when c.code = any (v_passed) then 'passed'
        when c.code = any (v_taking) then 'in_progress'
        when unmet.reasons is null then 'open'
        else 'locked'
      end) standing (state)
    where c.plan_id = p_record.plan_id;
end $$;

-- Null for a record that the caller neither owns nor oversees, as for one that does not exist.
create function app.degree_progress(p_record_id uuid) returns jsonb
language plpgsql stable security definer set search_path = public, pg_temp set jit = off as $$
declare
  v_record student_records;
begin
  select * into v_record from student_records
  where id = p_record_id and (
    user_id = app.caller_id() or app.has_role('registrar') or program_id in (select app.directed_programs())
  );
  if not found then
    return null;
  end if;

  return internal.audit_json(v_record.id, v_record.plan_id) || jsonb_build_object('courses', array(
    with passes as (
      select distinct on (counted.code) counted.code, jsonb_build_object(
        'courseCode', r.course_code, 'courseName', r.course_name,
        'finalScore', r.final_score, 'termName', t.name
      ) as result
      from course_results r
      join terms t on t.id = r.term_id
      cross join internal.counted_as(array[r.course_code]) counted
      where r.record_id = v_record.id and r.passed
      order by counted.code, counted.code <> r.course_code, t.start desc
    ), seats as (
      select counted.code, min(t.start) as since
      from internal.ungraded_seats(v_record) e
      join terms t on t.id = e.term_id
      cross join internal.counted_as(array[e.course_code]) counted
      group by counted.code
    )
    select jsonb_build_object(
      'id', c.id, 'planId', c.plan_id, 'code', c.code, 'name', c.name, 'credits', c.credits,
      'semester', c.semester, 'electiveGroupId', c.elective_group_id, 'minCredits', c.min_credits,
      'requisites', c.requisites, 'state', s.state, 'reasons', s.reasons, 'result', passes.result,
      'takenSince', case when s.state = 'in_progress' then seats.since end
    )
    from course_details c
    join internal.course_states(v_record) s on s.course_id = c.id
    left join passes on passes.code = c.code
    left join seats on seats.code = c.code
    where c.plan_id = v_record.plan_id
    order by c.semester, fold(c.name), c.code
  ));
end $$;
