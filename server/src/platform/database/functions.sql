-- Ends the request with reasons, each a JSON object with a `code` and its facts.
create function app.refuse_all(p_reasons jsonb) returns void
language plpgsql as $$
begin
  raise exception using errcode = 'AU001', message = p_reasons -> 0 ->> 'code', detail = p_reasons;
end $$;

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

-- A trigger that refuses its event, with the reason named as its argument.
create function internal.refuse_change() returns trigger
language plpgsql as $$
begin
  perform app.refuse(tg_argv[0]);
end $$;
