-- Notifies in the transaction that causes it. `p_kind` names a notice of the
-- contract. Decisions and deadlines also go by mail, to those who allow it.
create function internal.notify(p_user_ids uuid[], p_kind text, p_facts jsonb, p_by_mail boolean default false)
returns void
language plpgsql as $$
declare
  v_mails graphile_worker.job_spec[];
begin
  with sent as (
    insert into notifications (user_id, kind, facts)
    select id, p_kind, p_facts from users where id = any (p_user_ids)
    returning id, user_id
  )
  select array_agg(json_populate_record(
    null::graphile_worker.job_spec,
    json_build_object('identifier', 'mail_notification', 'payload', json_build_object('id', sent.id))
  ))
  into v_mails
  from sent join users u on u.id = sent.user_id
  where p_by_mail and u.mail_notices and not u.disabled
    -- An import of thousands of records turns mail off for its transaction.
    and current_setting('aulario.by_mail', true) is distinct from 'off';

  if v_mails is not null then
    perform graphile_worker.add_jobs(v_mails);
  end if;
end $$;

create function internal.holders_of(p_role text) returns uuid[]
language sql stable as $$
  select array(select id from users where roles @> array[p_role] and not disabled)
$$;
