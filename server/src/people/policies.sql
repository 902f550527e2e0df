grant select,
  insert (email, full_name, doc_number, roles),
  update (full_name, language, mail_notices, doc_number, roles, disabled)
  on users to :requests;

create policy read on users for select
  using (id = (select app.caller_id()) or (select app.has_role('registrar')));
create policy edit on users for update
  using (id = (select app.caller_id()) or (select app.has_role('registrar')));
create policy add on users for insert with check ((select app.has_role('registrar')));

create policy people on change_log for select
  using (subject = 'user' and (select app.has_role('registrar')));
