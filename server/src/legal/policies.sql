grant select, update (kind, title, parties, owner_id) on legal_cases to :requests;
create policy office on legal_cases using ((select app.has_role('legal_officer')));

grant select, insert (case_id, title, due), update (title, due, done), delete on legal_deadlines to :requests;
create policy office on legal_deadlines using ((select app.has_role('legal_officer')));

grant select, insert (case_id, author_id, noted_on, body) on legal_notes to :requests;
create policy office on legal_notes using ((select app.has_role('legal_officer')))
  with check ((select app.has_role('legal_officer')) and author_id = (select app.caller_id()));

-- The flows' policy gives only the history of a case that still exists.
create policy legal_office on change_log for select
  using (subject = 'legal_case' and (select app.has_role('legal_officer')));

-- Restrictive, so that no other area's policy can let anyone else in.
create policy legal on change_log as restrictive
  using (subject <> 'legal_case' or (select app.has_role('legal_officer')));
create policy legal on notifications as restrictive
  using (not facts @> '{"subject": "legal_case"}' or (select app.has_role('legal_officer')));
