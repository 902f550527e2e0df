grant select, insert (type, title, objective, leader_id, member_ids, budget, start, "end"), delete
  on projects to :requests;

create policy read on projects for select using (
  ever_submitted and (select app.has_role('research_officer'))
  or (select app.caller_id()) = any (member_ids || leader_id)
  or (select app.has_role('registrar')) and app.reads_flow_log('project', id)
);
create policy add on projects for insert
  with check (leader_id = (select app.caller_id()) and (select app.has_role('teacher')));
create policy remove on projects for delete
  using (leader_id = (select app.caller_id()) and (select app.has_role('teacher')));

-- Who may write, and when, is left to the trigger, which holds the project's lock.
grant select, insert (project_id, title, due), update (title, due, done), delete on deliverables to :requests;
create policy of_project on deliverables using ((select true from projects p where p.id = project_id));
