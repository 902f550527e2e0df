-- Numeric arithmetic is exact, and its round() takes a half upwards.
create function internal.average(p_points numeric, p_credits numeric) returns numeric
language sql immutable
return round(p_points / nullif(p_credits, 0), 2);

-- A course that was passed twice counts once.
create function internal.earned_credits(p_record_id uuid) returns int
language plpgsql stable as $$
begin
  return (
    select coalesce(sum(credits), 0) from (
      select max(credits) as credits from course_results
      where record_id = p_record_id and passed group by course_code
    ) passed
  );
end $$;

create function internal.transcript(p_record student_records) returns json
language plpgsql stable as $$
begin
  return (
    select json_build_object(
      'record', (
        select json_build_object(
          'id', p_record.id,
          'fullName', (select full_name from users where id = p_record.user_id),
          'studentCode', p_record.student_code,
          'programName', (select name from programs where id = p_record.program_id),
          'totalCredits', total_credits
        )
        from study_plans where id = p_record.plan_id
      ),
      'asOf', app.today(),
      'cumulativeAverage', internal.average(sum(points), sum(scored_credits)),
      'earnedCredits', internal.earned_credits(p_record.id),
      'terms', coalesce(json_agg(json_build_object(
        'id', id, 'name', name, 'average', internal.average(points, scored_credits), 'results', results
      )), '[]')
    )
    from (
      select t.id, t.name, taken.*
      from (
        select term_id,
          sum(final_score * credits) as points,
          sum(credits) filter (where final_score is not null) as scored_credits,
          json_agg(json_build_object(
            'courseCode', course_code, 'courseName', course_name, 'credits', credits,
            'finalScore', final_score, 'passed', passed, 'external', enrollment_id is null
          )) as results
        from (select * from course_results where record_id = p_record.id order by term_id, course_code) r
        group by term_id
      ) taken
      join terms t on t.id = taken.term_id
      order by t.start, t.id
    ) by_term
  );
end $$;

create function app.my_transcript(p_record_id uuid) returns json
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  v_user_id uuid := (select id from internal.caller() where roles && '{student,graduate}');
begin
  if v_user_id is null then
    perform app.refuse('forbidden');
  end if;
  return internal.transcript(internal.own_record(v_user_id, p_record_id));
end $$;

-- Null for a record that the caller does not oversee, as for one that does not exist.
create function app.record_transcript(p_record_id uuid) returns json
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return (
    select internal.transcript(r) from student_records r
    where id = p_record_id and (app.has_role('registrar') or program_id in (select app.directed_programs()))
  );
end $$;
