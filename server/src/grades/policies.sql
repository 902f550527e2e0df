-- Requests only read these tables. Every write goes through a function that checks the grading window.
grant select on assessments, grades, grade_reopenings, course_results to :requests;

create policy read on assessments for select using (
  section_id in (select seat.section_id from app.graded_seats() seat) or app.reads_grade_book(section_id)
);

create policy read on grades for select using (
  enrollment_id in (select seat.enrollment_id from app.graded_seats() seat)
    and app.shows_to_student(state, (select released from assessments where id = assessment_id))
  or (select app.reads_grade_book(section_id) from assessments where id = assessment_id)
);

create policy read on grade_reopenings for select
  using ((select app.has_role('registrar')) or app.reads_grade_book(section_id));

create policy read on course_results for select using (
  record_id in (select id from student_records where user_id = (select app.caller_id()))
  or (select app.has_role('registrar'))
  or (select app.has_role('teacher') or app.has_role('director'))
    and app.oversees_result(record_id, enrollment_id)
);
