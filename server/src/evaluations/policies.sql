grant select on questionnaires to :requests;
create policy read on questionnaires for select using ((select app.caller_id()) is not null);

-- No role is granted `evaluations` or `evaluation_respondents`, not even to count them.
grant select on evaluation_figures to :requests;
create policy read on evaluation_figures for select
  using ((select true from evaluated_sections s where s.id = section_id));
