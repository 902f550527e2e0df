-- Its teachers, the director of its program and the registrar read a section's grade book.
create function app.reads_grade_book(p_section_id uuid) returns boolean
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return exists (
    select from internal.caller() c, sections s
    where s.id = p_section_id and (
      'registrar' = any (c.roles)
      or 'teacher' = any (c.roles) and c.id = any (internal.graders_of(s))
      or s.program_id in (select app.directed_programs())
    )
  );
end $$;

create function internal.graders_of(p_section sections) returns uuid[]
language plpgsql stable as $$
begin
  return array_remove(
    p_section.teacher_id || array(select teacher_id from section_co_teachers where section_id = p_section.id),
    null
  );
end $$;

-- A director also reads what the students of their program earned in other programs' sections.
create function app.oversees_result(p_record_id uuid, p_enrollment_id uuid) returns boolean
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return exists (
    select from student_records where id = p_record_id and program_id in (select app.directed_programs())
  ) or exists (select from enrollments where id = p_enrollment_id and app.reads_grade_book(section_id));
end $$;

-- The seats in which the caller is graded.
create function app.graded_seats() returns table (enrollment_id uuid, section_id uuid)
language plpgsql stable security definer set search_path = public, pg_temp rows 50 as $$
begin
  return query
    select e.id, e.section_id from enrollments e
    where e.student_id = (select id from internal.caller()) and e.status = 'active';
end $$;

-- Reopening returns scores to draft, so a student sees no edit that the teacher has not released.
create function app.shows_to_student(p_state grade_state, p_released boolean) returns boolean
language sql immutable
return p_state = 'submitted' or p_released;
