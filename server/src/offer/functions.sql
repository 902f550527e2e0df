-- For slots of one term. Own dates lie within the term, so a missing one is no bound.
create function internal.slots_overlap(a slots, b slots) returns boolean
language sql immutable as $$
  select a.weekday = b.weekday and a.start_min < b.end_min and b.start_min < a.end_min
    and (a.start_date <= b.end_date) is not false and (b.start_date <= a.end_date) is not false
$$;

-- Whatever publishes, cancels or moves a section holds this lock, and enrolling shares it.
-- Locks are taken in one order: the term, then the student, then section rows.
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
