create view plan_details with (security_invoker) as
select plan.*, p.name as program_name,
  (select count(*) from courses where plan_id = plan.id) as course_count,
  plan.status = 'published' and not exists (
    select from study_plans
    where program_id = plan.program_id and status = 'published' and version > plan.version
  ) as current,
  plan.program_id in (select app.directed_programs()) as mine
from study_plans plan
join programs p on p.id = plan.program_id;

create view course_details with (security_invoker) as
select c.*,
  (
    select coalesce(jsonb_agg(
      jsonb_build_object('requiredCourseId', r.required_course_id, 'kind', r.kind)
      order by r.kind, r.required_course_id
    ), '[]')
    from requisites r where r.course_id = c.id
  ) as requisites
from courses c;
