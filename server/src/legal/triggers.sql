create trigger keep_closed before update on legal_cases
  for each row when (
    old.status = 'closed'
    and (old.kind, old.title, old.parties, old.owner_id) <> (new.kind, new.title, new.parties, new.owner_id)
  )
  execute function internal.refuse_change('case_closed');

create function internal.assign_legal_case() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if new.owner_id = old.owner_id then
    return new;
  elsif new.owner_id <> all (internal.holders_of('legal_officer')) then
    perform app.refuse('not_a_legal_officer');
  end if;
  perform internal.log('legal_case', new.id, new.reference, internal.one_change(
    'caseOwner', app.person_name(old.owner_id), app.person_name(new.owner_id)
  ));
  perform internal.tell_officer(new.owner_id, 'case_assigned', new);
  perform internal.tell_officer(old.owner_id, 'case_handed_over', new);
  return new;
end $$;

create trigger owner before insert or update of owner_id on legal_cases
  for each row execute function internal.assign_legal_case();

create trigger log after update on legal_cases
  for each row execute function internal.log_fields('legal_case', 'reference', 'kind', 'title', 'parties');

create function internal.record_legal_deadline() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_case legal_cases;
begin
  -- The lock that a move takes, so nothing slips into a case that is being closed.
  select * into v_case from legal_cases where id = coalesce(new.case_id, old.case_id) for no key update;
  if v_case.status = 'closed' then
    perform app.refuse('case_closed');
  end if;
  perform internal.limit_deadlines(count(*)) from legal_deadlines where case_id = v_case.id;
  perform internal.log(
    'legal_case', v_case.id, v_case.reference, internal.deadline_changes(to_jsonb(old), to_jsonb(new))
  );
  return null;
end $$;

-- AFTER, so the policy turns an outsider away before a refusal here could tell them of a case.
create trigger record after insert or update or delete on legal_deadlines
  for each row when (row_security_active('legal_deadlines'))
  execute function internal.record_legal_deadline();

create trigger not_ahead before insert on legal_notes
  for each row when (new.noted_on > app.today()) execute function internal.refuse_change('note_in_future');

-- The replies kept for retries hold whole cases.
create function internal.forget_legal_replies() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  delete from write_receipts where user_id = new.id;
  return null;
end $$;

create trigger leave_legal_office after update of roles on users
  for each row when ('legal_officer' = any (old.roles) and 'legal_officer' <> all (new.roles))
  execute function internal.forget_legal_replies();
