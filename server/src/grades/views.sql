create view grade_book_details with (security_invoker) as
select s.id, s.course_code, s.course_name, s.group_label, s.term_id, t.name as term_name,
  app.person_name(s.teacher_id) as teacher_name,
  s.id in (select app.taught_sections()) as teaches,
  app.grading_state(s.grades_submitted_at, r.until, t.grades_open) as state,
  r.until as reopened_until, r.reason as reopen_reason,
  s.enrolled,
  (select count(*) from assessments where section_id = s.id) as assessment_count,
  app.count_scores(s.id) as score_count
from sections s
join terms t on t.id = s.term_id
-- Looked up by section: in a plain join, stale statistics can make its policy run for every pair.
left join lateral (select * from grade_reopenings where section_id = s.id offset 0) r on true
where s.status <> 'draft' and s.cancelled_at is null and (
  (select app.has_role('registrar'))
  or s.program_id in (select app.directed_programs())
  or s.id in (select app.taught_sections())
);
