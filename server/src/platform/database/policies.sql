-- A view runs with its reader's rights, so its tables decide what it shows.
do $$
declare
  name text;
begin
  for name in select oid::regclass from pg_class where reloptions @> '{security_invoker=true}' loop
    execute format('grant select on %s to :requests', name);
  end loop;
end $$;
