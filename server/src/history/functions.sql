-- `p_changes` is a JSON array of { field, old, new, about? }.
create function internal.log(p_subject text, p_subject_id uuid, p_subject_name text, p_changes jsonb, p_reason text default null)
returns void
language plpgsql as $$
begin
  if jsonb_array_length(p_changes) > 0 then
    insert into change_log (actor_id, subject, subject_id, subject_name, changes, reason)
    values ((select id from internal.caller()), p_subject, p_subject_id, p_subject_name, p_changes, p_reason);
  end if;
end $$;

-- A list of one change. `p_about` names the part of the record that changed, such as a course.
create function internal.one_change(
  p_field text, p_old anycompatible, p_new anycompatible, p_about text default null
) returns jsonb
language sql stable as $$
  select jsonb_build_array(
    jsonb_build_object('field', p_field, 'old', p_old, 'new', p_new)
      || jsonb_strip_nulls(jsonb_build_object('about', p_about))
  )
$$;

-- The listed columns that differ between two rows, named as the API names them.
create function internal.changed_fields(p_old jsonb, p_new jsonb, p_columns text[]) returns jsonb
language plpgsql immutable as $$
begin
  return (
    select jsonb_agg(jsonb_build_object(
      'field', left(name, 1) || substr(replace(initcap(replace(name, '_', ' ')), ' ', ''), 2),
      'old', p_old -> name,
      'new', p_new -> name
    ))
    from unnest(p_columns) name
    where coalesce(p_old ->> name, '') <> coalesce(p_new ->> name, '')
  );
end $$;

-- A trigger whose arguments are the subject, the column that names the record,
-- and the columns to log.
create function internal.log_fields() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_new jsonb := to_jsonb(new);
begin
  perform internal.log(tg_argv[0], new.id, coalesce(v_new ->> tg_argv[1], ''),
    internal.changed_fields(to_jsonb(old), v_new, tg_argv[2:]));
  return null;
end $$;

-- The same for a whole statement's new rows, named `added`, in tables that imports fill by the thousand.
create function internal.log_added() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into change_log (actor_id, subject, subject_id, subject_name, changes)
  select (select id from internal.caller()), tg_argv[0], (fields ->> 'id')::uuid, fields ->> tg_argv[1],
    internal.changed_fields(null, fields, tg_argv[2:])
  from added, to_jsonb(added) fields;
  return null;
end $$;
