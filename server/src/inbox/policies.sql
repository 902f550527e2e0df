grant select, update (read) on notifications to :requests;
create policy own on notifications using (user_id = (select app.caller_id()));
