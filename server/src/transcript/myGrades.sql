-- Runs with the caller's rights, so the policy on grades decides which scores show.
create function app.my_grades(p_term_id uuid) returns json
language plpgsql stable as $$
declare
  v_student_id uuid := app.caller_id();
  v_term_id uuid := coalesce(p_term_id, app.current_term_id());
begin
  return json_build_object('nextCursor', null, 'items', array(
    select json_build_object(
      'id', e.id, 'sectionId', s.id,
      'courseCode', s.course_code, 'courseName', s.course_name, 'groupLabel', s.group_label,
      'assessments', array(
        select json_build_object(
          'id', a.id, 'name', a.name, 'weight', a.weight,
          'score', g.score, 'provisional', g.score is not null and g.state = 'draft'
        )
        from public.assessments a
        left join public.grades g on g.enrollment_id = e.id and g.assessment_id = a.id
        where a.section_id = s.id order by a.position
      ),
      'result', (
        select json_build_object('finalScore', final_score, 'passed', passed)
        from public.course_results where enrollment_id = e.id
      )
    )
    from public.enrollments e join public.sections s on s.id = e.section_id
    where e.student_id = v_student_id and e.term_id = v_term_id and e.status = 'active'
    order by e.course_code
  ));
end $$;
