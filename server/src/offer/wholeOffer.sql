create function internal.offered_sections(p_program_id uuid, p_term_id uuid) returns setof sections
language sql stable as $$
  select * from sections
  where program_id = p_program_id and term_id = p_term_id and status <> 'draft' and cancelled_at is null
$$;

-- Those who no longer teach are left out. Own dates keep their distance from the term's start.
create function app.copy_offer(p_program_id uuid, p_term_id uuid, p_from_term_id uuid) returns json
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_from terms := (select t from terms t where t.id = p_from_term_id);
  v_shift int := (select start - v_from.start from terms where id = p_term_id);
  v_offered int := (select count(*) from internal.offered_sections(p_program_id, p_from_term_id));
  v_ids uuid[];
begin
  perform internal.lock_offer(p_program_id, p_term_id);
  if v_from.id is null then
    perform app.refuse('broken_reference');
  end if;

  with copies as (
    insert into sections (
      source_id, course_id, course_code, course_name, program_id, term_id,
      group_label, capacity, room_id, teacher_id
    )
    select s.id, s.course_id, s.course_code, s.course_name, s.program_id, p_term_id,
      s.group_label, s.capacity, s.room_id,
      (select u.id from users u where u.id = s.teacher_id and internal.may_teach(u))
    from internal.offered_sections(p_program_id, p_from_term_id) s
    on conflict do nothing
    returning id
  )
  select array(select id from copies) into v_ids;

  insert into section_co_teachers (section_id, teacher_id)
  select s.id, u.id
  from sections s join section_co_teachers c on c.section_id = s.source_id join users u on u.id = c.teacher_id
  where s.id = any (v_ids) and internal.may_teach(u);

  insert into slots (section_id, weekday, start_min, end_min, room_id, start_date, end_date)
  select s.id, t.weekday, t.start_min, t.end_min, t.room_id,
    nullif(t.start_date, v_from.start) + v_shift, nullif(t.end_date, v_from."end") + v_shift
  from sections s join slots t on t.section_id = s.source_id
  where s.id = any (v_ids);

  perform internal.log_section(s, internal.section_changes(null, s)) from sections s where s.id = any (v_ids);
  return json_build_object('done', cardinality(v_ids), 'skipped', v_offered - cardinality(v_ids));
end $$;

-- Two drafts that clash are both passed over: which of them gives way is the director's choice.
create function app.publish_offer(p_program_id uuid, p_term_id uuid) returns json
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_clashing uuid[];
  v_ids uuid[];
begin
  perform internal.lock_offer(p_program_id, p_term_id);
  v_clashing := array(select internal.clashing_drafts(p_program_id, p_term_id));
  v_ids := array(
    select id from sections
    where program_id = p_program_id and term_id = p_term_id and status = 'draft' and id <> all (v_clashing)
    order by id for no key update
  );
  update sections set status = 'published' where id = any (v_ids);
  perform internal.log_section(s, '[{"field": "status", "old": "draft", "new": "published"}]')
  from sections s where s.id = any (v_ids);

  -- One message for each teacher, however many sections they are given.
  perform internal.notify_each(array_agg(teacher), 'teaching_assigned', array_agg(facts), p_by_mail => true)
  from (
    select teacher, internal.group_facts((array_agg(s order by s.course_name, s.group_label))[1])
      || jsonb_build_object('others', count(*) - 1) as facts
    from sections s, internal.announced_teachers(s) teacher
    where s.id = any (v_ids) group by teacher
  ) notices;
  return json_build_object('done', cardinality(v_ids), 'skipped', cardinality(v_clashing));
end $$;
