-- The sign-in screen shows the institution's name.
grant select, update (name, currency, time_zone, min_credits, max_credits) on institution to :requests;
create policy read on institution for select using (true);
create policy manage on institution for update using ((select app.has_role('registrar')));

grant select, insert (code, name, level, director_id), update (code, name, level, director_id)
  on programs to :requests;
create policy read on programs for select using ((select app.caller_id()) is not null);
create policy manage on programs using ((select app.has_role('registrar')));

grant select,
  insert (name, start, "end", admissions_open, enroll_open, grades_open, eval_open),
  update (name, start, "end", admissions_open, enroll_open, grades_open, eval_open)
  on terms to :requests;
create policy read on terms for select using ((select app.caller_id()) is not null);
create policy manage on terms using ((select app.has_role('registrar')));

grant select, insert (name, capacity), update (name, capacity) on rooms to :requests;
create policy read on rooms for select using ((select app.caller_id()) is not null);
create policy manage on rooms using ((select app.has_role('registrar')));

grant select, update (student_code) on student_records to :requests;
create policy read on student_records for select
  using (user_id = (select app.caller_id()) or program_id in (select app.directed_programs()));
create policy manage on student_records using ((select app.has_role('registrar')));

create policy registry on change_log for select using (
  subject in ('institution', 'program', 'term', 'room', 'student_record')
  and (select app.has_role('registrar'))
);
