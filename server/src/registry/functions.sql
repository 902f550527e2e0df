-- Deadlines and terms follow the institution's calendar, not the server's.
create function app.today() returns date
language plpgsql stable as $$
begin
  return (select (now() at time zone time_zone)::date from public.institution);
end $$;

-- The zones of places, and the one in use, which comes first.
create function app.time_zones() returns table (name text, "offset" text)
language sql stable as $$
  select z.name, case when utc_offset < '0' then '-' else '+' end
    || to_char(greatest(utc_offset, -utc_offset), 'HH24:MI')
  from pg_timezone_names z, public.institution i
  where z.name ~ '^(UTC$|(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)/)'
    or z.name = i.time_zone
  order by z.name <> i.time_zone, z.name
$$;

create function app.current_term_id() returns uuid
language plpgsql stable as $$
declare
  v_today date := app.today();
  v_id uuid;
begin
  select id into v_id from public.terms where "end" >= v_today order by start, id limit 1;
  if not found then
    select id into v_id from public.terms order by "end" desc, id limit 1;
  end if;
  return v_id;
end $$;

-- Empty once the director role is revoked, although programs still name the person.
create function app.directed_programs() returns setof uuid
language plpgsql stable security definer set search_path = public, pg_temp rows 2 as $$
begin
  return query
    select p.id from internal.caller() c join programs p on p.director_id = c.id
    where 'director' = any (c.roles);
end $$;
