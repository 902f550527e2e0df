grant select, update (status), delete on study_plans to :requests;
create policy read on study_plans for select using (
  status = 'published' and (select app.caller_id()) is not null or (select app.has_role('registrar'))
);
create policy manage on study_plans using (program_id in (select app.directed_programs()));

grant select, delete,
  insert (plan_id, code, name, credits, semester, elective_group_id, min_credits),
  update (code, name, credits, semester, elective_group_id, min_credits)
  on courses to :requests;
create policy read on courses for select using (plan_id in (select id from study_plans));
create policy manage on courses using (plan_id in (select app.directed_plans()));

grant select, delete, insert (plan_id, name, required_credits), update (name, required_credits)
  on elective_groups to :requests;
create policy read on elective_groups for select using (plan_id in (select id from study_plans));
create policy manage on elective_groups using (plan_id in (select app.directed_plans()));

grant select, delete, insert (course_id, required_course_id, kind) on requisites to :requests;
create policy read on requisites for select using ((select true from courses where id = course_id));
create policy manage on requisites
  using ((select plan_id from courses where id = course_id) in (select app.directed_plans()));

create policy plans on change_log for select using (
  subject = 'plan' and ((select app.has_role('registrar')) or subject_id in (select app.directed_plans()))
);
