create function internal.require_complete_grades(p_section sections) returns void
language plpgsql as $$
begin
  if (select sum(weight) from assessments where section_id = p_section.id) is distinct from 100 then
    perform app.refuse('weights_total');
  elsif p_section.enrolled = 0 then
    perform app.refuse('nobody_to_grade');
  end if;

  perform app.refuse('missing_scores', jsonb_build_object('students', jsonb_agg(full_name)))
  from app.grade_roster(p_section.id)
  where not scores ?& array(select id::text from assessments where section_id = p_section.id)
  having count(*) > 0;
end $$;

create function app.submit_grades(p_section_id uuid) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_section sections := internal.edit_grade_book(p_section_id);
  v_changes jsonb;
  v_first_timers uuid[];
begin
  perform internal.require_complete_grades(v_section);

  -- The section's own course stands in for a student since moved to a plan without it.
  with finals as (
    select e.id, e.student_id, e.record_id, old.final_score as old_score,
      coalesce(own.name, offered.name) as course_name, coalesce(own.credits, offered.credits) as credits,
      (
        select round(sum(g.score * a.weight) * 0.01, 1)
        from grades g join assessments a on a.id = g.assessment_id where g.enrollment_id = e.id
      ) as score
    from enrollments e
    join student_records r on r.id = e.record_id
    join courses offered on offered.id = v_section.course_id
    left join courses own on own.plan_id = r.plan_id and own.code = e.course_code
    left join course_results old on old.enrollment_id = e.id
    where e.section_id = p_section_id and e.status = 'active'
  ), changed as (
    select * from finals where score is distinct from old_score
  ), written as (
    insert into course_results
      (record_id, enrollment_id, term_id, course_code, course_name, credits, final_score, passed)
    select record_id, id, v_section.term_id, v_section.course_code, course_name, credits, score, score >= 3.0
    from changed
    on conflict (enrollment_id) do update set final_score = excluded.final_score, passed = excluded.passed
  )
  select
    jsonb_agg(
      jsonb_build_object('field', 'finalScore', 'about', u.full_name, 'old', old_score, 'new', score)
      order by u.search_text
    ),
    array_agg(u.id) filter (where old_score is null)
  into v_changes, v_first_timers
  from changed join users u on u.id = changed.student_id;

  perform internal.set_grade_state(p_section_id, 'submitted');
  update sections set grades_submitted_at = now() where id = p_section_id and grades_submitted_at is null;
  delete from grade_reopenings where section_id = p_section_id;

  perform internal.log_section(
    v_section, '[{"field": "gradeState", "old": "draft", "new": "submitted"}]' || coalesce(v_changes, '[]')
  );
  perform internal.notify(v_first_timers, 'result_submitted',
    jsonb_build_object('course', v_section.course_name), p_by_mail => true);
  perform internal.settle_appeals(v_section);
end $$;

-- The courses that a student took, or is taking, on the strength of a result that is no longer a pass.
create function internal.relying_on(p_result course_results) returns text[]
language sql stable as $$
  select array(
    select distinct c.name
    from student_records r
    join enrollments e on e.student_id = r.user_id and e.record_id = r.id and e.status = 'active'
    join courses c on c.plan_id = r.plan_id and c.code = e.course_code
    where r.id = p_result.record_id and c.code <> p_result.course_code and (
      c.min_credits > (select internal.earned_credits(p_result.record_id))
      or exists (
        select from requisites q join courses required on required.id = q.required_course_id
        where q.course_id = c.id
          and required.code in (
            select code from internal.counted_as(array[p_result.course_code])
            except select code from internal.passed_codes(p_result.record_id)
          )
          -- A corequisite taken in the same term needed no pass.
          and (q.kind = 'pre' or e.term_id <> p_result.term_id)
      )
    )
    order by c.name
  )
$$;

-- Takes a result as it was before a change, and returns the changes to log. Nothing that relied
-- on a lost pass is undone here: the registrar is told, and decides.
create function internal.flag_lost_pass(p_record student_records, p_old course_results) returns jsonb
language plpgsql as $$
declare
  v_lost_pass boolean := p_old.passed
    and p_old.course_code not in (select code from internal.passed_codes(p_record.id));
  v_dependents text[] := case when v_lost_pass then internal.relying_on(p_old) else '{}' end;
begin
  if v_dependents <> '{}' or v_lost_pass and p_record.status = 'graduated' then
    perform internal.notify(internal.holders_of('registrar'), 'pass_reversed', jsonb_build_object(
      'recordId', p_record.id, 'student', full_name, 'course', p_old.course_name,
      'dependents', v_dependents, 'graduated', p_record.status = 'graduated'
    ), p_by_mail => true)
    from users where id = p_record.user_id;
  end if;
  return to_jsonb(array(
    select jsonb_build_object('field', 'dependents', 'old', null, 'new', v_dependents)
    where v_dependents <> '{}'
  ));
end $$;
