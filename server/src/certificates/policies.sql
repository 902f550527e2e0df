-- Requests only read. Functions issue and revoke, so nobody writes what is certified.
grant select on certificates to :requests;
create policy read on certificates for select
  using (user_id = (select app.caller_id()) or (select app.has_role('registrar')));

create policy certificates on change_log for select
  using (subject = 'certificate' and (select app.has_role('registrar')));
