create view enrollment_details with (security_invoker) as
select e.id, e.student_id, e.record_id, e.section_id, e.status, e.created_at, e.dropped_at, e.drop_reason,
  s.course_code, s.course_name, s.group_label, t.name as term_name,
  e.status = 'active' and s.grades_submitted_at is not null as has_result,
  app.needed_by(e.id) as needed_by
from enrollments e
join sections s on s.id = e.section_id
join terms t on t.id = e.term_id;
