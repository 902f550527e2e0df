-- Requests write turns and the credit limit only through app.set_registration.
grant select on enrollment_turns to :requests;
create policy read on enrollment_turns for select using ((select app.has_role('registrar')));

-- A hold's reason may be a debt or a sanction, so not even the program's director reads it.
grant select, insert (record_id, reason), delete on holds to :requests;
create policy read on holds for select
  using (record_id in (select id from student_records where user_id = (select app.caller_id())));
create policy manage on holds using ((select app.has_role('registrar')));
