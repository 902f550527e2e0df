-- Each course code once, as its highest plan version names it.
create view catalog_course_details with (security_invoker) as
select distinct on (code) * from (
  select c.id, c.code, c.name, c.credits, p.name as program_name, plan.version as plan_version
  from courses c
  join study_plans plan on plan.id = c.plan_id and plan.status = 'published'
  join programs p on p.id = plan.program_id
  union all
  select id, code, name, credits, null, null from outside_courses
) known
order by code, plan_version desc nulls last, id;

create view recognised_result_details with (security_invoker) as
select r.id, r.record_id, r.term_id, t.name as term_name,
  r.course_code, r.course_name, r.credits, r.final_score, r.passed
from course_results r join terms t on t.id = r.term_id
where r.enrollment_id is null;
