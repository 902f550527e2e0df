create function app.apply_to_call(p_call_id uuid, p_note text) returns uuid
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_teacher_id uuid := internal.require_role('teacher');
  v_call teaching_calls;
  v_id uuid;
begin
  -- Closing waits for this lock, so it misses no application.
  select * into v_call from teaching_calls where id = p_call_id for share;
  if not found then
    perform app.refuse('not_found');
  elsif v_call.status = 'closed' then
    perform app.refuse('call_closed');
  elsif v_call.deadline < app.today() then
    perform app.refuse('call_deadline_passed');
  end if;

  insert into call_applications (call_id, teacher_id, note) values (p_call_id, v_teacher_id, p_note)
  returning id into v_id;
  perform internal.announce_move('call_application', v_id);
  return v_id;
end $$;

-- Returns how many vacancies are filled, which then holds until commit. Locking the call's row instead
-- would deadlock: selecting already holds an application, and closing takes the call first.
create function internal.lock_vacancies(p_call_id uuid) returns int
language plpgsql as $$
begin
  perform pg_advisory_xact_lock(hashtext('aulario.vacancies'), uuid_hash(p_call_id));
  return (select count(*) from call_applications where call_id = p_call_id and state = 'selected');
end $$;

create function internal.move_call_application(p_id uuid, p_move text, p_to text, p_comment text)
returns void
language plpgsql as $$
declare
  v_call_id uuid := (select call_id from call_applications where id = p_id);
  v_filled int;
begin
  if p_move = 'withdraw' then
    update call_applications set withdrawn_at = now(), moved_at = now() where id = p_id;
    return;
  elsif p_move = 'select' then
    v_filled := internal.lock_vacancies(v_call_id);
    perform app.refuse('no_vacancy_left') from teaching_calls where id = v_call_id and vacancies <= v_filled;
  end if;
  update call_applications set status = p_to, moved_at = now() where id = p_id;
end $$;

-- Closing answers everyone who still waits.
create function internal.move_teaching_call(p_id uuid, p_move text, p_to text, p_comment text) returns void
language plpgsql as $$
declare
  v_waiting record;
begin
  update teaching_calls set status = p_to, moved_at = now() where id = p_id;
  for v_waiting in
    select id, state from call_applications
    where call_id = p_id and state = any (internal.pending_states('call_application'))
    order by id for no key update
  loop
    perform internal.move_call_application(v_waiting.id, 'reject', 'rejected', p_comment);
    perform internal.announce_move('call_application', v_waiting.id, v_waiting.state, 'reject', p_comment);
  end loop;
end $$;
