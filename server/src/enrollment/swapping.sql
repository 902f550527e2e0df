-- A refusal undoes the drop with the rest. Asking for a seat that the student holds changes nothing.
create function app.swap_enrollment(p_id uuid, p_section_id uuid) returns json
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_student_id uuid := internal.require_role('student');
  v_seat enrollments;
  v_wanted sections;
  v_record student_records;
  v_load int;
begin
  select * into v_seat from enrollments where id = p_id and student_id = v_student_id;
  select * into v_wanted from sections where id = p_section_id;
  if v_seat.id is null or v_wanted.id is null then
    perform app.refuse('not_found');
  elsif v_wanted.term_id <> v_seat.term_id then
    perform app.refuse('different_terms');
  end if;

  perform internal.lock_seats(array[p_id], p_section_id);
  if internal.seat_json(v_student_id, v_wanted) is null then
    -- Another group of the course is as good a corequisite.
    perform internal.refuse_any(jsonb_agg(reason))
    from jsonb_array_elements(internal.drop_reasons(array[p_id], p_by_student => true)) reason
    where reason ->> 'code' <> 'needed_as_coreq' or v_wanted.course_code <> v_seat.course_code;

    select * into v_record from student_records where id = v_seat.record_id;
    v_load := internal.term_credits(v_record, v_seat.term_id);
    update enrollments set status = 'dropped', dropped_at = now() where id = p_id and status = 'active';
    if not found then
      perform app.refuse('already_dropped');
    end if;
    perform internal.refuse_any(internal.claim_seat(v_record, v_wanted, p_kept_load => v_load));
    perform internal.serve_waitlist(v_seat.section_id);
  end if;
  return internal.seat_json(v_student_id, v_wanted);
end $$;
