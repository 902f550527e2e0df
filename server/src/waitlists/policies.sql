-- Requests write only through app.join_waitlist and app.leave_waitlist.
grant select (section_id, ticket, student_id, record_id) on waitlist_entries to :requests;
create policy read on waitlist_entries for select using (
  student_id = (select app.caller_id())
  or (select app.has_role('registrar'))
  or (select app.has_role('director')) and app.directs_class(section_id)
);
