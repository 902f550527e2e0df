grant select, insert (user_id, retry_key, request_hash), update (response), delete
  on write_receipts to :requests;
create policy own on write_receipts using (user_id = (select app.caller_id()));
