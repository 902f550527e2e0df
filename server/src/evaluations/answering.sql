-- Holds the section's list until commit, so its evaluations are stored one at a time.
create function internal.add_respondent(p_section_id uuid, p_student_id uuid) returns void
language plpgsql as $$
begin
  insert into evaluation_respondents as r values (p_section_id, array[p_student_id])
  on conflict (section_id) do update
  set student_ids = array(select unnest(r.student_ids || p_student_id) order by 1)
  where p_student_id <> all (r.student_ids);
  if not found then
    perform app.refuse('already_evaluated');
  end if;
end $$;

-- Writes all of the section's evaluations anew, in the order of their random ids. Otherwise a row's place
-- and transaction id would tell when it was sent, and which other sections its author answered next.
create function internal.store_evaluation(p_section_id uuid, p_respondent_hash text, p_answers int[])
returns void
language sql as $$
  with earlier as (delete from evaluations where section_id = p_section_id returning *)
  insert into evaluations
  select * from earlier
  union all
  select gen_random_uuid(), p_section_id, p_respondent_hash, p_answers, app.today()
  order by id
$$;

-- It logs nothing and notifies nobody. The server's key vouches for the hash and the default questions.
create function app.evaluate_section(
  p_server_key bytea, p_section_id uuid, p_respondent_hash text, p_answers int[], p_version int,
  p_default_questions jsonb
) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_student_id uuid := internal.require_role('student');
  v_term terms;
  v_asked questionnaires;
  v_count int;
begin
  perform internal.require_server(p_server_key);
  select t.* into v_term from enrollments e join terms t on t.id = e.term_id
  where e.student_id = v_student_id and e.section_id = p_section_id and e.status = 'active';
  if not found or p_section_id in (select app.taught_sections()) then
    perform app.refuse('not_yours_to_evaluate');
  end if;

  -- Before the window, so that a repeat sent after it closes still learns that the first arrived.
  perform internal.add_respondent(p_section_id, v_student_id);
  if not v_term.eval_open then
    perform app.refuse('evaluation_closed');
  end if;

  v_asked := internal.freeze_questions(v_term.id, p_default_questions);
  v_count := jsonb_array_length(v_asked.questions);
  if p_version <> v_asked.version then
    perform app.refuse('questions_changed');
  -- Not a constraint, whose error would put the answers in PostgreSQL's log.
  elsif cardinality(p_answers) <> v_count or not p_answers <@ '{1,2,3,4,5}' then
    perform app.refuse('answers_incomplete', jsonb_build_object('questions', v_count));
  end if;
  perform internal.store_evaluation(p_section_id, p_respondent_hash, p_answers);
end $$;

create function app.has_evaluated(p_section_id uuid) returns boolean
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return exists (
    select from evaluation_respondents
    where section_id = p_section_id and (select app.caller_id()) = any (student_ids)
  );
end $$;
