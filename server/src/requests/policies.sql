-- A request is made by app.start_request.
grant select, update (answers, record_id), delete on requests to :requests;
create policy read on requests for select
  using (requester_id = (select app.caller_id()) or app.reads_request(id));
create policy change on requests for update using (requester_id = (select app.caller_id()));
create policy remove on requests for delete using (requester_id = (select app.caller_id()));

grant select, insert (request_id, key, name, mime_type, content), delete on request_attachments to :requests;
create policy read on request_attachments for select
  using ((select true from requests r where r.id = request_id));
create policy own on request_attachments
  using ((select requester_id from requests r where r.id = request_id) = (select app.caller_id()));

create policy requests on change_log for select
  using (subject = 'request' and app.decided_request(subject_id));
