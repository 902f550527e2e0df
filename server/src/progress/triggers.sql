-- A chain counts from end to end. UNION ends the walk round a cycle, whose courses all count as each other.
-- Only the chains that led to the changed link can differ.
create function internal.derive_equivalence_chains() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_starts text[] := array[old.from_code, new.from_code]
    || array(select from_code from equivalence_chains where to_code in (old.from_code, new.from_code));
begin
  with recursive chains as (
    select from_code, to_code from equivalences where from_code = any (v_starts)
    union
    select c.from_code, e.to_code from chains c join equivalences e on e.from_code = c.to_code
  ), broken as (
    delete from equivalence_chains kept
    where from_code = any (v_starts) and (from_code, to_code) not in (select * from chains)
  )
  insert into equivalence_chains select * from chains where from_code <> to_code on conflict do nothing;
  return null;
end $$;

create trigger chains after insert or update or delete on equivalences
  for each row execute function internal.derive_equivalence_chains();

-- A standing rests on the record's plan and status, on its results, and on what they count as.
create function internal.outdate_by_record() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into stale_standings values (coalesce(new.id, old.id));
  return null;
end $$;

create trigger standing after insert or update of plan_id, status or delete on student_records
  for each row execute function internal.outdate_by_record();

create function internal.outdate_by_results() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into stale_standings select distinct record_id from changed;
  return null;
end $$;

create trigger standing_added after insert on course_results referencing new table as changed
  for each statement execute function internal.outdate_by_results();
create trigger standing_changed after update on course_results referencing new table as changed
  for each statement execute function internal.outdate_by_results();
create trigger standing_removed after delete on course_results referencing old table as changed
  for each statement execute function internal.outdate_by_results();

create function internal.outdate_by_chain() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  -- Or a pass that arrives now could be refreshed without this chain, and never marked again.
  lock table record_standings in row share mode;
  insert into stale_standings
  select record_id from course_results where passed and course_code = coalesce(new.from_code, old.from_code);
  return null;
end $$;

create trigger standing after insert or delete on equivalence_chains
  for each row execute function internal.outdate_by_chain();
