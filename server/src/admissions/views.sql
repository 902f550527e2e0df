create view application_details with (security_invoker) as
select a.id, a.reference, a.user_id, a.full_name, a.email, a.doc_number,
  a.program_id, p.name as program_name, a.term_id, t.name as term_name,
  a.prior_school, format('/applications/%s/photo', a.id) as doc_photo_path,
  a.status, a.note, a.withdrawn_at, a.student_record_id, a.created_at,
  a.state, app.open_moves('application', a.id, a.state) as moves
from applications a
join programs p on p.id = a.program_id
join terms t on t.id = a.term_id;

-- The director admits, and then the registrar matriculates.
create view internal.application_flow as
select a.id, a.state, a.full_name as name, p.name || ' · ' || t.name as detail, a.search_text,
  a.moved_at as since, a.user_id as owner_id,
  case when a.status = 'admitted' then 'registrar' else 'director' end as approver_role,
  case when a.status <> 'admitted' then p.director_id end as approver_id
from applications a
join programs p on p.id = a.program_id
left join terms t on t.id = a.term_id;
