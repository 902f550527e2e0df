-- A pattern for `format`, whose first argument is the course's name as JSON.
create function internal.course_reason(p_code text) returns text
language sql immutable
return '{"code":"' || p_code || '","course":%1$s}';

create function internal.turn_reason(p_record_id uuid, p_term terms) returns text
language plpgsql stable as $$
begin
  return '{"code": "before_turn"}' || internal.coming_turn(p_record_id, p_term);
end $$;

create function internal.credit_limit_reason(p_course_name text, p_total int, p_limit int) returns text
language plpgsql stable as $$
begin
  return json_build_object('code', 'credit_limit', 'course', p_course_name, 'total', p_total, 'limit', p_limit);
end $$;

create function internal.minutes_of_week(t slots) returns int4range
language sql immutable as $$
  select int4range(t.weekday * 1440 + t.start_min, t.weekday * 1440 + t.end_min)
$$;

-- Apart from the check, which then spends nothing on dates or wording when the minutes are free.
create function internal.clash_reasons(p_wanted slots[], p_timetable slots[]) returns text
language plpgsql stable strict as $$
begin
  return nullif(array_to_string(array(
    select '{"code":"clash","course":'
      || (select to_json(course_name)::text from sections s where s.id = busy.section_id)
      || ',"times":[' || string_agg(format(
        '{"weekday":%s,"startMin":%s,"endMin":%s}', weekday, start_min, end_min
      ), ',') || ']}'
    from unnest(p_timetable) busy
    where exists (select from unnest(p_wanted) wanted where internal.slots_overlap(wanted, busy))
    group by section_id order by section_id
  ), ','), '');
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
      select format(
        '{"code":"%s","course":%s,"courseCode":%s}',
        case q.kind when 'pre' then 'missing_prereq' else 'missing_coreq' end,
        to_json(required.name), to_json(required.code)
      )
      from requisites q join courses required on required.id = q.required_course_id
      where q.course_id = p_course_id and required.code <> all (p_passed)
        and (q.kind = 'pre' or required.code <> all (p_taking))
      order by q.kind, required.code
    ), ','
  ), '')
$$;

-- What the check needs to know of a student in a term.
create function internal.term_standing(p_record student_records, p_term_id uuid)
returns table (
  passed text[], taking text[], section_ids uuid[], timetable slots[], busy int4multirange,
  co_taught uuid[], enroll_open boolean, credit_limit int, load int, hold_reasons text, turn_reason text
)
language sql stable as $$
  with student as materialized (
    select array(select code from internal.passed_codes(p_record.id)) as passed,
      array(select code from internal.counted_as(held.codes)) as taking,
      held.section_ids, week.timetable, week.busy,
      array(select section_id from section_co_teachers where teacher_id = p_record.user_id) as co_taught,
      term.enroll_open, term.credit_limit,
      case when term.credit_limit is not null then internal.term_credits(p_record, p_term_id) end as load,
      case when exists (select from holds where record_id = p_record.id)
        then internal.hold_reasons(p_record.id) end as hold_reasons,
      case when term.turn_basis is not null then internal.turn_reason(p_record.id, term) end as turn_reason
    from terms term, (
      select coalesce(array_agg(section_id), '{}') as section_ids, array_agg(course_code) as codes
      from enrollments where student_id = p_record.user_id and term_id = p_term_id and status = 'active'
    ) held, lateral (
      select array_agg(t) as timetable, range_agg(internal.minutes_of_week(t)) as busy
      from slots t where section_id = any (held.section_ids)
    ) week
    where term.id = p_term_id
  )
  select * from student
$$;

-- The one enrollment check. For each section of these courses in a term it gives the seat that the
-- student holds there, or else every reason that refuses them, the main one first, as the text of a
-- JSON array. `p_alongside` are the codes of courses that are taken with these or not at all.
-- `p_kept_load` are the credits held before a swap, which a limit that is now lower does not take away.
--
-- Pass plain variables: the planner then folds this into the caller's cached plan, with any condition
-- on `section`. What concerns the student is read once, and what concerns a course once for each.
create function internal.check_sections(
  p_record student_records, p_term_id uuid, p_course_codes text[], p_alongside text[] default '{}',
  p_kept_load int default 0
) returns table (section sections, credits int, semester int, is_held boolean, reasons text)
language sql stable as $$
  select s, course.credits, course.semester, s.id = any (student.section_ids),
    case when s.id = any (student.section_ids) then '[]' else '[' || concat_ws(',',
      format(nullif(concat_ws(',',
        case when not student.enroll_open then internal.course_reason('enrollment_closed') end,
        case when s.status <> 'published' or s.grades_submitted_at is not null
          then internal.course_reason('not_published') end,
        case when p_record.status is distinct from 'active' then internal.course_reason('inactive_student') end,
        case when course.credits is null then internal.course_reason('not_in_plan') end,
        case when course.is_taken then internal.course_reason('already_enrolled') end,
        case when course.is_passed then internal.course_reason('already_passed') end,
        case when s.enrolled >= s.capacity then internal.course_reason('full') end
      ), ''), to_json(s.course_name)),
      course.requisite_reasons,
      case when student.busy is not null then internal.clash_reasons(nullif(array(
        select t from slots t where section_id = s.id and internal.minutes_of_week(t) && student.busy
      ), '{}'), student.timetable) end,
      case when s.teacher_id = p_record.user_id or s.id = any (student.co_taught)
        then format(internal.course_reason('own_section'), to_json(s.course_name)) end,
      student.hold_reasons,
      student.turn_reason,
      case when course.load > student.credit_limit and course.load > p_kept_load and not course.is_taken
        then internal.credit_limit_reason(s.course_name, course.load, student.credit_limit) end
    ) || ']' end
  from internal.term_standing(p_record, p_term_id) student
  cross join lateral (
    select asked as code, c.credits, c.semester, student.load + c.credits as load,
      asked = any (student.taking) as is_taken, asked = any (student.passed) as is_passed,
      (
        select reasons from internal.requisite_reasons(
          p_record.id, c.id, c.name, c.min_credits, student.passed, student.taking || p_alongside
        )
      ) as requisite_reasons
    from unnest(p_course_codes) asked
    left join courses c on c.plan_id = p_record.plan_id and c.code = asked
    offset 0
  ) course
  join sections s on s.term_id = p_term_id and s.course_code = course.code
$$;
