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

-- Ends every change of a section: logs how it differs from `p_old`, and tells those whom that concerns.
create function internal.announce_section(p_id uuid, p_old sections, p_reason text default null) returns void
language plpgsql as $$
declare
  v_new sections := (select s from sections s where s.id = p_id);
  v_logged jsonb := internal.logged_section(v_new);
  v_changes jsonb := internal.changed_fields(
    internal.logged_section(p_old), v_logged, '{status,group_label,capacity,teacher,co_teachers,room,slots}'
  );
  v_facts jsonb := jsonb_strip_nulls(internal.group_facts(v_new) || jsonb_build_object('reason', p_reason));
  v_joined uuid[];
  v_left uuid[];
  v_stayed uuid[];
begin
  perform internal.log('section', p_id, v_new.course_name || ' · ' || v_new.group_label, v_changes, p_reason);

  select array_agg(later) filter (where earlier is null), array_agg(earlier) filter (where later is null),
    array_agg(later) filter (where later = earlier)
  into v_joined, v_left, v_stayed
  from internal.announced_teachers(p_old) earlier
  full join internal.announced_teachers(v_new) later on later = earlier;

  if v_joined is not null then
    perform internal.notify(v_joined, 'teaching_assigned', v_facts, p_by_mail => true);
  end if;
  if v_left is not null then
    perform internal.notify(v_left, 'teaching_ended', v_facts, p_by_mail => true);
  end if;
  if p_old.status <> 'draft' and v_changes @? '$[*] ? (@.field == "room" || @.field == "slots")' then
    perform internal.notify(internal.class_of(p_id) || v_stayed, 'section_moved', v_facts || jsonb_build_object(
      'times', jsonb_path_query_array(v_logged, '$.slots[*] ? (@ != null)'),
      'rooms', array(
        select distinct r.name
        from sections s left join slots t on t.section_id = s.id
        join rooms r on r.id = coalesce(t.room_id, s.room_id)
        where s.id = p_id order by r.name
      )
    ), p_by_mail => true);
  end if;
end $$;
