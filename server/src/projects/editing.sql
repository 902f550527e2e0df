-- What the caller can change now, named as the API names it. Nobody amends their own approved budget.
create function app.editable_in_project(p_id uuid, p_status text) returns text[]
language sql stable security definer set search_path = public, pg_temp as $$
  select coalesce((
    select fields::text[]
    from (values
      ('owner', '{draft}', '{type,title,objective,memberIds,budget,start,end,deliverables}'),
      ('owner', '{approved,active}', '{memberIds,deliverables}'),
      ('approver', '{approved,active}', '{budget,start,end,deliverables}')
    ) rights (part, statuses, fields)
    where p_status = any (statuses::text[]) and part = any (internal.parts_played('project', p_id))
  ), '{}')
$$;

-- Takes the lock that a move takes, so nothing changes in a project that is being submitted or closed.
create function internal.lock_project(p_id uuid) returns projects
language plpgsql as $$
declare
  v_project projects;
begin
  if not internal.parts_played('project', p_id) && '{owner,approver}' then
    perform app.refuse('forbidden');
  end if;
  select * into v_project from projects where id = p_id for no key update;
  if not found then
    perform app.refuse('not_found');
  end if;
  return v_project;
end $$;

create function internal.require_editable(p_project projects, p_fields text[]) returns void
language sql as $$
  select app.refuse('project_locked', jsonb_build_object('subject', 'project', 'state', p_project.status))
  where not p_fields <@ app.editable_in_project(p_project.id, p_project.status)
$$;

create function internal.project_facts(p_project projects, p_comment text) returns jsonb
language sql stable as $$
  select jsonb_build_object('id', p_project.id, 'name', p_project.title, 'comment', p_comment)
$$;

-- `p_columns` holds the new values by column. One that repeats the present value needs no right.
create function app.update_project(p_id uuid, p_columns jsonb, p_reason text) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_old projects := internal.lock_project(p_id);
  v_new projects := jsonb_populate_record(v_old, p_columns);
  v_changes jsonb := coalesce(
    internal.changed_fields(to_jsonb(v_old), to_jsonb(v_new), '{type,title,objective,budget,start,end}'), '[]'
  );
begin
  if v_changes <> '[]' and v_old.leader_id <> app.caller_id() then
    perform internal.notify(
      array[v_old.leader_id], 'project_amended', internal.project_facts(v_old, p_reason), p_by_mail => true
    );
  end if;
  if v_new.member_ids <> v_old.member_ids then
    v_changes := v_changes || internal.one_change(
      'memberIds',
      array(select app.person_name(unnest(v_old.member_ids))),
      array(select app.person_name(unnest(v_new.member_ids)))
    );
  end if;
  perform internal.require_editable(v_old, array(select jsonb_array_elements(v_changes) ->> 'field'));

  update projects set (type, title, objective, member_ids, budget, start, "end")
    = (v_new.type, v_new.title, v_new.objective, v_new.member_ids, v_new.budget, v_new.start, v_new."end")
  where id = p_id;
  if v_old.ever_submitted then
    perform internal.log('project', p_id, v_new.title, v_changes, nullif(p_reason, ''));
  end if;
end $$;

create function internal.move_project(p_id uuid, p_move text, p_to text, p_comment text) returns void
language sql as $$
  update projects
  set status = p_to, moved_at = clock_timestamp(), ever_submitted = true,
    return_comment = case p_move when 'return' then p_comment end
  where id = p_id;

  select internal.notify(
    array[leader_id], 'project_returned', internal.project_facts(p, p_comment), p_by_mail => true
  )
  from projects p where id = p_id and p_move = 'return'
$$;
