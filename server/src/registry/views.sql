create view program_details with (security_invoker) as
select p.*,
  app.person_name(p.director_id) as director_name,
  (
    select id from study_plans where program_id = p.id and status = 'published'
    order by version desc limit 1
  ) as current_plan_id
from programs p;

create view term_details with (security_invoker) as
select id, name, start, "end", admissions_open, enroll_open, grades_open, eval_open,
  id = (select app.current_term_id()) as current
from terms;

create view student_record_details with (security_invoker) as
select r.id, r.user_id, app.person_name(r.user_id) as full_name, r.student_code, r.status,
  r.program_id, p.name as program_name,
  r.plan_id, plan.version as plan_version,
  r.entry_term_id as term_id, t.name as term_name,
  r.created_at
from student_records r
join programs p on p.id = r.program_id
join study_plans plan on plan.id = r.plan_id
join terms t on t.id = r.entry_term_id;
