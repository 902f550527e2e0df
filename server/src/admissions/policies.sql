grant select on applications, application_photos to :requests;
create policy read on applications for select using (
  user_id = (select app.caller_id())
  or program_id in (select app.directed_programs())
  or (select app.has_role('registrar'))
);
create policy read on application_photos for select
  using ((select true from applications where id = application_id));

grant select, insert, update, delete on application_drafts to :requests;
create policy own on application_drafts using (user_id = (select app.caller_id()));

-- A director still follows an application once it has gone on to the registrar.
create policy admissions on change_log for select
  using (subject = 'application' and (select true from applications a where a.id = subject_id));
