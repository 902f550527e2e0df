-- Plain SQL without settings, so that the planner folds it into its caller's cached plan.
create function internal.passed_codes(p_record_id uuid) returns table (code text)
language sql stable as $$
  select course_code from course_results where record_id = p_record_id and passed
$$;
