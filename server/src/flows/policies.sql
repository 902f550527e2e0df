-- An area whose records have further readers adds a policy for them.
create policy flows on change_log for select using (app.reads_flow_log(subject, subject_id));
