create function internal.require_active_record(p_record student_records) returns void
language sql as $$
  select app.refuse('needs_active_record') where p_record.status is distinct from 'active'
$$;

-- Does what a built-in process is for, as the registrar who gives the last approval. Each area's own
-- rules apply, and their refusal undoes the approval.
create function internal.carry_out(p_request requests) returns void
language plpgsql as $$
declare
  -- Other people read this, so it holds nothing that was said in the request.
  v_reason text := (
    select name || ' ' || p_request.reference from internal.request_flow where id = p_request.id
  );
  v_seat_ids uuid[];
begin
  perform internal.require_role('registrar');
  case p_request.effect
    when 'grade_appeal' then
      -- For the usual week, unless the section is already open for longer.
      perform internal.lock_grade_book(p_request.section_id);
      perform app.reopen_grades(p_request.section_id, v_reason, greatest(
        app.today() + 7, (select until from grade_reopenings where section_id = p_request.section_id)
      ));
    when 'late_drop' then
      v_seat_ids := array(
        select id from enrollments
        where student_id = p_request.requester_id and section_id = p_request.section_id and status = 'active'
      );
      if v_seat_ids = '{}' then
        perform app.refuse('no_longer_enrolled');
      end if;
      perform internal.drop_seats(v_seat_ids, v_reason);
    when 'extra_seat' then
      perform internal.grant_extra_seat(p_request.record_id, p_request.section_id);
    when 'leave_of_absence' then
      perform internal.require_active_record(internal.edit_record_and_seats(p_request.record_id, v_reason));
      perform app.change_student_status(p_request.record_id, 'on_leave', v_reason);
  end case;
end $$;
