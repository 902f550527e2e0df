create trigger as_issued before update of code, user_id, kind, language, facts or delete on certificates
  for each statement execute function internal.refuse_change('forbidden');

create trigger revoked_for_good before update on certificates
  for each row when (old.revoked_at is not null)
  execute function internal.refuse_change('certificate_revoked');

-- People edit their own name, so without this a graduate could have their degree certified in anyone's.
-- The registrar accepts a new name by saving it.
create function internal.keep_registered_name() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if app.has_role('registrar') and new.id <> app.caller_id() then
    delete from registered_names where user_id = new.id;
  elsif old.full_name not in ('', new.full_name) and exists (
    select from student_records where user_id = new.id union all select from graduates where user_id = new.id
  ) then
    insert into registered_names values (new.id, old.full_name) on conflict do nothing;
  end if;
  return null;
end $$;

create trigger keep_registered_name after update of full_name on users
  for each row execute function internal.keep_registered_name();
