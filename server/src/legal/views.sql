create view legal_case_summaries with (security_invoker) as
select c.id, c.reference, c.kind, c.title, c.parties, c.status,
  c.owner_id, app.person_name(c.owner_id) as owner_name,
  -- Filtered in the aggregate, so that it is never read from the agenda's index of all due dates.
  (select min(d.due) filter (where not d.done) from legal_deadlines d where d.case_id = c.id) as due_date
from legal_cases c;

create view legal_case_details with (security_invoker) as
select c.*, c.status as state, app.open_moves('legal_case', c.id, c.status) as moves,
  (
    select coalesce(jsonb_agg(
      jsonb_build_object('id', d.id, 'caseId', c.id, 'title', d.title, 'due', d.due, 'done', d.done)
      order by d.due, d.id
    ), '[]')
    from legal_deadlines d where d.case_id = c.id
  ) as deadlines,
  c.owner_id not in (select id from app.legal_officers()) as needs_owner,
  c.status = 'open' and c.owner_id = app.caller_id()
    and not exists (select from legal_notes n where n.case_id = c.id) as deletable
from legal_case_summaries c;

create view legal_note_details with (security_invoker) as
select id, case_id, noted_on, body, app.person_name(author_id) as author_name, created_at from legal_notes;

-- With no `owner_id` a case belongs to the whole office, and with no approver nobody stands in for it.
create view internal.legal_case_flow as
select id, status as state, reference as name, moved_at as since from legal_cases;

-- A due date's own title may name a party, so a reminder has only the reference.
create view internal.legal_case_deadline as
select d.id, c.id as record_id, d.due, c.reference as name, d.title, c.title as record_title,
  c.owner_id, 'legal_officer' as owner_role, 'legal_officer' as office
from legal_deadlines d
join legal_cases c on c.id = d.case_id
where not d.done and c.status in ('open', 'in_progress');
