-- For slots of one term. Own dates lie within the term, so a missing one is no bound.
create function internal.slots_overlap(a slots, b slots) returns boolean
language sql immutable as $$
  select a.weekday = b.weekday and a.start_min < b.end_min and b.start_min < a.end_min
    and (a.start_date <= b.end_date) is not false and (b.start_date <= a.end_date) is not false
$$;

-- Whatever publishes, cancels or moves a section holds this lock, and enrolling shares it.
-- Locks are taken in one order: waitlists, the term, students, then section rows.
create function internal.lock_timetable(p_term_id uuid) returns void
language sql as $$
  select pg_advisory_xact_lock(hashtext('aulario.timetable'), uuid_hash(p_term_id))
$$;

create function internal.share_timetable(p_term_id uuid) returns void
language sql as $$
  select pg_advisory_xact_lock_shared(hashtext('aulario.timetable'), uuid_hash(p_term_id))
$$;

-- Empty once the teacher role is revoked, although sections still name the person.
create function app.taught_sections() returns setof uuid
language plpgsql stable security definer set search_path = public, pg_temp rows 20 as $$
declare
  v_teacher_id uuid := (select id from internal.caller() where 'teacher' = any (roles));
begin
  return query
    select s.id from sections s where s.teacher_id = v_teacher_id and s.status <> 'draft'
    union
    select s.id from section_co_teachers c join sections s on s.id = c.section_id
    where c.teacher_id = v_teacher_id and s.status <> 'draft';
end $$;

-- A program's director writes its offer, and the registrar may also read it.
create function internal.require_offer_access(p_program_id uuid, p_to_write boolean) returns void
language plpgsql stable as $$
begin
  if not exists (select from programs where id = p_program_id) then
    perform app.refuse('not_found');
  elsif p_program_id not in (select app.directed_programs())
    and (p_to_write or not app.has_role('registrar'))
  then
    perform app.refuse('forbidden');
  end if;
end $$;

create function internal.lock_offer(p_program_id uuid, p_term_id uuid) returns void
language plpgsql as $$
begin
  perform internal.require_offer_access(p_program_id, p_to_write => true);
  if not exists (select from terms where id = p_term_id) then
    perform app.refuse('broken_reference');
  end if;
  perform internal.lock_timetable(p_term_id);
end $$;

-- Starts every change of a section by its director.
create function internal.lock_managed_section(p_id uuid) returns sections
language plpgsql as $$
declare
  v_section sections;
begin
  perform internal.lock_offer(program_id, term_id) from sections where id = p_id;
  select * into v_section from sections where id = p_id for no key update;
  if not found then
    perform app.refuse('not_found');
  elsif v_section.cancelled_at is not null then
    perform app.refuse('section_is_cancelled');
  end if;
  return v_section;
end $$;

create function internal.section_state(s sections) returns text
language sql stable as $$
  select case when s.cancelled_at is null then s.status::text else 'cancelled' end
$$;

create function internal.sections_of_teacher(p_teacher_id uuid) returns uuid[]
language sql stable as $$
  select array(
    select id from sections where teacher_id = p_teacher_id
    union select section_id from section_co_teachers where teacher_id = p_teacher_id
  )
$$;

create function internal.sections_in_room(p_room_id uuid) returns uuid[]
language sql stable as $$
  select array(
    select id from sections where room_id = p_room_id
    union select section_id from slots where room_id = p_room_id
  )
$$;

-- The check names the other section; the exclusion constraint also stops a writer who took no lock.
-- A teacher who has since lost the role holds up no other change.
create function internal.rebook(s sections) returns void
language plpgsql as $$
begin
  delete from bookings where section_id = s.id;
  if s.cancelled_at is not null then
    return;
  elsif s.status <> 'draft' then
    perform internal.refuse_obstacles(s, '$[*] ? (@.blocking == true && @.code != "not_a_teacher")');
  end if;
  insert into bookings
  select b.* from internal.section_parts(s.id) p, internal.bookings_of(s, p.co_teacher_ids, p.slots) b;
end $$;
