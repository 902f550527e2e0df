-- The contract's `section`, with `p_more`, which is null or further members, each after a comma.
-- The busiest reads send it, so it is joined from stored text and touches no other table.
create function internal.section_text(s sections, p_more text default null) returns text
language sql stable as $$
  select concat('{', s.json_members, ',"enrolled":', s.enrolled, p_more, '}')
$$;

-- The same as JSON, with the members of `p_more`, which is null or an object that has some.
create function internal.section_json(s sections, p_more json default null) returns json
language sql stable as $$
  select internal.section_text(s, ',' || left(substr(p_more::text, 2), -1))::json
$$;

create function internal.section_members(s sections) returns text
language plpgsql stable as $$
begin
  return (
    select btrim(to_json(members)::text, '{}') from (
      select s.id, s.course_id as "courseId", s.course_code as "courseCode", s.course_name as "courseName",
        s.program_id as "programId", s.term_id as "termId", s.group_label as "groupLabel",
        s.teacher_id as "teacherId", (select full_name from users where id = s.teacher_id) as "teacherName",
        array(
          select to_json(person) from (
            select u.id, u.full_name as "fullName"
            from section_co_teachers c join users u on u.id = c.teacher_id
            where c.section_id = s.id order by u.search_text
          ) person
        ) as "coTeachers",
        s.room_id as "roomId", (select name from rooms where id = s.room_id) as "roomName",
        s.capacity, s.status, s.cancelled_at as "cancelledAt",
        array(
          select to_json(slot) from (
            select t.section_id as "sectionId", t.weekday, t.start_min as "startMin", t.end_min as "endMin",
              t.room_id as "roomId", r.name as "roomName",
              t.start_date as "startDate", t.end_date as "endDate"
            from slots t left join rooms r on r.id = coalesce(t.room_id, s.room_id)
            where t.section_id = s.id order by t.weekday, t.start_min, t.start_date nulls first, r.name
          ) slot
        ) as slots
    ) members
  );
end $$;

-- Setting the column makes its trigger write it anew.
create function internal.rewrite_sections(p_ids uuid[]) returns void
language plpgsql as $$
begin
  update sections set json_members = default
  where id = any (array(select id from sections where id = any (p_ids) order by id for no key update));
end $$;
