-- Requests only read these tables. Every write goes through a function that logs it.
grant select on equivalences, outside_courses to :requests;
create policy read on equivalences for select using ((select app.has_role('registrar')));
create policy read on outside_courses for select using ((select app.has_role('registrar')));

create policy progress on change_log for select
  using (subject = 'equivalence' and (select app.has_role('registrar')));
