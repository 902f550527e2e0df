create function app.grading_state(p_submitted_at timestamptz, p_reopened_until date, p_grades_open boolean)
returns text
language sql stable as $$
  select case
    when p_submitted_at is not null and p_reopened_until is null then 'submitted'
    when p_reopened_until is not null and p_reopened_until >= app.today() then 'reopened'
    when p_grades_open then 'open'
    else 'closed'
  end
$$;

-- Enrolling and dropping hold the same row, so the roster stays as it is until commit.
create function internal.lock_grade_book(p_section_id uuid) returns sections
language plpgsql as $$
declare
  v_section sections;
begin
  select * into v_section from sections
  where id = p_section_id and status <> 'draft' and cancelled_at is null
  for no key update;
  if not found then
    perform app.refuse('not_found');
  end if;
  return v_section;
end $$;

create function internal.grading_state_of(s sections) returns table (state text)
language sql stable as $$
  select app.grading_state(
    s.grades_submitted_at,
    (select until from grade_reopenings where section_id = s.id),
    (select grades_open from terms where id = s.term_id)
  )
$$;

create function internal.require_grading_open(p_section sections) returns void
language plpgsql as $$
declare
  v_state text := (select state from internal.grading_state_of(p_section));
begin
  if v_state = 'submitted' then
    perform app.refuse('grades_locked');
  elsif v_state = 'closed' then
    perform app.refuse('grades_closed');
  end if;
end $$;

-- Locks a section that the caller teaches and may grade now.
create function internal.edit_grade_book(p_section_id uuid) returns sections
language plpgsql as $$
declare
  v_teacher_id uuid := internal.require_role('teacher');
  v_section sections := internal.lock_grade_book(p_section_id);
begin
  if v_teacher_id <> all (internal.graders_of(v_section)) then
    perform app.refuse('forbidden');
  end if;
  perform internal.require_grading_open(v_section);
  return v_section;
end $$;

-- A dropped student's scores stay as they were left.
create function internal.set_grade_state(p_section_id uuid, p_state grade_state) returns void
language sql as $$
  update grades set state = p_state
  where enrollment_id in (select id from enrollments where section_id = p_section_id and status = 'active')
    and state <> p_state
$$;

-- The results stand until the next submission. Reopening again moves the end date.
create function app.reopen_grades(p_section_id uuid, p_reason text, p_until date) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_section sections;
  v_old_until date;
  v_changes jsonb := '[]';
begin
  perform internal.require_role('registrar');
  v_section := internal.lock_grade_book(p_section_id);
  if p_until < app.today() then
    perform app.refuse('reopening_in_past');
  end if;

  delete from grade_reopenings where section_id = p_section_id returning until into v_old_until;
  insert into grade_reopenings (section_id, until, reason) values (p_section_id, p_until, p_reason);
  if v_section.grades_submitted_at is not null and v_old_until is null then
    perform internal.set_grade_state(p_section_id, 'draft');
    v_changes := '[{"field": "gradeState", "old": "submitted", "new": "draft"}]';
  end if;

  perform internal.log_section(
    v_section,
    v_changes || internal.one_change('reopenedUntil', v_old_until, p_until),
    p_reason
  );
  perform internal.notify(internal.graders_of(v_section), 'grades_reopened', jsonb_build_object(
    'sectionId', p_section_id, 'course', v_section.course_name, 'group', v_section.group_label,
    'until', p_until, 'reason', p_reason
  ), p_by_mail => true);
end $$;
