-- A chain counts from end to end. UNION ends the walk round a cycle, whose courses all count as each other.
create function internal.derive_equivalence_chains() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  with recursive chains as (
    select from_code, to_code from equivalences
    union
    select c.from_code, e.to_code from chains c join equivalences e on e.from_code = c.to_code
  ), broken as (
    delete from equivalence_chains kept
    where not exists (select from chains where from_code = kept.from_code and to_code = kept.to_code)
  )
  insert into equivalence_chains
  select * from chains where from_code <> to_code except select * from equivalence_chains;
  return null;
end $$;

create trigger chains after insert or update or delete on equivalences
  for each statement execute function internal.derive_equivalence_chains();
