create view grade_book_details with (security_invoker) as
select s.id, s.course_code, s.course_name, s.group_label, s.term_id, t.name as term_name,
  app.person_name(s.teacher_id) as teacher_name,
  s.id in (select app.taught_sections()) as teaches,
  app.grading_state(s.grades_submitted_at, (reopening).until, t.grades_open) as state,
  (reopening).until as reopened_until, (reopening).reason as reopen_reason,
  s.enrolled,
  app.count_assessments(s.id) as assessment_count,
  app.count_scores(s.id) as score_count
from sections s
join terms t on t.id = s.term_id
-- Not a join, in which stale statistics can make its policy run for every pair.
cross join lateral (
  select case when s.id in (select section_id from grade_reopenings) then
    (select g from grade_reopenings g where section_id = s.id)
  end as reopening
  offset 0
) r
where s.status <> 'draft' and s.cancelled_at is null and (
  (select app.has_role('registrar'))
  or s.program_id in (select app.directed_programs())
  or s.id in (select app.taught_sections())
);
