-- The enrollments that would lack a corequisite without this student's seat in a course.
create function internal.needing_corequisite(p_student_id uuid, p_term_id uuid, p_course_code text)
returns table (enrollment_id uuid, course_code text, course_name text)
language sql stable as $$
  select e.id, e.course_code, c.name
  from enrollments e
  join student_records r on r.id = e.record_id
  join courses c on c.plan_id = r.plan_id and c.code = e.course_code
  join requisites q on q.course_id = c.id and q.kind = 'co'
  join courses required on required.id = q.required_course_id
  where e.student_id = p_student_id and e.term_id = p_term_id and e.status = 'active'
    and required.code = p_course_code
    and not exists (select from internal.passed_codes(r.id) p where p.code = p_course_code)
$$;

-- Empties a cancelled section, and returns the courses that now lack it as a corequisite.
-- The caller holds the term's timetable lock, which keeps every enrolling and dropping out.
create function internal.drop_section(p_section_id uuid, p_reason text)
returns table (student_id uuid, student_name text, course_name text)
language sql as $$
  with dropped as (
    update enrollments set status = 'dropped', dropped_at = now(), drop_reason = p_reason
    where section_id = p_section_id and status = 'active'
    returning *
  )
  select u.id, u.full_name, stranded.course_name
  from dropped d
  join users u on u.id = d.student_id
  cross join internal.needing_corequisite(d.student_id, d.term_id, d.course_code) stranded
  order by u.search_text, stranded.course_name
$$;
