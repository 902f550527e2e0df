grant select (id, user_id, device_name, signed_in_at, last_seen_at), delete on sessions to :requests;
create policy own on sessions using (user_id = (select app.caller_id()));
