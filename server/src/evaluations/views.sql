-- The sections whose figures the caller reads: as their teacher, their program's director, or the
-- director of their teacher's home program.
create view evaluated_sections with (security_invoker) as
select id, term_id, course_code, course_name, group_label, teacher_id from sections
where status <> 'draft' and cancelled_at is null and (
  id in (select app.taught_sections())
  or program_id in (select app.directed_programs())
  or teacher_id in (select app.directed_teachers())
);

create view section_evaluation_details with (security_invoker) as
select s.id, s.term_id, t.name as term_name, s.course_code, s.course_name, s.group_label,
  app.person_name(s.teacher_id) as teacher_name, to_json(f.averages) as averages, f.overall, f.responses
from evaluated_sections s
join terms t on t.id = s.term_id
left join evaluation_figures f on f.section_id = s.id;

create view section_to_evaluate_details with (security_invoker) as
select s.id, t.id as term_id, t.name as term_name, s.course_code, s.course_name, s.group_label,
  app.person_name(s.teacher_id) as teacher_name, app.has_evaluated(s.id) as answered
from enrollments e
join terms t on t.id = e.term_id
join sections s on s.id = e.section_id
where e.student_id = (select app.caller_id()) and e.status = 'active' and t.eval_open
  and s.id not in (select app.taught_sections());
