create view registration_details with (security_invoker) as
select t.id, t.name as term_name, t.credit_limit, coalesce(t.turn_basis, 'credits') as turn_basis,
  to_json(array(
    select json_build_object('minimum', minimum, 'date', date, 'startMin', start_min)
    from enrollment_turns where term_id = t.id order by minimum desc
  )) as turns
from terms t;

create view hold_details with (security_invoker) as
select h.*, r.user_id as student_id, u.full_name, r.student_code, p.name as program_name
from holds h
join student_records r on r.id = h.record_id
join users u on u.id = r.user_id
join programs p on p.id = r.program_id;
