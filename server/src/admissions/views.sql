create view application_details with (security_invoker) as
select a.id, a.reference, a.user_id, a.full_name, a.email, a.doc_number,
  a.program_id, p.name as program_name, a.term_id, t.name as term_name,
  a.prior_school, format('/applications/%s/photo', a.id) as doc_photo_path,
  a.status, a.note, a.withdrawn_at, a.student_record_id, a.created_at,
  a.state, app.open_moves('application', a.id, a.state) as moves
from applications a
join programs p on p.id = a.program_id
join terms t on t.id = a.term_id;

create view internal.application_standing as
select id, state, full_name as name, search_text, moved_at as since, user_id as owner_id, program_id,
  (select p.name || ' · ' || t.name from programs p, terms t where p.id = program_id and t.id = term_id)
    as detail
from applications;

-- The director admits, and then the registrar matriculates. As two selects, a director's queue
-- can start from their programs instead of from every application.
create view internal.application_flow as
select a.id, state, a.name, detail, detail as own_name, search_text, since, owner_id,
  'director' as approver_role, p.director_id as approver_id
from internal.application_standing a join programs p on p.id = a.program_id
where state in ('submitted', 'under_review', 'rejected', 'withdrawn')
union all
select id, state, name, detail, detail, search_text, since, owner_id, 'registrar', null::uuid
from internal.application_standing
where state in ('admitted', 'matriculated');
