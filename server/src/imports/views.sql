create view import_details with (security_invoker) as
select i.id, i.user_id, i.kind, i.file_name, i.dry_run, i.created_at, state.status,
  coalesce(c."totalRows", 0) as total_rows, coalesce(c."doneRows", 0) as done_rows,
  coalesce(kept.added, 0) as added, coalesce(kept.changed, 0) as changed,
  coalesce(kept.unchanged, 0) as unchanged,
  case when state.status = i.status then i.findings else '{"faults": [{"code": "import_interrupted"}]}' end
    as findings
from imports i
cross join app.import_status(i) state (status)
cross join jsonb_to_record(i.counts) c ("totalRows" int, "doneRows" int)
left join jsonb_to_record(i.counts) kept (added int, changed int, unchanged int) on state.status = 'done';
