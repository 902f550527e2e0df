-- Removes the installed rules and denies everything. The other SQL files then
-- grant what each area needs.

drop schema if exists app, internal cascade;

do $$
declare
  statement text;
begin
  for statement in
    select format('drop view if exists %I cascade', viewname)
    from pg_views
    where schemaname = 'public'
      and not exists (select from pg_depend where objid = format('public.%I', viewname)::regclass and deptype = 'e')
    union all
    select format('drop policy if exists %I on %I', policyname, tablename)
    from pg_policies where schemaname = 'public'
    union all
    select format('alter table %I enable row level security', tablename)
    from pg_tables where schemaname = 'public'
  loop
    execute statement;
  end loop;
end $$;

revoke create on schema public from public;
revoke all on all tables in schema public from :requests;

-- Requests may call what is in `app`. Only definer functions reach `internal`.
create schema app;
create schema internal;
grant usage on schema public, app to :requests;
