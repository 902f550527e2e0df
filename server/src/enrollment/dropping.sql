-- The enrollments that would lack a corequisite without this student's seat in a course.
create function internal.needing_corequisite(p_student_id uuid, p_term_id uuid, p_course_code text)
returns table (enrollment_id uuid, course_code text, course_name text)
language sql stable as $$
  select e.id, e.course_code, needing.name
  from enrollments e
  cross join lateral (
    select name from (
      select c.name, required.code
      from courses c
      join requisites q on q.course_id = c.id and q.kind = 'co'
      join courses required on required.id = q.required_course_id
      where c.plan_id = (select plan_id from student_records where id = e.record_id) and c.code = e.course_code
        and required.code in (select code from internal.counted_as(array[p_course_code]))
      -- The student's results are read only for a match.
      offset 0
    ) needed
    where not exists (select from internal.passed_codes(e.record_id) p where p.code = needed.code)
    limit 1
  ) needing
  where e.student_id = p_student_id and e.term_id = p_term_id and e.status = 'active'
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

-- What must be dropped together with an enrollment, through any chain of corequisites.
create function app.needed_by(p_enrollment_id uuid) returns jsonb
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  v_seat enrollments;
begin
  select e.* into v_seat from enrollments e, internal.caller() c
  where e.id = p_enrollment_id and e.status = 'active'
    and (e.student_id = c.id or 'registrar' = any (c.roles));
  return (
    with recursive chain as (
      select * from internal.needing_corequisite(v_seat.student_id, v_seat.term_id, v_seat.course_code)
      union
      select further.*
      from chain, internal.needing_corequisite(v_seat.student_id, v_seat.term_id, chain.course_code) further
    )
    select to_jsonb(array(
      select jsonb_build_object('id', enrollment_id, 'courseName', course_name)
      from chain order by course_code
    ))
  );
end $$;

-- Why these seats of one student cannot be given up together. Null when they can.
create function internal.drop_reasons(p_ids uuid[], p_by_student boolean) returns jsonb
language plpgsql stable as $$
begin
  return (
    select jsonb_agg(jsonb_strip_nulls(
      jsonb_build_object('code', rule.code, 'course', s.course_name, 'neededBy', rule.needed_by)
    ) order by rule.rank, e.course_code, rule.needed_by)
    from enrollments e
    join sections s on s.id = e.section_id
    join terms t on t.id = e.term_id
    cross join lateral (
      select 1, 'drop_after_result', null
      where s.grades_submitted_at is not null
        or exists (select from course_results where enrollment_id = e.id)
      union all
      select 2, 'enrollment_closed', null where p_by_student and not t.enroll_open
      union all
      select 3, 'drop_after_scores', null
      where p_by_student and exists (select from grades where enrollment_id = e.id and score is not null)
      union all
      select 4, 'needed_as_coreq', course_name
      from internal.needing_corequisite(e.student_id, e.term_id, e.course_code)
      where enrollment_id <> all (p_ids)
    ) rule (rank, code, needed_by)
    where e.id = any (p_ids) and e.status = 'active'
  );
end $$;

-- Starts whatever gives up these seats of one student and term, perhaps for one in `p_wanted_id`.
create function internal.lock_seats(p_ids uuid[], p_wanted_id uuid default null) returns void
language plpgsql as $$
declare
  v_section_ids uuid[] := array(select section_id from enrollments where id = any (p_ids));
begin
  perform internal.lock_with_heirs(student_id, array[term_id], v_section_ids)
  from enrollments where id = p_ids[1];
  -- Saving and submitting grades hold these rows too, so no score arrives after the check.
  perform internal.lock_sections(v_section_ids || p_wanted_id);
end $$;

-- Drops seats of one student and term, all or none, by the registrar's rules unless told otherwise.
-- What is already dropped stays as it is. It takes its own locks: call it holding no student or section.
create function internal.drop_seats(p_ids uuid[], p_reason text, p_by_student boolean default false)
returns void
language plpgsql as $$
begin
  perform internal.lock_seats(p_ids);
  perform internal.refuse_any(internal.drop_reasons(p_ids, p_by_student));

  perform internal.notify(array[e.student_id], 'dropped_by_registrar', jsonb_build_object(
    'course', s.course_name, 'reason', p_reason, 'termId', e.term_id, 'recordId', e.record_id
  ), p_by_mail => true)
  from enrollments e join sections s on s.id = e.section_id
  where not p_by_student and e.id = any (p_ids) and e.status = 'active';

  update enrollments set status = 'dropped', dropped_at = now(), drop_reason = p_reason
  where id = any (p_ids) and status = 'active';
  perform internal.serve_waitlist(section_id) from enrollments where id = any (p_ids);
end $$;

-- A registrar's own seats follow a student's rules.
create function app.drop_enrollment(p_id uuid, p_together uuid[], p_reason text) returns json
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_ids uuid[] := p_together || p_id;
  v_reason text := nullif(btrim(p_reason), '');
  v_seat enrollments;
  v_by_student boolean;
begin
  select * into v_seat from enrollments where id = p_id;
  v_by_student := v_seat.student_id = app.caller_id();
  if not app.has_role(case when v_by_student then 'student' else 'registrar' end) or not v_ids <@ array(
    select id from enrollments
    where id = any (v_ids) and student_id = v_seat.student_id and term_id = v_seat.term_id
  ) then
    perform app.refuse('not_found');
  elsif not v_by_student and v_reason is null then
    perform app.refuse('required', '{"field": "reason"}');
  end if;

  perform internal.drop_seats(v_ids, v_reason, v_by_student);
  return (select internal.enrollment_json(e) from enrollments e where id = p_id);
end $$;
