-- Returns what to log, which includes every score that goes with them.
create function internal.remove_assessments(p_ids uuid[], p_discard_ids uuid[]) returns jsonb
language plpgsql as $$
declare
  v_changes jsonb;
begin
  perform app.refuse_all(jsonb_agg(
    jsonb_build_object('code', 'assessment_has_scores', 'assessment', a.name) order by a.position
  ))
  from assessments a
  where a.id = any (p_ids) and a.id <> all (p_discard_ids) and exists (
    select from grades g join enrollments e on e.id = g.enrollment_id
    where g.assessment_id = a.id and g.score is not null and e.status = 'active'
  )
  having count(*) > 0;

  with lost as (
    delete from grades where assessment_id = any (p_ids) returning *
  ), removed as (
    delete from assessments where id = any (p_ids) returning *
  )
  select to_jsonb(array(
    select jsonb_build_object('field', 'assessment', 'old', name, 'new', null) from removed
    union all
    select internal.score_change(u.full_name, removed.name, lost.score, null)
    from lost
    join removed on removed.id = lost.assessment_id
    join enrollments e on e.id = lost.enrollment_id
    join users u on u.id = e.student_id
    where lost.score is not null
  )) into v_changes;
  return v_changes;
end $$;

-- `p_items` is a JSON array of { id?, name, weight }. An item is found by its id, or else by its name.
create function app.set_assessments(p_section_id uuid, p_items jsonb, p_discard_ids uuid[]) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_section sections := internal.edit_grade_book(p_section_id);
  v_left_out uuid[];
  v_changes jsonb;
begin
  with sent as (
    select * from rows from (jsonb_to_recordset(p_items) as (id uuid, name text, weight numeric))
      with ordinality item (id, name, weight, position)
  ), matched as (
    select coalesce(old.id, gen_random_uuid()) as id, sent.position, sent.name, sent.weight,
      old.name as old_name, old.weight as old_weight
    from sent
    left join lateral (
      select * from assessments a
      where a.section_id = p_section_id and (
        a.id = sent.id
        or lower(a.name) = lower(sent.name) and not exists (select from sent other where other.id = a.id)
      )
      order by a.id = sent.id desc limit 1
    ) old on true
  ), written as (
    insert into assessments (id, section_id, position, name, weight)
    select id, p_section_id, position, name, weight from matched
    on conflict (id) do update
    set position = excluded.position, name = excluded.name, weight = excluded.weight
  )
  select array(select id from assessments where section_id = p_section_id except select id from matched),
    to_jsonb(array(
      select to_jsonb(change)
      from matched, lateral (values
        ('assessment', null, to_jsonb(coalesce(old_name, name)), to_jsonb(name)),
        ('weight', name, to_jsonb(old_weight), to_jsonb(weight))
      ) change (field, about, old, new)
      where change.old is distinct from change.new
      order by position, field
    ))
  into v_left_out, v_changes;

  v_changes := v_changes || internal.remove_assessments(v_left_out, p_discard_ids);
  perform internal.log_section(v_section, v_changes);
end $$;

create function app.release_assessment(p_id uuid, p_released boolean) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_section sections := internal.edit_grade_book((select section_id from assessments where id = p_id));
  v_name text;
begin
  update assessments set released = p_released where id = p_id and released <> p_released
  returning name into v_name;
  if not found then
    return;
  end if;

  perform internal.log_section(v_section, internal.one_change(
    'released', not p_released, p_released, p_about => v_name
  ));
  perform internal.notify(array_agg(e.student_id), 'scores_released', jsonb_build_object(
    'assessment', v_name, 'course', v_section.course_name, 'termId', v_section.term_id
  ))
  from grades g join enrollments e on e.id = g.enrollment_id
  where p_released and g.assessment_id = p_id and g.score is not null and e.status = 'active';
end $$;
