-- The calls whose applications the caller reads.
create view overseen_calls with (security_invoker) as
select id from teaching_calls
where program_id in (select app.directed_programs()) or (select app.has_role('registrar'));

create view teaching_call_summaries with (security_invoker) as
select c.id, c.program_id, p.name as program_name, c.title, c.profile, c.vacancies, c.deadline, c.status,
  c.status = 'open' and c.deadline >= (select app.today()) as accepting,
  c.status = 'open' and c.program_id in (select app.directed_programs()) as editable,
  case when (select true from overseen_calls o where o.id = c.id) then (
    select json_build_object(
      'received', count(*),
      'waiting', count(*) filter (where state in ('applied', 'shortlisted')),
      'selected', count(*) filter (where state = 'selected')
    )
    from call_applications where call_id = c.id
  ) end as tally,
  (
    select json_build_object('id', id, 'state', state) from call_applications
    where call_id = c.id and teacher_id = (select app.caller_id())
  ) as my_application
from teaching_calls c
join programs p on p.id = c.program_id;

create view call_application_summaries with (security_invoker) as
select a.id, a.call_id, c.title as call_title, p.name as program_name,
  a.teacher_id, app.person_name(a.teacher_id) as teacher_name,
  a.note, a.status, a.withdrawn_at, a.created_at, a.state
from call_applications a
join teaching_calls c on c.id = a.call_id
join programs p on p.id = c.program_id;

-- Lists leave out the moves, which cost more than the rest of a row.
create view teaching_call_details with (security_invoker) as
select *, status as state, app.open_moves('teaching_call', id, status) as moves from teaching_call_summaries;

create view call_application_details with (security_invoker) as
select *, app.open_moves('call_application', id, state) as moves from call_application_summaries;

-- A call has no owner, so that the registrar can close one whose director has gone.
create view internal.teaching_call_flow as
select c.id, c.status as state, c.title as name, p.name as detail, c.moved_at as since,
  'director' as approver_role, p.director_id as approver_id
from teaching_calls c
join programs p on p.id = c.program_id;

create view internal.call_application_flow as
select a.id, a.state, u.full_name as name, c.title as detail, c.title as own_name,
  u.search_text || ' ' || c.search_text collate "default" as search_text,
  a.moved_at as since, a.teacher_id as owner_id, 'director' as approver_role, p.director_id as approver_id
from call_applications a
join teaching_calls c on c.id = a.call_id
join programs p on p.id = c.program_id
left join users u on u.id = a.teacher_id;
