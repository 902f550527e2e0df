-- Grants cannot tell a registrar from anyone else editing their own row.
create function internal.guard_registrar_fields() returns trigger
language plpgsql as $$
begin
  if row_security_active('users') and not app.has_role('registrar') then
    perform app.refuse('forbidden');
  end if;
  return new;
end $$;

create trigger registrar_fields before update of roles, disabled, doc_number on users
  for each row execute function internal.guard_registrar_fields();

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

create trigger log after insert or update on users
  for each row execute function internal.log_fields('user', 'email', 'full_name', 'doc_number', 'roles', 'disabled');
