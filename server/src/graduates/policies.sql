grant select (id, user_id, program_id, record_id, conferred_on, full_name), update (conferred_on)
  on graduates to :requests;
create policy read on graduates for select
  using ((select app.reads_graduates()) or user_id = (select app.caller_id()));
create policy correct on graduates for update using ((select app.has_role('registrar')));

grant select, update (contact_email, phone, city, occupation, employer, job_title)
  on graduate_profiles to :requests;
create policy keep on graduate_profiles
  using (id = (select app.caller_id()) or (select app.has_role('registrar')));
create policy follow on graduate_profiles for select using (
  (select app.has_role('director')) and (
    select bool_or(program_id in (select app.directed_programs()))
    from graduates where user_id = graduate_profiles.id
  )
);

create policy graduates on change_log for select
  using (subject = 'graduate' and (select app.has_role('registrar')));
