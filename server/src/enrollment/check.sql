create function internal.course_reason(p_code text, p_course_name text) returns text
language sql stable as $$
  select '{"code":"' || p_code || '","course":' || to_json(p_course_name)::text || '}'
$$;

-- Apart from the check, which then spends nothing on wording when there is no clash.
create function internal.clash_reasons(p_busy slots[]) returns text
language plpgsql stable strict as $$
begin
  return array_to_string(array(
    select json_build_object(
      'code', 'clash',
      'course', (select course_name from sections s where s.id = busy.section_id),
      'times', json_agg(json_build_object('weekday', weekday, 'startMin', start_min, 'endMin', end_min))
    )
    from unnest(p_busy) busy group by section_id order by section_id
  ), ',');
end $$;

-- What a course still asks of a student, as members of a JSON array. Null when it asks nothing.
-- It returns a table of one row, since only then does the planner fold it into its caller.
create function internal.requisite_reasons(
  p_record_id uuid, p_course_id uuid, p_course_name text, p_min_credits int, p_passed text[], p_taking text[]
) returns table (reasons text)
language sql stable as $$
  select nullif(array_to_string(
    case when p_min_credits > 0 and p_min_credits > (select internal.earned_credits(p_record_id))
      then json_build_object(
        'code', 'missing_prereq', 'course', p_course_name,
        'minCredits', p_min_credits, 'earnedCredits', (select internal.earned_credits(p_record_id))
      )::text end
    || array(
      select internal.course_reason(
        case q.kind when 'pre' then 'missing_prereq' else 'missing_coreq' end, required.name
      )
      from requisites q join courses required on required.id = q.required_course_id
      where q.course_id = p_course_id and required.code <> all (p_passed)
        and (q.kind = 'pre' or required.code <> all (p_taking))
      order by q.kind, required.code
    ), ','
  ), '')
$$;

-- The one enrollment check. For each section of a term it gives the seat that the student holds there,
-- or else every reason that refuses them, the main one first, as the text of a JSON array.
-- `p_alongside` are the codes of courses that are taken with these or not at all. `p_kept_load` are
-- the credits held before a swap, which a limit that is now lower does not take away.
--
-- Pass plain variables: the planner then folds this into the caller's cached plan. What the student
-- has passed and holds is read once, however many sections are asked about.
create function internal.check_sections(
  p_record student_records, p_term_id uuid, p_section_ids uuid[], p_alongside text[] default '{}',
  p_kept_load int default 0
) returns table (section sections, credits int, semester int, is_held boolean, reasons text)
language sql stable as $$
  with held as (
    select section_id, course_code from enrollments
    where student_id = p_record.user_id and term_id = p_term_id and status = 'active'
  ),
  student as materialized (
    select array(select code from internal.passed_codes(p_record.id)) as passed,
      array(
        select code
        from (select array_agg(course_code) as codes from held) own, internal.counted_as(own.codes)
      ) as taking,
      array(select section_id from held) as section_ids,
      array(select t from slots t where section_id = any (array(select section_id from held))) as timetable,
      array(select section_id from section_co_teachers where teacher_id = p_record.user_id) as co_taught,
      term.enroll_open, term.credit_limit,
      case when term.credit_limit is not null then internal.term_credits(p_record, p_term_id) end as load,
      case when exists (select from holds where record_id = p_record.id)
        then internal.hold_reasons(p_record.id) end as hold_reasons,
      case when term.turn_basis is not null
        then '{"code": "before_turn"}' || internal.coming_turn(p_record.id, term) end as turn_reason
    from terms term where term.id = p_term_id
  )
  select s, c.credits, c.semester, s.id = any (student.section_ids),
    case when s.id = any (student.section_ids) then '[]' else '[' || concat_ws(',',
      case when not student.enroll_open
        then internal.course_reason('enrollment_closed', s.course_name) end,
      case when s.status <> 'published' or s.grades_submitted_at is not null
        then internal.course_reason('not_published', s.course_name) end,
      case when p_record.status is distinct from 'active'
        then internal.course_reason('inactive_student', s.course_name) end,
      case when c.id is null
        then internal.course_reason('not_in_plan', s.course_name) end,
      case when s.course_code = any (student.taking)
        then internal.course_reason('already_enrolled', s.course_name) end,
      case when s.course_code = any (student.passed)
        then internal.course_reason('already_passed', s.course_name) end,
      case when s.enrolled >= s.capacity
        then internal.course_reason('full', s.course_name) end,
      (
        select reasons from internal.requisite_reasons(
          p_record.id, c.id, s.course_name, c.min_credits, student.passed, student.taking || p_alongside
        )
      ),
      internal.clash_reasons(nullif(array(
        select busy
        from slots wanted join unnest(student.timetable) busy on internal.slots_overlap(wanted, busy)
        where wanted.section_id = s.id
      ), '{}')),
      case when s.teacher_id = p_record.user_id or s.id = any (student.co_taught)
        then internal.course_reason('own_section', s.course_name) end,
      student.hold_reasons,
      student.turn_reason,
      case when student.load + c.credits > student.credit_limit and student.load + c.credits > p_kept_load
        and s.course_code <> all (student.taking)
        then json_build_object(
          'code', 'credit_limit', 'course', s.course_name,
          'total', student.load + c.credits, 'limit', student.credit_limit
        ) end
    ) || ']' end
  from student
  cross join sections s
  left join courses c on c.plan_id = p_record.plan_id and c.code = s.course_code
  where s.id = any (p_section_ids)
$$;
