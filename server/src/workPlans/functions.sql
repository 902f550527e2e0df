create function internal.move_work_plan(p_id uuid, p_move text, p_to text, p_comment text) returns void
language sql as $$
  update work_plans set status = p_to, comment = coalesce(p_comment, ''), moved_at = now() where id = p_id
$$;

-- The teachers whose home program the caller directs.
create function app.directed_teachers() returns setof uuid
language plpgsql stable security definer set search_path = public, pg_temp rows 40 as $$
begin
  return query select teacher_id from home_programs where program_id in (select app.directed_programs());
end $$;

create function app.workload(p_teacher_id uuid, p_term_id uuid) returns json
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  v_term daterange := (select daterange(start, "end", '[]') from terms where id = p_term_id);
begin
  if (
    p_teacher_id = app.caller_id() or app.has_role('registrar')
    or p_teacher_id in (select app.directed_teachers())
  ) is not true then
    perform app.refuse('forbidden');
  end if;
  return json_build_object(
    'sectionCount', (
      select count(*) from sections
      where term_id = p_term_id and status <> 'draft' and cancelled_at is null and id in (
        select id from sections where teacher_id = p_teacher_id and term_id = p_term_id
        union select section_id from section_co_teachers where teacher_id = p_teacher_id
      )
    ),
    -- A class that meets for half of the term counts for half of its hours.
    'timetabledHours', (
      select coalesce(round(
        sum((upper(minutes) - lower(minutes)) * (upper(dates * v_term) - lower(dates * v_term)))
          / 60.0 / (upper(v_term) - lower(v_term)),
        1
      ), 0)
      from bookings
      where holder_id = p_teacher_id and term_id = p_term_id and reserved
    ),
    'projects', array(
      select json_build_object('type', type, 'title', title) from projects
      where (leader_id = p_teacher_id or member_ids @> array[p_teacher_id])
        and status in ('approved', 'active', 'closed') and daterange(start, "end", '[]') && v_term
      order by title
    )
  );
end $$;

create function app.set_home_program(p_teacher_id uuid, p_program_id uuid) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_teacher users;
  v_old_id uuid;
begin
  perform internal.require_role('registrar');
  select * into v_teacher from users where id = p_teacher_id for no key update;
  if not found then
    perform app.refuse('not_found');
  elsif p_program_id is not null and 'teacher' <> all (v_teacher.roles) then
    perform app.refuse('not_a_teacher', jsonb_build_object('name', v_teacher.full_name));
  end if;

  delete from home_programs where teacher_id = p_teacher_id returning program_id into v_old_id;
  insert into home_programs select p_teacher_id, p_program_id where p_program_id is not null;
  if v_old_id is distinct from p_program_id then
    perform internal.log('user', p_teacher_id, v_teacher.email, internal.one_change(
      'homeProgram',
      (select name from programs where id = v_old_id),
      (select name from programs where id = p_program_id)
    ));
    perform internal.announce_handover(array_agg(id)) from work_plans where teacher_id = p_teacher_id;
  end if;
end $$;
