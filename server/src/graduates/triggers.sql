create function internal.check_conferral_date() returns trigger
language plpgsql as $$
begin
  if new.conferred_on = old.conferred_on then
    return new;
  elsif row_security_active('graduates') and (new.user_id = app.caller_id()) is not false then
    perform app.refuse('own_degree');
  elsif new.conferred_on > app.today() then
    perform app.refuse('conferred_in_future');
  elsif exists (
    select from public.course_results r join public.terms t on t.id = r.term_id
    where r.record_id = new.record_id and t.start > new.conferred_on
  ) then
    perform app.refuse('conferred_before_last_term');
  end if;
  return new;
end $$;

create trigger conferral_date before insert or update of conferred_on on graduates
  for each row execute function internal.check_conferral_date();

create trigger log after update of conferred_on on graduates
  for each row execute function internal.log_fields('graduate', 'full_name', 'conferred_on');

create function internal.rename_graduate() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update graduates set full_name = internal.registered_name(new.id) where user_id = new.id;
  return null;
end $$;

-- Triggers fire by name, so this one follows keep_registered_name.
create trigger rename_graduate after update of full_name on users
  for each row execute function internal.rename_graduate();

create function internal.date_graduate_profile() returns trigger
language plpgsql as $$
begin
  new.updated_at := now();
  return new;
end $$;

create trigger dated before update on graduate_profiles
  for each row execute function internal.date_graduate_profile();

-- This locks degrees after their profile, so whatever changes both must change the profile first.
create function internal.copy_occupation() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update graduates set occupation = new.occupation where user_id = new.id;
  return null;
end $$;

create trigger occupation after update of occupation on graduate_profiles
  for each row when (new.occupation is distinct from old.occupation) execute function internal.copy_occupation();
