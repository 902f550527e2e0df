grant select on sections, slots, section_co_teachers to :requests;

create policy read on sections for select using (
  status <> 'draft' and (select app.caller_id()) is not null
  or program_id in (select app.directed_programs())
  or (select app.has_role('registrar'))
);

-- Scalar subqueries, because the planner may answer an EXISTS by reading every section.
create policy read on slots for select using ((select true from sections s where s.id = section_id));
create policy read on section_co_teachers for select
  using ((select true from sections s where s.id = section_id));

create policy offer on change_log for select using (
  subject = 'section' and (
    (select app.has_role('registrar'))
    or subject_id in (select app.taught_sections())
    or (select program_id from sections s where s.id = subject_id) in (select app.directed_programs())
  )
);
