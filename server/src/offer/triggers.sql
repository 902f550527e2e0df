create function internal.store_section_json() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  new.json_members := internal.section_members(new);
  new.search_text := fold(concat_ws(
    ' ', new.course_code, new.course_name, (select full_name from users where id = new.teacher_id)
  ));
  return new;
end $$;

create trigger store_json
  before insert or update of group_label, teacher_id, room_id, capacity, status, cancelled_at, json_members
  on sections for each row execute function internal.store_section_json();

create function internal.follow_section_part() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_ids uuid[] := array(select distinct section_id from changed);
begin
  perform internal.rewrite_sections(v_ids);
  perform internal.rebook(s) from sections s where s.id = any (v_ids);
  return null;
end $$;

create trigger follow_insert after insert on slots referencing new table as changed
  for each statement execute function internal.follow_section_part();
create trigger follow_update after update on slots referencing new table as changed
  for each statement execute function internal.follow_section_part();
create trigger follow_delete after delete on slots referencing old table as changed
  for each statement execute function internal.follow_section_part();
create trigger follow_insert after insert on section_co_teachers referencing new table as changed
  for each statement execute function internal.follow_section_part();
create trigger follow_update after update on section_co_teachers referencing new table as changed
  for each statement execute function internal.follow_section_part();
create trigger follow_delete after delete on section_co_teachers referencing old table as changed
  for each statement execute function internal.follow_section_part();

create function internal.follow_teacher_name() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform internal.rewrite_sections(internal.sections_of_teacher(new.id));
  return null;
end $$;

create trigger name_in_sections after update of full_name on users
  for each row when (new.full_name <> old.full_name) execute function internal.follow_teacher_name();

-- One notice for each program and term, however many of its sections the teacher had.
create function internal.announce_lost_teacher() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform internal.notify(array[director_id], 'teacher_lost', internal.group_facts(sections[1]) || jsonb_build_object(
    'teacher', coalesce(nullif(new.full_name, ''), new.email), 'others', cardinality(sections) - 1,
    'sectionId', (sections[1]).id, 'programId', (sections[1]).program_id
  ), p_by_mail => true)
  from (
    select p.director_id, array_agg(s order by s.course_name, s.group_label) as sections
    from sections s join terms t on t.id = s.term_id join programs p on p.id = s.program_id
    where s.id = any (internal.sections_of_teacher(new.id)) and internal.needs_teacher(s)
      and (t."end" >= app.today() or t.grades_open) and p.director_id = any (internal.holders_of('director'))
    group by p.id, t.id
  ) offers;
  return null;
end $$;

create trigger lost_teacher after update of roles, disabled on users
  for each row when (
    old.roles @> '{teacher}' and not old.disabled and (new.disabled or not new.roles @> '{teacher}')
  )
  execute function internal.announce_lost_teacher();

create function internal.follow_room_name() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform internal.rewrite_sections(internal.sections_in_room(new.id));
  return null;
end $$;

create trigger name_in_sections after update of name on rooms
  for each row when (new.name <> old.name) execute function internal.follow_room_name();

create function internal.follow_section() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform internal.rebook(new);
  return null;
end $$;

create trigger book after insert on sections
  for each row when (new.status <> 'draft') execute function internal.follow_section();
create trigger rebook after update of teacher_id, room_id, capacity, status, cancelled_at on sections
  for each row when (
    (old.teacher_id, old.room_id, old.capacity, old.status = 'draft', old.cancelled_at)
    is distinct from (new.teacher_id, new.room_id, new.capacity, new.status = 'draft', new.cancelled_at)
  )
  execute function internal.follow_section();

-- Its argument is the column that holds the section's id.
create function internal.check_assignment() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_teacher users := (select u from users u where u.id = new.teacher_id);
  v_facts jsonb := jsonb_build_object('name', coalesce(nullif(v_teacher.full_name, ''), v_teacher.email));
begin
  if v_teacher.id is null or new.teacher_id = old.teacher_id then
    return null;
  elsif not internal.may_teach(v_teacher) then
    perform app.refuse('not_a_teacher', v_facts);
  elsif new.teacher_id = any (internal.class_of((to_jsonb(new) ->> tg_argv[0])::uuid)) then
    perform app.refuse('teacher_enrolled', v_facts);
  end if;
  return null;
end $$;

create trigger assignment after insert or update of teacher_id on sections
  for each row execute function internal.check_assignment('id');
create trigger assignment after insert or update on section_co_teachers
  for each row execute function internal.check_assignment('section_id');

create trigger keep_published before delete on sections
  for each row when (old.status <> 'draft') execute function internal.refuse_change('section_not_draft');
create trigger stay_published before update of status on sections
  for each row when (old.status <> 'draft' and new.status = 'draft')
  execute function internal.refuse_change('section_not_draft');
create trigger stay_cancelled before update of status, cancelled_at on sections
  for each row when (old.cancelled_at is not null)
  execute function internal.refuse_change('section_is_cancelled');

-- Terms that are over have no say, or no room could ever be made smaller.
create function internal.keep_room_seats() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_section_ids uuid[];
  v_term terms;
begin
  for v_term in
    select * from terms where "end" >= app.today() or enroll_open or id = app.current_term_id() order by id
  loop
    perform internal.lock_timetable(v_term.id);
    v_section_ids := array(
      select id from sections where room_id = new.id and term_id = v_term.id
      union all select section_id from slots where room_id = new.id
    );
    perform app.refuse(
      'room_seats_needed', internal.group_facts(largest) || jsonb_build_object('capacity', (largest).capacity)
    )
    from (
      select s as largest from sections s
      where s.id = any (v_section_ids) and s.term_id = v_term.id
        and s.status <> 'draft' and s.cancelled_at is null and s.capacity > new.capacity
      order by s.capacity desc limit 1
    ) too_large;
  end loop;
  return null;
end $$;

-- Triggers fire by name, and this one takes its terms' locks before a new name locks any section.
create trigger capacity_for_sections after update of capacity on rooms
  for each row when (new.capacity < old.capacity) execute function internal.keep_room_seats();

create function internal.keep_term_dates() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform internal.lock_timetable(new.id);
  perform app.refuse('term_dates_needed', internal.group_facts(s))
  from slots t join sections s on s.id = t.section_id
  -- A published section's own dates lay within the term until now.
  where coalesce(t.start_date, t.end_date) between old.start and old."end" and internal.outside_term(t, new)
    and s.term_id = new.id and s.status <> 'draft' and s.cancelled_at is null;
  return null;
end $$;

create trigger dates_for_sections after update of start, "end" on terms
  for each row when (new.start > old.start or new."end" < old."end")
  execute function internal.keep_term_dates();

-- Its rooms may have been made smaller while the term was over.
create function internal.refit_term() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform internal.lock_timetable(new.id);
  perform internal.refuse_obstacles(s, '$[*] ? (@.code == "room_too_small")')
  from sections s
  where s.term_id = new.id and s.status <> 'draft' and s.cancelled_at is null and s.capacity > any (
    select capacity from rooms
    where id = any (s.room_id || array(select room_id from slots where section_id = s.id))
  );
  return null;
end $$;

create trigger capacity_for_sections after update of "end", enroll_open on terms
  for each row when (
    not (old.enroll_open or old."end" >= app.today()) and (new.enroll_open or new."end" >= app.today())
  )
  execute function internal.refit_term();
