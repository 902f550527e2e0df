create view registration_details with (security_invoker) as
select t.id, t.name as term_name, t.credit_limit, coalesce(t.turn_basis, 'credits') as turn_basis,
  to_json(array(
    select json_build_object('minimum', minimum, 'date', date, 'startMin', start_min)
    from enrollment_turns where term_id = t.id order by minimum desc
  )) as turns
from terms t;

create view hold_details with (security_invoker) as
select h.*, r.user_id as student_id, u.full_name, r.student_code,
  (select name from programs where id = r.program_id) as program_name
from holds h
-- OFFSET keeps these lookups. As joins, they could read every record and person.
cross join lateral (select * from student_records where id = h.record_id offset 0) r
cross join lateral (select full_name from users where id = r.user_id offset 0) u;
