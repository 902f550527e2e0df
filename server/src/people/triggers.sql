-- Grants cannot tell a registrar from anyone else editing their own row.
create function internal.guard_registrar_fields() returns trigger
language plpgsql as $$
begin
  if row_security_active('users') and not app.has_role('registrar') then
    perform app.refuse('forbidden');
  end if;
  return new;
end $$;

create trigger registrar_fields before update of roles, disabled on users
  for each row execute function internal.guard_registrar_fields();

-- Certificates print the number, so nobody with studies on record sets their own. Staff may fill in a blank one.
create function internal.guard_document() returns trigger
language plpgsql as $$
begin
  if row_security_active('public.users') and not app.has_role('registrar') and (
    old.doc_number is not null and not old.roles <@ '{applicant}'
    or exists (select from public.student_records where user_id = old.id)
    or exists (select from public.graduates where user_id = old.id)
  ) then
    perform app.refuse('document_on_record');
  end if;
  return new;
end $$;

create trigger document before update of doc_number on users
  for each row when (new.doc_number is distinct from old.doc_number) execute function internal.guard_document();

create function internal.keep_a_registrar() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  -- Without the lock, two registrars could remove each other at once.
  perform pg_advisory_xact_lock(hashtext('aulario.registrars'));
  if not exists (select from users where roles @> '{registrar}' and not disabled) then
    perform app.refuse('last_registrar');
  end if;
  return null;
end $$;

create trigger keep_a_registrar after update of roles, disabled on users
  for each row when ('registrar' = any (old.roles)) execute function internal.keep_a_registrar();

create function internal.announce_access_change() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if new.disabled then
    delete from sessions where user_id = new.id;
  elsif not (new.roles @> old.roles and new.roles <@ old.roles) then
    perform internal.notify(array[new.id], 'roles_changed', jsonb_build_object('roles', new.roles));
  end if;
  return null;
end $$;

create trigger announce_access_change after update of roles, disabled on users
  for each row execute function internal.announce_access_change();

create trigger log_added after insert on users referencing new table as added
  for each statement execute function internal.log_added('user', 'email', 'full_name', 'doc_number', 'roles', 'disabled');
create trigger log after update on users
  for each row execute function internal.log_fields('user', 'email', 'full_name', 'doc_number', 'roles', 'disabled');
