create trigger start_flow after insert on work_plans
  for each row execute function internal.start_flow('work_plan');

-- The same hours pass, so that saving and sending can be tried again after a lost reply.
create trigger keep_hours before update on work_plans
  for each row when (
    old.status in ('submitted', 'approved')
    and (old.teaching_h, old.research_h, old.extension_h, old.admin_h)
      <> (new.teaching_h, new.research_h, new.extension_h, new.admin_h)
  )
  execute function internal.refuse_change('work_plan_locked');
create trigger keep before delete on work_plans
  for each row when (old.status <> 'draft') execute function internal.refuse_change('work_plan_not_draft');

-- A draft's hours are private. Once it is returned, the reviewer can see what changed.
create function internal.log_revised_hours() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform internal.log('work_plan', new.id, name || ' · ' || detail, internal.changed_fields(
    to_jsonb(old), to_jsonb(new), '{teaching_h,research_h,extension_h,admin_h}'
  ))
  from internal.work_plan_flow where id = new.id;
  return null;
end $$;

create trigger log after update on work_plans
  for each row when (old.status = 'returned') execute function internal.log_revised_hours();
