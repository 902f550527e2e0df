create function internal.check_call() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_filled int := internal.lock_vacancies(new.id);
begin
  if old.status = 'closed' then
    perform app.refuse('call_closed');
  elsif new.deadline is distinct from old.deadline and new.deadline < app.today() then
    perform app.refuse('call_deadline_in_past');
  elsif new.vacancies < v_filled then
    perform app.refuse('vacancies_below_selected', jsonb_build_object('selected', v_filled));
  end if;
  return null;
end $$;

create trigger check_call after insert or update of title, profile, vacancies, deadline on teaching_calls
  for each row execute function internal.check_call();

create trigger start_flow after insert on teaching_calls
  for each row execute function internal.start_flow('teaching_call');

create trigger log after update on teaching_calls
  for each row execute function internal.log_fields(
    'teaching_call', 'title', 'title', 'profile', 'vacancies', 'deadline'
  );
