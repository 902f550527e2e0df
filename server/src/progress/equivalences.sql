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

-- For a course that the student had passed only by an equivalence, which is gone.
create function internal.report_uncounted(p_record student_records, p_course courses, p_reason text)
returns void
language plpgsql as $$
declare
  v_pass course_results;
begin
  perform app.refuse('equivalence_in_degree') where p_record.status = 'graduated';
  select p_record.id, p_course.code, p_course.name, true
  into v_pass.record_id, v_pass.course_code, v_pass.course_name, v_pass.passed;
  perform internal.log('student_record', p_record.id, p_record.student_code,
    jsonb_build_object('field', 'equivalence', 'about', p_course.name, 'old', 'in_force', 'new', 'removed')
      || internal.flag_lost_pass(p_record, v_pass),
    p_reason);
  perform internal.notify(array[p_record.user_id], 'equivalence_removed', jsonb_build_object(
    'recordId', p_record.id, 'course', p_course.name, 'reason', p_reason
  ), p_by_mail => true);
end $$;

create function app.remove_equivalence(p_id uuid, p_reason text) returns void
language plpgsql security definer set search_path = public, pg_temp set jit = off as $$
declare
  v_removed equivalences;
  v_codes text[];
  v_record_ids uuid[];
begin
  perform internal.edit_equivalences();
  perform internal.require_reason(p_reason);
  select * into v_removed from equivalences where id = p_id;
  if not found then
    perform app.refuse('not_found');
  end if;

  v_codes := array(select code from internal.counted_as(array[v_removed.to_code]));
  v_record_ids := array(select internal.records_passing(v_removed.from_code));
  delete from equivalences where id = p_id;
  perform internal.report_uncounted(r, c, p_reason)
  from student_records r join courses c on c.plan_id = r.plan_id and c.code = any (v_codes)
  where r.id = any (v_record_ids) and c.code not in (select code from internal.passed_codes(r.id))
  order by r.status <> 'graduated';
  perform internal.log_equivalence(v_removed, 'in_force', 'removed', p_reason);
end $$;
