-- The program whose director is the requester's own, by the role in which the process is open to them.
create function internal.own_program(p_request requests, p_record student_records) returns uuid
language sql stable as $$
  select program_id
  from (
    values (1, 'student', p_record.program_id),
      (2, 'teacher', (select program_id from home_programs where teacher_id = p_request.requester_id)),
      (3, 'graduate', p_record.program_id),
      (4, 'applicant', (
        select program_id from applications where user_id = p_request.requester_id
        order by created_at desc limit 1
      ))
  ) tie (rank, role, program_id)
  where program_id is not null
    and role = any ((internal.version_of(p_request)).open_to) and app.has_role(role)
  order by rank limit 1
$$;

-- Checks that a request is complete, and fixes whose director and whose teacher decide on it.
create function internal.route_request(p_request requests) returns void
language plpgsql as $$
declare
  v_record student_records := internal.fitting_record(p_request.requester_id, p_request.record_id, null);
  v_program_id uuid := internal.own_program(p_request, v_record);
  v_key text := (select key from internal.fields_of(p_request) where type = 'section');
  v_section_id uuid := p_request.answers ->> v_key;
begin
  if p_request.status = 'draft' then
    perform internal.require_open_process(p_request.process_id);
  end if;
  perform internal.refuse_any(jsonb_agg(
    jsonb_build_object('code', 'answer_required', 'field', 'answers.' || f.key, 'label', f.label)
  ))
  from internal.fields_of(p_request) f
  where f.required and case
    when f.type <> 'attachment' then p_request.answers ->> f.key is null
    else not exists (select from request_attachments a where a.request_id = p_request.id and a.key = f.key)
  end;

  if v_section_id is not null
    and v_section_id not in (select internal.eligible_sections(v_record, p_request.effect))
  then
    perform app.refuse('section_not_eligible', jsonb_build_object('field', 'answers.' || v_key));
  elsif p_request.effect = 'leave_of_absence' then
    perform internal.require_active_record(v_record);
  end if;

  update requests
  set program_id = v_program_id, section_id = v_section_id,
    record_id = case when v_record.program_id = v_program_id then v_record.id end,
    appealed_score = case when p_request.effect = 'grade_appeal'
      then internal.final_score_in(v_section_id, p_request.requester_id) end,
    search_text = fold(concat_ws(' ', reference, app.person_name(requester_id), v.name, v.names ->> 'en'))
  from internal.version_of(p_request) v
  where id = p_request.id;
end $$;

create function internal.move_request(p_id uuid, p_move text, p_to text, p_comment text) returns void
language plpgsql as $$
declare
  v_request requests := (select r from requests r where id = p_id);
  v_steps jsonb := (internal.version_of(v_request)).steps;
  v_step int := v_request.step;
  v_status text := p_to;
begin
  -- A returned request starts over, since what was approved may have changed.
  if p_move = 'submit' then
    perform internal.route_request(v_request);
    v_step := 1;
  elsif p_move = 'approve' and v_step < jsonb_array_length(v_steps) then
    v_step := v_step + 1;
    v_status := 'submitted';
  elsif p_move = 'approve' and v_request.effect is not null then
    perform internal.carry_out(v_request);
  end if;

  if p_move in ('approve', 'return', 'reject') then
    insert into request_decisions values (p_id, app.caller_id(), internal.request_decider(p_id))
    on conflict (request_id, user_id) do update set role = excluded.role, decided_at = excluded.decided_at;
  end if;

  update requests
  set status = v_status, step = v_step, comment = p_comment, moved_at = clock_timestamp(),
    approver_role = reached.role, due = case when v_status = 'submitted' then app.today() + reached.days end
  from jsonb_to_record(v_steps -> (v_step - 1)) reached (role text, days int)
  where id = p_id;
end $$;

-- The role that decides the present step: its own, or the registrar's while they stand in.
create function internal.request_decider(p_id uuid) returns text
language plpgsql stable as $$
begin
  return (select decider_role from internal.flow_record('request', p_id));
end $$;
