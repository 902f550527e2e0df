create function internal.move_process(p_id uuid, p_move text, p_to text, p_comment text) returns void
language sql as $$
  select internal.log('process', id, name, internal.one_change(
    'publishedVersion', published_version, latest_version
  ))
  from processes join internal.process_flow using (id) where id = p_id and p_move = 'publish';

  update processes
  set retired = p_to = 'retired', moved_at = clock_timestamp(),
    published_version = case when p_move = 'publish' then latest_version else published_version end
  where id = p_id
$$;

-- Until commit, nobody else changes the process or starts a request of it.
create function app.lock_process(p_id uuid) returns processes
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_process processes;
begin
  perform internal.require_role('registrar');
  select * into v_process from processes where id = p_id for no key update;
  if not found then
    perform app.refuse('not_found');
  end if;
  return v_process;
end $$;

-- A version with the parts of the contract's `processDefinition` in place of its own.
create function internal.redefined(p_version process_versions, p_definition jsonb) returns process_versions
language sql stable as $$
  select jsonb_populate_record(p_version, jsonb_build_object(
    'name', p_definition -> 'name', 'description', p_definition -> 'description',
    'open_to', p_definition -> 'openTo', 'fields', p_definition -> 'fields', 'steps', p_definition -> 'steps'
  ))
$$;

create function app.create_process(p_definition jsonb) returns uuid
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_first process_versions := internal.redefined(null, p_definition);
begin
  perform internal.require_role('registrar');
  insert into processes default values returning id, latest_version into v_first.process_id, v_first.version;
  insert into process_versions select v_first.*;
  perform internal.announce_move('process', v_first.process_id);
  return v_first.process_id;
end $$;

create function internal.set_latest_version(p_process processes, p_version int) returns void
language sql as $$
  update processes set latest_version = p_version, moved_at = clock_timestamp() where id = p_process.id;
  select internal.announce_move('process', id, p_process.state)
  from processes where id = p_process.id and state <> p_process.state
$$;

create function app.update_process(p_id uuid, p_definition jsonb) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_process processes := app.lock_process(p_id);
  v_old process_versions := (
    select v from process_versions v where process_id = p_id and version = v_process.latest_version
  );
  v_new process_versions := internal.redefined(v_old, p_definition);
begin
  -- An effect counts on its process's fields, and on the registrar's step being the last.
  if v_process.effect is not null then
    perform app.refuse('built_in_process') from process_details
    where id = p_id
      and (name, description, open_to, fields, jsonb_path_query_array(steps, '$.role')) is distinct from (
        v_new.name, v_new.description, v_new.open_to, v_new.fields,
        jsonb_path_query_array(v_new.steps, '$.role')
      );
    v_new := jsonb_populate_record(v_old, jsonb_build_object('steps', v_new.steps));
  end if;
  if v_new is not distinct from v_old then
    return;
  end if;

  v_new.version := coalesce(v_process.published_version, 0) + 1;
  delete from process_versions where process_id = p_id and version = v_new.version;
  insert into process_versions select v_new.*;
  perform internal.set_latest_version(v_process, v_new.version);
end $$;

create function app.discard_process_draft(p_id uuid) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_process processes := app.lock_process(p_id);
begin
  delete from process_versions where process_id = p_id and version = v_process.latest_version;
  if v_process.published_version is null then
    delete from processes where id = p_id;
  else
    perform internal.set_latest_version(v_process, v_process.published_version);
  end if;
end $$;
