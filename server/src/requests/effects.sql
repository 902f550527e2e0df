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
      -- Another student's appeal may have changed it meanwhile.
      update requests set appealed_score = internal.final_score_in(section_id, requester_id)
      where id = p_request.id;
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

create function internal.final_score_in(p_section_id uuid, p_student_id uuid) returns numeric
language sql stable as $$
  select final_score from enrollments e join course_results r on r.enrollment_id = e.id
  where e.section_id = p_section_id and e.student_id = p_student_id
$$;

-- Ends the approved appeals of a section whose grades are in again. A corrected score has its own notice.
create function internal.settle_appeals(p_section sections) returns void
language plpgsql as $$
declare
  v_appeal requests;
begin
  for v_appeal in
    update requests set reviewed_score = internal.final_score_in(section_id, requester_id)
    where section_id = p_section.id and effect = 'grade_appeal' and status = 'approved'
      and reviewed_score is null
    returning *
  loop
    if v_appeal.reviewed_score = v_appeal.appealed_score then
      perform internal.notify(array[v_appeal.requester_id], 'appealed_score_stands',
        jsonb_build_object('id', v_appeal.id, 'course', p_section.course_name), p_by_mail => true);
    end if;
  end loop;
end $$;
