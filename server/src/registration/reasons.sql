-- What turns go by. A student without an average has zero, and so the last turn.
create function internal.merit(p_record_id uuid, p_basis turn_basis) returns numeric
language plpgsql stable as $$
begin
  if p_basis = 'credits' then
    return internal.earned_credits(p_record_id);
  end if;
  return coalesce(internal.cumulative_average(p_record_id), 0);
end $$;

-- When a student's turn begins. Null once it has; after the last turn, no result is read to know that.
create function internal.coming_turn(p_record_id uuid, p_term terms) returns jsonb
language plpgsql stable as $$
declare
  v_admitted_from numeric;
  v_merit numeric;
begin
  select minimum into v_admitted_from from enrollment_turns
  where term_id = p_term.id
    and date + start_min * interval '1 minute' <= (select now() at time zone time_zone from institution)
  order by minimum;
  v_merit := case when v_admitted_from = 0 then 0 else internal.merit(p_record_id, p_term.turn_basis) end;
  if v_merit >= v_admitted_from then
    return null;
  end if;
  return (
    select jsonb_build_object('date', date, 'startMin', start_min) from enrollment_turns
    where term_id = p_term.id and minimum <= v_merit order by minimum desc limit 1
  );
end $$;

create function internal.hold_reasons(p_record_id uuid) returns text
language plpgsql stable as $$
begin
  return array_to_string(array(
    select json_build_object('code', 'on_hold', 'reason', reason)
    from holds where record_id = p_record_id order by created_at
  ), ',');
end $$;

-- The section's own course stands in for a student since moved to a plan without it.
create function internal.term_credits(p_record student_records, p_term_id uuid) returns int
language plpgsql stable as $$
begin
  return (
    select coalesce(sum(coalesce(
      (select credits from courses where plan_id = p_record.plan_id and code = e.course_code),
      (select credits from courses where id = (select course_id from sections where id = e.section_id))
    )), 0)
    from enrollments e
    where student_id = p_record.user_id and term_id = p_term_id and status = 'active'
      and record_id = p_record.id
  );
end $$;
