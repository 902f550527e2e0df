create function internal.refuse_student_clashes(s sections) returns void
language sql as $$
  select app.refuse_all(jsonb_agg(reason)) from (
    select jsonb_build_object(
      'code', 'student_clash', 'course', other.course_name, 'group', other.group_label,
      'students', count(distinct seat.student_id)
    ) as reason
    from enrollments seat
    join enrollments held on (held.student_id, held.term_id) = (seat.student_id, seat.term_id)
    join sections other on other.id = held.section_id
    join slots theirs on theirs.section_id = other.id
    join slots ours on ours.section_id = s.id and internal.slots_overlap(ours, theirs)
    where seat.section_id = s.id and seat.status = 'active' and held.status = 'active' and other.id <> s.id
    group by other.id order by other.course_name limit 10
  ) clashes
  having count(*) > 0
$$;

-- What goes is removed before what comes is added, so the triggers never see a clash of old with new.
create function internal.edit_section(p_old sections, p_fields jsonb) returns void
language plpgsql as $$
declare
  v_new sections := internal.section_with(p_old, p_fields - '{sectionId,termId}'::text[]);
  v_co_teacher_ids uuid[] := array_remove(internal.co_teachers_in(p_fields), v_new.teacher_id);
begin
  if v_new.capacity < p_old.enrolled then
    perform app.refuse('capacity_below_enrolled', jsonb_build_object('enrolled', p_old.enrolled));
  end if;
  delete from slots where section_id = p_old.id and p_fields ? 'slots';
  delete from section_co_teachers
  where section_id = p_old.id
    and (teacher_id = v_new.teacher_id or p_fields ? 'coTeacherIds' and teacher_id <> all (v_co_teacher_ids));

  update sections
  set group_label = coalesce(v_new.group_label, group_label), capacity = v_new.capacity,
    teacher_id = v_new.teacher_id, room_id = v_new.room_id
  where id = p_old.id;

  insert into section_co_teachers (section_id, teacher_id)
  select p_old.id, unnest(v_co_teacher_ids) on conflict do nothing;
  insert into slots (section_id, weekday, start_min, end_min, room_id, start_date, end_date)
  select p_old.id, weekday, start_min, end_min, room_id, start_date, end_date
  from unnest(internal.slots_in(p_fields));

  if p_fields ?| '{slots,roomId}' then
    -- These are faults of the input, which not even a draft takes.
    perform internal.refuse_obstacles(v_new, '$[*] ? (@.code starts with "slot")');
    perform internal.refuse_student_clashes(v_new) where v_new.enrolled > 0;
  end if;
end $$;

create function app.create_section(p_fields jsonb) returns jsonb
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_course courses := (select c from courses c where c.id = (p_fields ->> 'courseId')::uuid);
  v_plan study_plans := (select p from study_plans p where p.id = v_course.plan_id);
  v_term_id uuid := p_fields ->> 'termId';
  v_blank sections;
begin
  perform internal.lock_offer(v_plan.program_id, v_term_id);
  if v_plan.status <> 'published' then
    perform app.refuse('plan_not_published');
  end if;

  insert into sections (course_id, course_code, course_name, program_id, term_id, group_label, capacity)
  values (
    v_course.id, v_course.code, v_course.name, v_plan.program_id, v_term_id,
    coalesce(p_fields ->> 'groupLabel', internal.next_group_label(v_term_id, v_course.code)), 0
  )
  returning * into v_blank;
  perform internal.edit_section(v_blank, p_fields);
  perform internal.announce_section(v_blank.id, null);
  return app.managed_section(v_blank.id);
end $$;

create function app.update_section(p_id uuid, p_fields jsonb) returns jsonb
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_old sections := internal.lock_managed_section(p_id);
  v_status text := nullif(p_fields ->> 'status', v_old.status::text);
begin
  perform app.refuse('section_not_draft') where v_status = 'draft';
  perform internal.edit_section(v_old, p_fields);
  perform internal.announce_section(p_id, v_old);
  return case v_status
    when 'published' then app.publish_section(p_id)
    when 'closed' then app.close_section(p_id)
    else app.managed_section(p_id)
  end;
end $$;

create function app.delete_section(p_id uuid) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_old sections := internal.lock_managed_section(p_id);
begin
  delete from sections where id = p_id;
  perform internal.log_section(v_old, '[{"field": "status", "old": "draft", "new": "deleted"}]');
end $$;
