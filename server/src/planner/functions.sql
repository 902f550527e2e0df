-- Requests reach the planner's tables only through these functions, so nobody reads another's plan.

create function internal.planning_record(p_record_id uuid, p_term_id uuid) returns student_records
language plpgsql stable as $$
declare
  v_record student_records := internal.fitting_record(internal.require_role('student'), p_record_id, null);
begin
  if v_record.id is null or not exists (select from terms where id = p_term_id) then
    perform app.refuse('not_found');
  end if;
  return v_record;
end $$;

create function app.timetable_plan(p_term_id uuid, p_record_id uuid) returns json
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  v_record student_records := internal.planning_record(p_record_id, p_term_id);
begin
  return json_build_object('plan', (
    select json_build_object(
      'courseCodes', array_remove(array_agg(course_code order by course_code), null),
      'sectionIds', array_remove(array_agg(section_id order by course_code), null),
      'preferences', preferences
    )
    from timetable_plans left join planned_courses using (record_id, term_id)
    where record_id = v_record.id and term_id = p_term_id
    group by preferences
  ));
end $$;

create function app.save_timetable_plan(
  p_term_id uuid, p_record_id uuid, p_course_codes text[], p_section_ids uuid[], p_preferences jsonb
) returns json
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_record student_records := internal.planning_record(p_record_id, p_term_id);
  v_saved_ids uuid[];
begin
  perform app.refuse('not_in_plan', jsonb_build_object('course', picked))
  from unnest(p_course_codes) picked
  where picked not in (select code from courses where plan_id = v_record.plan_id);

  -- This row's lock makes two saves take turns.
  insert into timetable_plans (record_id, term_id, preferences)
  values (v_record.id, p_term_id, p_preferences)
  on conflict (record_id, term_id) do update set preferences = excluded.preferences;
  delete from planned_courses where record_id = v_record.id and term_id = p_term_id;

  with saved as (
    insert into planned_courses (record_id, term_id, course_code, section_id)
    select distinct on (picked) v_record.id, p_term_id, picked, s.id
    from unnest(p_course_codes) picked
    left join sections s on s.id = any (p_section_ids)
      and s.term_id = p_term_id and s.course_code = picked and s.status <> 'draft'
    returning section_id
  )
  select array(select section_id from saved) into v_saved_ids;
  if not v_saved_ids @> p_section_ids then
    perform app.refuse('not_a_timetable');
  end if;
  return app.timetable_plan(p_term_id, v_record.id);
end $$;
