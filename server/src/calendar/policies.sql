grant select, insert, update (seed, token_hash), delete on calendar_feeds to :requests;
create policy own on calendar_feeds using (user_id = (select app.caller_id()));
