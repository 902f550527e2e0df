grant select,
  insert (program_id, title, profile, vacancies, deadline),
  update (title, profile, vacancies, deadline)
  on teaching_calls to :requests;
create policy read on teaching_calls for select
  using ((select app.has_role('teacher') or app.has_role('registrar')));
create policy manage on teaching_calls using (program_id in (select app.directed_programs()));

-- Requests write only through app.apply_to_call and the flow's moves.
grant select on call_applications to :requests;
create policy read on call_applications for select using (
  teacher_id = (select app.caller_id()) and (select app.has_role('teacher'))
  or (select true from overseen_calls c where c.id = call_id)
);
