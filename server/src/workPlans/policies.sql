-- The registrar writes it through app.set_home_program.
grant select on home_programs to :requests;
create policy read on home_programs for select using (
  teacher_id = (select app.caller_id())
  or program_id in (select app.directed_programs())
  or (select app.has_role('registrar'))
);

grant select, delete,
  insert (teacher_id, term_id, teaching_h, research_h, extension_h, admin_h),
  update (teaching_h, research_h, extension_h, admin_h)
  on work_plans to :requests;
create policy own on work_plans
  using (teacher_id = (select app.caller_id()) and (select app.has_role('teacher')));
create policy review on work_plans for select using (
  status <> 'draft' and (teacher_id in (select app.directed_teachers()) or (select app.has_role('registrar')))
);
