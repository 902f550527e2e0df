-- The registrar writes them through app.create_process and the functions beside it.
grant select on processes, process_versions to :requests;

create policy read on processes for select using (
  published_version is not null and (select app.caller_id()) is not null
  or (select app.has_role('registrar'))
);
create policy read on process_versions for select using (
  version <= (select published_version from processes p where p.id = process_id)
  or (select app.has_role('registrar'))
);
