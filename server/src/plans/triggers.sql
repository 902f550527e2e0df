create trigger frozen before update or delete on study_plans
  for each row when (old.status = 'published') execute function internal.refuse_change('plan_published');

create function internal.guard_plan_contents() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if tg_table_name = 'requisites' then
    perform internal.claim_draft(plan_id) from courses where id in (old.course_id, new.course_id);
  else
    perform internal.claim_draft(id) from study_plans where id in (old.plan_id, new.plan_id);
  end if;
  return coalesce(new, old);
end $$;

create trigger frozen before insert or update or delete on courses
  for each row execute function internal.guard_plan_contents();
create trigger frozen before insert or update or delete on elective_groups
  for each row execute function internal.guard_plan_contents();
create trigger frozen before insert or update or delete on requisites
  for each row execute function internal.guard_plan_contents();

-- The foreign key refuses this too, but cannot say what to do about it.
create function internal.check_group_unused() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform app.refuse('elective_group_in_use')
  from study_plans p join courses c on c.plan_id = p.id
  where p.id = old.plan_id and c.elective_group_id = old.id;
  return old;
end $$;

create trigger unused before delete on elective_groups
  for each row execute function internal.check_group_unused();

create function internal.check_plan_complete() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if not exists (select from courses where plan_id = new.id) then
    perform app.refuse('empty_plan');
  end if;
  perform app.refuse_all(jsonb_agg(jsonb_build_object(
    'code', 'elective_group_short', 'group', g.name, 'needed', g.required_credits, 'offered', c.offered
  ) order by g.name))
  from elective_groups g, lateral (
    select coalesce(sum(credits), 0) as offered from courses
    where plan_id = g.plan_id and elective_group_id = g.id
  ) c
  where g.plan_id = new.id and c.offered < g.required_credits
  having count(*) > 0;
  return new;
end $$;

create trigger publishing before insert or update of status on study_plans
  for each row when (new.status = 'published') execute function internal.check_plan_complete();

create function internal.check_credit_range() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform app.refuse('credits_out_of_range', jsonb_build_object('min', i.min_credits, 'max', i.max_credits))
  from institution i
  where new.credits is distinct from old.credits
    and new.credits not between i.min_credits and i.max_credits
    -- What the program has published stays valid, or a narrower range would block its next version.
    and not exists (
      select from study_plans draft
      join study_plans p on p.program_id = draft.program_id and p.status = 'published'
      join courses c on c.plan_id = p.id
      where draft.id = new.plan_id and c.code = new.code and c.credits = new.credits
    );
  return null;
end $$;

create trigger credit_range after insert or update of credits on courses
  for each row execute function internal.check_credit_range();

create function internal.total_plan_credits() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update study_plans p set total_credits =
    (select coalesce(sum(credits), 0) from courses where plan_id = p.id and elective_group_id is null)
    + (select coalesce(sum(required_credits), 0) from elective_groups where plan_id = p.id)
  where p.id = any (array(select distinct plan_id from changed));
  return null;
end $$;

create trigger total_added after insert on courses referencing new table as changed
  for each statement execute function internal.total_plan_credits();
create trigger total_changed after update on courses referencing new table as changed
  for each statement execute function internal.total_plan_credits();
create trigger total_removed after delete on courses referencing old table as changed
  for each statement execute function internal.total_plan_credits();
create trigger total_added after insert on elective_groups referencing new table as changed
  for each statement execute function internal.total_plan_credits();
create trigger total_changed after update on elective_groups referencing new table as changed
  for each statement execute function internal.total_plan_credits();
create trigger total_removed after delete on elective_groups referencing old table as changed
  for each statement execute function internal.total_plan_credits();

-- The plan is claimed by now, so a link that was added at the same moment is in view.
create function internal.check_requisite() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_way_back uuid[];
begin
  if (select count(distinct plan_id) from courses where id in (new.course_id, new.required_course_id)) > 1
  then
    perform app.refuse('requisite_outside_plan');
  end if;
  v_way_back := internal.requisite_path(new.required_course_id, new.course_id);
  if v_way_back is not null then
    perform app.refuse('requisite_cycle', jsonb_build_object('path', jsonb_agg(c.name order by step.place)))
    from unnest(new.course_id || v_way_back) with ordinality step (id, place) join courses c using (id);
  end if;
  return null;
end $$;

create trigger sound after insert or update on requisites
  for each row execute function internal.check_requisite();

create function internal.log_plan_status() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_plan study_plans := coalesce(new, old);
begin
  perform internal.log('plan', v_plan.id, name || ' · v' || v_plan.version, internal.changed_fields(
    to_jsonb(old), jsonb_build_object('status', coalesce(new.status::text, 'deleted')), '{status}'
  ))
  from programs where id = v_plan.program_id;
  return null;
end $$;

create trigger log after insert or update of status or delete on study_plans
  for each row execute function internal.log_plan_status();
