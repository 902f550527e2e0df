-- Each look at results starts here. Two averages one response apart would reveal that response, so
-- figures are first made from 3 responses, and replaced only once 3 more exist.
-- It takes the server's key because SQL alone could look, roll back, and look again one response later.
create function app.fix_figures(p_server_key bytea, p_section_ids uuid[]) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  c_step constant int := 3;
begin
  perform internal.require_server(p_server_key);

  insert into evaluation_figures as shown
  select r.section_id, cardinality(r.student_ids), fresh.averages, fresh.overall
  from evaluation_respondents r
  left join evaluation_figures f using (section_id)
  cross join lateral (
    select array_agg(mean order by question) as averages, sum(points) / sum(given) as overall
    from (
      select question, avg(answer) as mean, sum(answer) as points, count(*) as given
      from evaluations e, unnest(e.answers) with ordinality a (answer, question)
      where e.section_id = r.section_id and cardinality(r.student_ids) >= coalesce(f.responses, 0) + c_step
      group by question
    ) per_question
  ) fresh
  where r.section_id in (select id from evaluated_sections where id = any (p_section_ids))
    and fresh.averages is not null
  order by r.section_id
  -- Asked again under the row's lock, since another look may have just fixed it.
  on conflict (section_id) do update
  set responses = excluded.responses, averages = excluded.averages, overall = excluded.overall
  where excluded.responses >= shown.responses + c_step;
end $$;
