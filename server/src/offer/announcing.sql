-- A section as its history shows it: by names, under the fields that the app has words for.
create function internal.logged_section(s sections) returns jsonb
language plpgsql stable strict as $$
declare
  v_json jsonb := internal.section_json(s);
begin
  return jsonb_build_object(
    'status', internal.section_state(s), 'group_label', s.group_label, 'capacity', s.capacity,
    'teacher', v_json -> 'teacherName', 'room', v_json -> 'roomName',
    'co_teachers', nullif(jsonb_path_query_array(v_json, '$.coTeachers.fullName'), '[]'),
    'slots', (
      select jsonb_agg(
        slot - array['sectionId', 'roomId', case when slot ->> 'roomId' is null then 'roomName' end]
      )
      from jsonb_array_elements(v_json -> 'slots') slot
    )
  );
end $$;

create function internal.section_changes(p_old sections, p_new sections) returns jsonb
language sql stable as $$
  select internal.changed_fields(
    internal.logged_section(p_old), internal.logged_section(p_new),
    '{status,group_label,capacity,teacher,co_teachers,room,slots}'
  )
$$;

create function internal.log_section(s sections, p_changes jsonb, p_reason text default null) returns void
language sql as $$
  select internal.log(
    'section', s.id, concat_ws(' · ', s.course_name, s.group_label, t.name), p_changes, p_reason
  )
  from terms t where t.id = s.term_id
$$;

-- Those who know that they teach it, which nobody does of a draft.
create function internal.announced_teachers(s sections) returns setof uuid
language sql stable as $$
  select (person #>> '{}')::uuid
  from jsonb_path_query(internal.section_json(s)::jsonb, '$.coTeachers.id') person
  where internal.section_state(s) in ('published', 'closed')
  union
  select s.teacher_id where s.teacher_id is not null and internal.section_state(s) in ('published', 'closed')
$$;

create function internal.group_facts(s sections) returns jsonb
language plpgsql stable as $$
begin
  return jsonb_build_object(
    'course', s.course_name, 'group', s.group_label,
    'termId', s.term_id, 'term', (select name from terms where id = s.term_id)
  );
end $$;

create function internal.class_of(p_section_id uuid) returns uuid[]
language sql stable as $$
  select array(select student_id from enrollments where section_id = p_section_id and status = 'active')
$$;

create function internal.announce_new_times(s sections, p_teacher_ids uuid[]) returns void
language sql as $$
  select internal.notify(
    internal.class_of(s.id) || p_teacher_ids, 'section_moved',
    internal.group_facts(s) || jsonb_build_object(
      'times', internal.section_json(s) -> 'slots',
      'rooms', array(
        select distinct r.name
        from sections moved left join slots t on t.section_id = moved.id
        join rooms r on r.id = coalesce(t.room_id, moved.room_id)
        where moved.id = s.id order by r.name
      )
    ),
    p_by_mail => true
  )
$$;

-- Ends a change of one section: logs how it differs from `p_old`, and tells those whom that concerns.
create function internal.announce_section(p_id uuid, p_old sections, p_reason text default null) returns void
language plpgsql as $$
declare
  v_new sections := (select s from sections s where s.id = p_id);
  v_changes jsonb := internal.section_changes(p_old, v_new);
  v_facts jsonb := jsonb_strip_nulls(internal.group_facts(v_new) || jsonb_build_object('reason', p_reason));
  v_joined uuid[];
  v_left uuid[];
  v_stayed uuid[];
begin
  perform internal.log_section(v_new, v_changes, p_reason);

  select array_agg(later) filter (where earlier is null), array_agg(earlier) filter (where later is null),
    array_agg(later) filter (where later = earlier)
  into v_joined, v_left, v_stayed
  from internal.announced_teachers(p_old) earlier
  full join internal.announced_teachers(v_new) later on later = earlier;

  perform internal.notify(v_joined, 'teaching_assigned', v_facts, p_by_mail => true);
  perform internal.notify(v_left, 'teaching_ended', v_facts, p_by_mail => true);
  if p_old.status <> 'draft' and v_changes @? '$[*] ? (@.field == "room" || @.field == "slots")' then
    perform internal.announce_new_times(v_new, v_stayed);
  end if;
  -- Only now, since those in line are checked against the section's new times.
  perform internal.serve_waitlist(p_id) where v_new.waiting > 0;
end $$;
