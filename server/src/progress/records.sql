create function internal.require_reason(p_reason text) returns void
language sql as $$
  select app.refuse('required', '{"field": "reason"}') where coalesce(btrim(p_reason), '') = ''
$$;

-- The seats that still await their result.
create function internal.ungraded_seats(p_record student_records) returns setof enrollments
language sql stable as $$
  select * from enrollments e
  where student_id = p_record.user_id and record_id = p_record.id and status = 'active'
    and not exists (select from course_results where enrollment_id = e.id)
$$;

-- Starts a registrar's change to someone else's record. Until commit, the student takes no seat.
create function internal.edit_record(p_record_id uuid, p_reason text) returns student_records
language plpgsql as $$
declare
  v_registrar_id uuid := internal.require_role('registrar');
  v_record student_records := (select r from student_records r where id = p_record_id);
begin
  if v_record.id is null then
    perform app.refuse('not_found');
  elsif v_record.user_id = v_registrar_id then
    perform app.refuse('own_record');
  end if;
  perform internal.require_reason(p_reason);

  perform internal.share_timetable(term_id) from internal.ungraded_seats(v_record) order by term_id;
  perform internal.lock_student(v_record.user_id, app.current_term_id());
  select * into v_record from student_records where id = p_record_id for no key update;
  return v_record;
end $$;

-- Every change of status goes through here, a conferral's too. The caller holds the record's row.
create function internal.set_student_status(p_record student_records, p_status student_status, p_reason text)
returns void
language sql as $$
  update student_records set status = p_status where id = p_record.id;
  select internal.log('student_record', p_record.id, p_record.student_code, internal.changed_fields(
    to_jsonb(p_record), jsonb_build_object('status', p_status), '{status}'
  ), p_reason)
$$;

-- As edit_record, for a change that may free the record's seats, whose heirs are locked first.
create function internal.edit_record_and_seats(p_record_id uuid, p_reason text) returns student_records
language plpgsql as $$
declare
  v_record student_records := (select r from student_records r where id = p_record_id);
  v_section_ids uuid[];
  v_term_ids uuid[];
begin
  perform internal.require_role('registrar');
  select coalesce(array_agg(section_id), '{}'), array_agg(term_id) || app.current_term_id()
  into v_section_ids, v_term_ids from internal.ungraded_seats(v_record);
  perform internal.lock_with_heirs(v_record.user_id, v_term_ids, v_section_ids);
  v_record := internal.edit_record(p_record_id, p_reason);
  if exists (select from internal.ungraded_seats(v_record) where section_id <> all (v_section_ids)) then
    raise serialization_failure;
  end if;
  -- Submitting grades holds these rows too, so no seat is dropped as its result arrives.
  perform internal.lock_sections(v_section_ids);
  return v_record;
exception when serialization_failure then
  -- The student took a seat meanwhile. The locks have been let go, and are taken again in order.
  return internal.edit_record_and_seats(p_record_id, p_reason);
end $$;

-- Whoever leaves gives up their ungraded seats, or their blanks would block each teacher's submission.
create function app.change_student_status(p_record_id uuid, p_status student_status, p_reason text)
returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_record student_records := internal.edit_record_and_seats(p_record_id, p_reason);
  v_section_ids uuid[] := array(select section_id from internal.ungraded_seats(v_record));
  v_dropped text[];
begin
  if 'graduated' in (v_record.status, p_status) then
    perform app.refuse('graduated_by_conferral');
  elsif p_status = v_record.status then
    return;
  end if;

  with dropped as (
    update enrollments set status = 'dropped', dropped_at = now(), drop_reason = p_reason
    where p_status <> 'active' and id in (select id from internal.ungraded_seats(v_record))
    returning section_id
  )
  select array(select course_name from dropped join sections s on s.id = section_id order by course_name)
  into v_dropped;
  perform internal.serve_waitlist(id) from unnest(v_section_ids) id;

  perform internal.set_student_status(v_record, p_status, p_reason);
  -- A degree in another program may have taken the role away meanwhile.
  perform internal.grant_role(v_record.user_id, 'student') where p_status = 'active';
  perform internal.notify(array[v_record.user_id], 'student_status_changed', jsonb_build_object(
    'recordId', v_record.id, 'program', name, 'status', p_status, 'reason', p_reason, 'dropped', v_dropped
  ), p_by_mail => true)
  from programs where id = v_record.program_id;
end $$;
