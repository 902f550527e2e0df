-- Until commit, nobody else joins these lines or frees a seat for them. Taken before any other lock.
create function internal.lock_waitlists(p_section_ids uuid[]) returns void
language plpgsql as $$
begin
  perform pg_advisory_xact_lock(hashtext('aulario.waitlist'), uuid_hash(id))
  from unnest(p_section_ids) id order by uuid_hash(id);
end $$;

-- Locks a student who is about to leave these sections, and everyone who might inherit a seat.
--
-- Locking an heir only once the seat is free would deadlock with their own request for that section.
-- So the lines are fixed first, and all is taken in one order: lines, term, students, section rows.
create function internal.lock_with_heirs(p_student_id uuid, p_term_ids uuid[], p_section_ids uuid[])
returns void
language plpgsql as $$
declare
  v_student_ids uuid[];
begin
  perform internal.lock_waitlists(p_section_ids);
  v_student_ids := p_student_id
    || array(select student_id from waitlist_entries where section_id = any (p_section_ids));
  -- PostgreSQL sets aside 64 locks for each transaction. The term's one lock covers every student.
  if cardinality(v_student_ids) > 40 then
    perform internal.lock_timetable(id) from unnest(p_term_ids) id order by id;
  else
    perform internal.share_timetable(id) from unnest(p_term_ids) id order by id;
    perform internal.lock_student(id, p_term_ids[1]) from unnest(v_student_ids) id order by uuid_hash(id);
  end if;
end $$;
