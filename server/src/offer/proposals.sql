-- `p_fields` is a body of the contract: a new section, a change of one, or a proposal.

create function internal.slots_in(p_fields jsonb) returns slots[]
language sql as $$
  select array(
    select (gen_random_uuid(), null, t.*)::slots
    from jsonb_to_recordset(p_fields -> 'slots')
      t (weekday int, "startMin" int, "endMin" int, "roomId" uuid, "startDate" date, "endDate" date)
  )
$$;

create function internal.co_teachers_in(p_fields jsonb) returns uuid[]
language sql immutable as $$
  select array(select jsonb_array_elements_text(p_fields -> 'coTeacherIds')::uuid)
$$;

-- The section with those of its columns replaced that the body names.
create function internal.section_with(s sections, p_fields jsonb) returns sections
language sql stable as $$
  select jsonb_populate_record(s, coalesce(jsonb_object_agg(name, p_fields -> field), '{}'))
  from (
    values ('sectionId', 'id'), ('termId', 'term_id'), ('groupLabel', 'group_label'),
      ('capacity', 'capacity'), ('teacherId', 'teacher_id'), ('roomId', 'room_id')
  ) names (field, name)
  where p_fields ? field
$$;

create function internal.next_group_label(p_term_id uuid, p_course_code text) returns text
language sql stable as $$
  with taken as (
    select ltrim(group_label, '0') as label from sections
    where term_id = p_term_id and course_code = p_course_code
  )
  select min(number)::text from generate_series(1, (select count(*) + 1 from taken)) number
  where number::text not in (select label from taken)
$$;

create function app.check_proposal(p_fields jsonb) returns json
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_section sections := internal.section_with(null, p_fields);
begin
  perform internal.require_role('director');
  return json_build_object(
    'obstacles',
    internal.obstacles(v_section, internal.co_teachers_in(p_fields), internal.slots_in(p_fields)),
    'nextGroupLabel', internal.next_group_label(
      v_section.term_id, (select code from courses where id = (p_fields ->> 'courseId')::uuid)
    )
  );
end $$;

-- A room is judged for the slots that name none of their own, and a teacher for them all.
create function app.list_candidates(
  p_kind booking_kind, p_fields jsonb, p_search text, p_after_key text, p_after_id uuid, p_limit int
) returns table (id uuid, name text, seats int, email text, sort_key text, obstacles jsonb)
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_patterns text[] := app.search_patterns(p_search);
  v_section sections := internal.section_with(null, p_fields - '{teacherId,roomId}'::text[]);
  v_slots slots[] := array(
    select t from unnest(internal.slots_in(p_fields)) t where p_kind = 'teacher' or t.room_id is null
  );
begin
  perform internal.require_role('director');
  return query
    with busy as (
      select b.holder_id, b.reserved
      from unnest(v_slots) t join bookings b on b.term_id = v_section.term_id and b.weekday = t.weekday
      where b.minutes && int4range(t.start_min, t.end_min)
        and b.dates && daterange(t.start_date, t.end_date, '[]')
        and b.section_id is distinct from v_section.id
    ), candidates (id, name, seats, email, words) as (
      select r.id, r.name, r.capacity, null, fold(r.name) from rooms r where p_kind = 'room'
      union all
      select u.id, u.full_name, null, u.email, u.search_text from users u
      where p_kind = 'teacher' and internal.may_teach(u)
    ), ranked as (
      select c.id, c.name, c.seats, c.email, case
        when c.seats < v_section.capacity or c.id in (select holder_id from busy where reserved) then '2'
        when c.id in (select holder_id from busy) then '1'
        else '0'
      end || c.words as sort_key
      from candidates c where c.words like all (v_patterns)
    ), page as (
      select * from ranked r
      where p_after_id is null or (r.sort_key, r.id) > (p_after_key, p_after_id)
      order by r.sort_key, r.id limit p_limit
    )
    select page.*, jsonb_path_query_array(
      internal.obstacles(
        internal.section_with(v_section, jsonb_build_object(p_kind || 'Id', page.id)), '{}', v_slots
      ),
      '$[*] ? (@.code starts with $kind)', jsonb_build_object('kind', p_kind)
    )
    from page order by page.sort_key, page.id;
end $$;
