create function internal.announce_hold() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_hold holds := coalesce(new, old);
  v_record student_records := (select r from student_records r where r.id = v_hold.record_id);
  v_facts jsonb := jsonb_build_object('reason', v_hold.reason, 'recordId', v_record.id);
begin
  if v_record.user_id = app.caller_id() then
    perform app.refuse('own_record');
  elsif tg_op = 'INSERT' then
    perform internal.notify(array[v_record.user_id], 'hold_placed', v_facts, p_by_mail => true);
  else
    perform internal.notify(array[v_record.user_id], 'hold_lifted', v_facts, p_by_mail => true);
  end if;
  perform internal.log('student_record', v_record.id, v_record.student_code, internal.one_change(
    'hold', null, tg_argv[0]
  ), v_hold.reason);
  return null;
end $$;

create trigger placed after insert on holds for each row execute function internal.announce_hold('placed');
create trigger lifted after delete on holds for each row execute function internal.announce_hold('lifted');
