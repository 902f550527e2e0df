-- PostgreSQL renews a table's statistics once a tenth of it has changed. After ten terms, a whole new
-- term is less than that, so the planner would go on taking it for one row, and loop over it in loops.
do $$
declare
  v_table regclass;
begin
  for v_table in select oid from pg_class where relnamespace = 'public'::regnamespace and relkind = 'r' loop
    execute format('alter table %s set (autovacuum_analyze_scale_factor = 0.01)', v_table);
  end loop;
end $$;
