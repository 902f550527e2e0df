grant select on study_plans to :requests;
create policy read on study_plans for select
  using (status = 'published' and (select app.caller_id()) is not null);
