create function internal.gather_team() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  -- Someone who has since graduated or left stays on the project.
  v_added uuid[] := array(select unnest(new.member_ids) except select unnest(old.member_ids));
begin
  if cardinality(v_added) > (
    select count(*) from users where id = any (v_added) and roles && '{teacher,student}' and not disabled
  ) then
    perform app.refuse('member_not_eligible');
  end if;
  v_added := array_remove(v_added, new.leader_id);
  perform internal.notify(v_added, 'project_joined', internal.project_facts(new, null));
  return null;
end $$;

create trigger team after insert or update of member_ids on projects
  for each row execute function internal.gather_team();

create trigger start_flow after insert on projects
  for each row execute function internal.start_flow('project');

create trigger keep_submitted before delete on projects
  for each row when (old.status <> 'draft') execute function internal.refuse_change('project_on_record');

create function internal.record_deliverable() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_project projects := internal.lock_project(coalesce(new.project_id, old.project_id));
begin
  perform internal.require_editable(v_project, '{deliverables}');
  perform internal.limit_deadlines(count(*)) from deliverables where project_id = v_project.id;
  if v_project.ever_submitted then
    perform internal.log(
      'project', v_project.id, v_project.title, internal.deadline_changes(to_jsonb(old), to_jsonb(new))
    );
  end if;
  return null;
end $$;

-- Only for a request's own writes: deleting a draft takes its deliverables along unchecked.
create trigger record after insert or update or delete on deliverables
  for each row when (row_security_active('deliverables')) execute function internal.record_deliverable();
