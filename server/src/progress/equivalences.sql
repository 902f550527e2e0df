-- Changes take turns, so each derives the chains from all that came before it.
create function internal.edit_equivalences() returns void
language plpgsql as $$
begin
  perform internal.require_role('registrar');
  lock table equivalences in share row exclusive mode;
end $$;

create function internal.log_equivalence(e equivalences, p_old text, p_new text, p_reason text) returns void
language sql as $$
  select internal.log(
    'equivalence', e.id, format('%s (%s) → %s (%s)', e.from_name, e.from_code, e.to_name, e.to_code),
    internal.one_change('equivalence', p_old, p_new), p_reason
  )
$$;

create function app.add_equivalence(p_from_code text, p_to_code text, p_reason text) returns uuid
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_added equivalences;
begin
  perform internal.edit_equivalences();
  insert into equivalences (from_code, from_name, to_code, to_name)
  select passed.code, passed.name, counted.code, counted.name
  from catalog_course_details passed, catalog_course_details counted
  where passed.code = p_from_code and counted.code = p_to_code
  returning * into v_added;
  if not found then
    perform app.refuse('broken_reference');
  end if;
  perform internal.log_equivalence(v_added, null, 'in_force', nullif(p_reason, ''));
  return v_added.id;
end $$;

create function app.remove_equivalence(p_id uuid, p_reason text) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_removed equivalences;
  v_graduates_credits jsonb;
begin
  perform internal.edit_equivalences();
  perform internal.require_reason(p_reason);
  select * into v_removed from equivalences where id = p_id;
  if not found then
    perform app.refuse('not_found');
  end if;

  select jsonb_object_agg(id, internal.earned_credits(id)) into v_graduates_credits
  from student_records
  where status = 'graduated' and id in (select internal.records_passing(v_removed.from_code));

  delete from equivalences where id = p_id;
  perform app.refuse('equivalence_in_degree') from jsonb_each(v_graduates_credits)
  where internal.earned_credits(key::uuid) < value::int;
  perform internal.log_equivalence(v_removed, 'in_force', 'removed', p_reason);
end $$;
