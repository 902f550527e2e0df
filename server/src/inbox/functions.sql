-- Notifies each person of the facts at their place, in the transaction that causes it. `p_kind` names
-- a notice of the contract. Decisions and deadlines also go by mail, to those who allow it.
create function internal.notify_each(p_user_ids uuid[], p_kind text, p_facts jsonb[], p_by_mail boolean)
returns void
language plpgsql as $$
declare
  v_mails graphile_worker.job_spec[];
begin
  with sent as (
    insert into notifications (user_id, kind, facts)
    select user_id, p_kind, facts from unnest(p_user_ids, p_facts) notice (user_id, facts)
    returning id, user_id
  )
  select array_agg(json_populate_record(
    null::graphile_worker.job_spec,
    json_build_object('identifier', 'mail_notification', 'payload', json_build_object('id', sent.id))
  ))
  into v_mails
  from sent
  -- An import of thousands of records turns mail off for its transaction.
  where p_by_mail and current_setting('aulario.by_mail', true) is distinct from 'off'
    and (select u.mail_notices and not u.disabled from users u where u.id = sent.user_id);

  if v_mails is not null then
    perform graphile_worker.add_jobs(v_mails);
  end if;
end $$;

-- One notice for all, once each however often they are listed.
create function internal.notify(p_user_ids uuid[], p_kind text, p_facts jsonb, p_by_mail boolean default false)
returns void
language plpgsql as $$
begin
  perform internal.notify_each(array_agg(id), p_kind, array_agg(p_facts), p_by_mail)
  from users where id = any (p_user_ids) having count(*) > 0;
end $$;

create function internal.holders_of(p_role text) returns uuid[]
language sql stable as $$
  select array(select id from users where roles @> array[p_role] and not disabled)
$$;
