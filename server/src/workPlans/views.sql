create view home_program_details with (security_invoker) as
select u.id, p.id as program_id, p.name as program_name
from users u
left join home_programs h on h.teacher_id = u.id
left join programs p on p.id = h.program_id;

create view work_plan_details with (security_invoker) as
select w.id, w.teacher_id, app.person_name(w.teacher_id) as teacher_name, w.term_id, t.name as term_name,
  p.name as program_name, w.teaching_h, w.research_h, w.extension_h, w.admin_h, w.status, w.comment,
  app.workload(w.teacher_id, w.term_id) as workload,
  w.status as state, app.open_moves('work_plan', w.id, w.status) as moves
from work_plans w
join terms t on t.id = w.term_id
left join home_programs h on h.teacher_id = w.teacher_id
left join programs p on p.id = h.program_id;

create view due_work_plan_details with (security_invoker) as
select t.id as term_id, t.name as term_name, coalesce(w.status, 'not_filed') as status, w.comment
from terms t
left join work_plans w on w.term_id = t.id and w.teacher_id = (select app.caller_id())
where w.status = 'returned'
  or coalesce(w.status, 'draft') = 'draft'
    and t.id = (select app.current_term_id()) and t."end" >= (select app.today());

create view internal.work_plan_flow as
select w.id, w.status as state, u.full_name as name, t.name as detail, t.name as own_name,
  w.moved_at as since, w.teacher_id as owner_id,
  case when w.status <> 'draft' then 'director' end as approver_role, p.director_id as approver_id
from work_plans w
left join users u on u.id = w.teacher_id
left join terms t on t.id = w.term_id
left join home_programs h on h.teacher_id = w.teacher_id
left join programs p on p.id = h.program_id;
