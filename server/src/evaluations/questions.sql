create function app.set_questions(p_term_id uuid, p_questions jsonb) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_term_name text := (select name from terms where id = p_term_id);
  v_old jsonb;
begin
  perform internal.require_role('registrar');
  if v_term_name is null then
    perform app.refuse('not_found');
  end if;
  select questions into v_old from questionnaires where term_id = p_term_id for update;

  insert into questionnaires as q values (p_term_id, p_questions, 1, false)
  on conflict (term_id) do update set questions = p_questions, version = q.version + 1 where not q.frozen;
  if not found then
    perform app.refuse('questionnaire_frozen');
  end if;

  perform internal.log('term', p_term_id, v_term_name, jsonb_agg(jsonb_build_object(
    'field', 'question', 'about', number::text,
    'old', (was ->> 'es') || ' / ' || (was ->> 'en'),
    'new', (becomes ->> 'es') || ' / ' || (becomes ->> 'en')
  ) order by number))
  from rows from (jsonb_array_elements(v_old), jsonb_array_elements(p_questions))
    with ordinality pair (was, becomes, number)
  where was is distinct from becomes;
end $$;

-- A frozen row never changes, so only a term's first answers wait for its lock.
create function internal.freeze_questions(p_term_id uuid, p_default_questions jsonb) returns questionnaires
language sql as $$
  insert into questionnaires
  select p_term_id, p_default_questions, 0, true
  where not exists (select from questionnaires where term_id = p_term_id and frozen)
  on conflict (term_id) do update set frozen = true;

  select * from questionnaires where term_id = p_term_id;
$$;
