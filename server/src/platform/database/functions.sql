-- Ends the request with reasons, each a JSON object with a `code` and its facts.
-- They may name people, so they travel in a field of the error that PostgreSQL never logs.
create function app.refuse_all(p_reasons jsonb) returns void
language plpgsql as $$
begin
  raise exception using errcode = 'AU001', message = p_reasons -> 0 ->> 'code', datatype = p_reasons;
end $$;

create function internal.refuse_any(p_reasons jsonb) returns void
language sql as $$
  select app.refuse_all(p_reasons) where p_reasons <> '[]'
$$;

create function app.refuse(p_code text, p_facts jsonb default '{}') returns void
language sql as $$
  select app.refuse_all(jsonb_build_array(p_facts || jsonb_build_object('code', p_code)))
$$;

-- One LIKE pattern per typed word, the longest first.
create function app.search_patterns(p_search text) returns text[]
language sql immutable as $$
  select coalesce(array_agg('%' || regexp_replace(word, '([%_\\])', '\\\1', 'g') || '%' order by length(word) desc), '{%}')
  from regexp_split_to_table(public.fold(p_search), '\s+') word
$$;

-- An index serves LIKE but not LIKE ALL, so the three longest words are asked for one by one.
create function internal.has_words(p_text text, p_patterns text[]) returns boolean
language sql immutable as $$
  select p_text like p_patterns[1]
    and (p_patterns[2] is null or p_text like p_patterns[2])
    and (p_patterns[3] is null or p_text like p_patterns[3])
    and (p_patterns[4] is null or p_text like all (p_patterns[4:]))
$$;

-- The contract's page of these items, each the text of a JSON value. A cast to json would parse them all.
create function internal.single_page(p_items text[]) returns text
language sql stable as $$
  select '{"nextCursor":null,"items":[' || array_to_string(p_items, ',') || ']}'
$$;

-- A trigger that refuses its event, with the reason named as its argument.
create function internal.refuse_change() returns trigger
language plpgsql as $$
begin
  perform app.refuse(tg_argv[0]);
end $$;

-- Makes the view `internal.<kind>s` of every area's `internal.<subject>_<kind>`. It has `subject` and
-- the columns of the type `internal.<kind>`, null where a view leaves one out. Call it in a unions.sql.
create procedure internal.unite_views(p_kind text)
language plpgsql as $$
declare
  v_selects text;
begin
  select string_agg(
    format('select %L::text as subject, %s from %s', subject, columns, v.oid::regclass),
    ' union all ' order by subject
  )
  into v_selects
  from pg_class v, substring(v.relname from format('^(.+)_%s$', p_kind)) subject, lateral (
    select string_agg(
      format('%s::%s as %I', coalesce(quote_ident(given.attname), 'null'), a.atttypid::regtype, a.attname),
      ', ' order by a.attnum
    ) as columns
    from pg_attribute a
    left join pg_attribute given on (given.attrelid, given.attname) = (v.oid, a.attname)
    where a.attrelid = format('internal.%I', p_kind)::regclass
  ) shape
  where v.relnamespace = 'internal'::regnamespace and v.relkind = 'v' and subject is not null;

  execute format('create or replace view internal.%I as %s', p_kind || 's', v_selects);
end $$;
