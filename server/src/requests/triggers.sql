create trigger keep_answers before update of answers, record_id on requests
  for each row when (
    old.status not in ('draft', 'returned')
    and (old.answers, old.record_id) is distinct from (new.answers, new.record_id)
  )
  execute function internal.refuse_change('request_locked');
create trigger keep before delete on requests
  for each row when (old.status <> 'draft') execute function internal.refuse_change('request_not_draft');

-- It holds the request's row, so no file changes as the request is submitted. A deleted draft has none.
create function internal.check_attachment() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_request requests;
begin
  select * into v_request from requests
  where id = coalesce(new.request_id, old.request_id) for no key update;
  if v_request.status not in ('draft', 'returned') then
    perform app.refuse('request_locked');
  elsif tg_op = 'INSERT'
    and new.key not in (select key from internal.fields_of(v_request) where type = 'attachment')
  then
    perform app.refuse('unknown_answer', '{"field": "key"}');
  end if;
  return null;
end $$;

create trigger fit after insert or delete on request_attachments
  for each row execute function internal.check_attachment();

-- A draft is not under way, and must not slip past a step added since it was begun. It moves to the
-- new version, with the answers and files that still fit.
create function internal.renew_drafts() returns trigger
language plpgsql as $$
declare
  v_old requests;
  v_new requests;
begin
  for v_old in select * from requests where process_id = new.id and status = 'draft' for no key update loop
    v_new := v_old;
    v_new.version := new.published_version;
    update requests
    set version = v_new.version, answers = (
      select coalesce(jsonb_object_agg(key, value), '{}')
      from jsonb_each(v_old.answers)
      join internal.fields_of(v_old) asked using (key)
      join internal.fields_of(v_new) kept using (key, type)
      where type <> 'choice' or kept.options @> value
    )
    where id = v_old.id;
    delete from request_attachments
    where request_id = v_old.id
      and key not in (select key from internal.fields_of(v_new) where type = 'attachment');
  end loop;
  return null;
end $$;

create trigger renew_drafts after update of published_version on processes
  for each row when (old.published_version < new.published_version) execute function internal.renew_drafts();

create function internal.hand_over_section() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform internal.announce_handover(array_agg(id))
  from requests where section_id = new.id and approver_role = 'teacher';
  return null;
end $$;

create trigger hand_over after update of teacher_id on sections
  for each row when (new.teacher_id is distinct from old.teacher_id and old.status <> 'draft')
  execute function internal.hand_over_section();
