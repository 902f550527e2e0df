create function internal.logged_registration(p_term_id uuid) returns jsonb
language sql stable as $$
  select jsonb_build_object('credit_limit', credit_limit, 'turn_basis', turn_basis, 'turns', (
    select jsonb_agg(
      to_char(date + start_min * interval '1 minute', 'DD/MM/YYYY HH24:MI')
        || ' (≥ ' || trim_scale(minimum) || ')'
      order by minimum desc
    ) from enrollment_turns where term_id = p_term_id
  ))
  from terms where id = p_term_id
$$;

create function app.set_registration(p_term_id uuid, p_credit_limit int, p_basis turn_basis, p_turns jsonb)
returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_name text;
  v_old jsonb;
begin
  perform internal.require_role('registrar');
  select name into v_name from terms where id = p_term_id for no key update;
  if not found then
    perform app.refuse('not_found');
  end if;
  v_old := internal.logged_registration(p_term_id);

  update terms set credit_limit = p_credit_limit, turn_basis = case when p_turns <> '[]' then p_basis end
  where id = p_term_id;
  delete from enrollment_turns where term_id = p_term_id;
  insert into enrollment_turns (term_id, minimum, date, start_min)
  select p_term_id, * from jsonb_to_recordset(p_turns) turn (minimum numeric, date date, "startMin" int);

  perform internal.log('term', p_term_id, v_name, internal.changed_fields(
    v_old, internal.logged_registration(p_term_id), '{credit_limit,turn_basis,turns}'
  ));
end $$;

-- How many active students have each internal.merit. The app tries its turns on the answer.
create function app.merit_counts(p_basis turn_basis) returns table (merit numeric, students bigint)
language plpgsql stable security definer
set search_path = public, pg_temp as $$
begin
  perform internal.require_role('registrar');
  return query
    select case p_basis when 'credits' then earned_credits else coalesce(average, 0) end, count(*)
    from internal.standings() where status = 'active'
    group by 1 order by 1;
end $$;

create function app.my_registration_terms()
returns table (term_id uuid, term_name text, record_id uuid, program_name text, credit_limit int, turn jsonb)
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  v_student_id uuid := internal.require_role('student');
begin
  return query
    select t.id, t.name, r.id, p.name, t.credit_limit, internal.coming_turn(r.id, t)
    from student_records r join programs p on p.id = r.program_id, terms t
    where r.user_id = v_student_id and r.status = 'active'
      and (t.credit_limit is not null or t.turn_basis is not null)
      and (t.enroll_open or t."end" >= (select app.today()))
    order by t.start, r.created_at desc;
end $$;
