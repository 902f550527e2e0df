-- The contract's `managedSection`. A draft that wants a published section's room is the draft's problem.
create function internal.managed_section_json(s sections) returns jsonb
language plpgsql stable as $$
begin
  return internal.section_json(s, json_build_object('obstacles', case internal.section_state(s)
    when 'draft' then internal.saved_obstacles(s)
    when 'cancelled' then '[]'
    else jsonb_path_query_array(internal.saved_obstacles(s), '$[*] ? (@.blocking == true)')
  end));
end $$;

create function app.managed_section(p_id uuid) returns jsonb
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  v_section sections := (select s from sections s where s.id = p_id);
begin
  perform internal.require_offer_access(v_section.program_id, p_to_write => false);
  return internal.managed_section_json(v_section);
end $$;

create function app.list_program_sections(
  p_program_id uuid, p_term_id uuid, p_show text, p_search text,
  p_after_key text, p_after_id uuid, p_limit int
) returns table (id uuid, sort_key text, section jsonb)
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  v_patterns text[] := app.search_patterns(p_search);
begin
  perform internal.require_offer_access(p_program_id, p_to_write => false);
  return query
    with matches as materialized (
      -- Padded, so that group 2 comes before group 10.
      select s.id, concat_ws('  ', fold(s.course_name), s.course_code, lpad(s.group_label, 12)) as sort_key
      from sections s
      where s.program_id = p_program_id and s.term_id = p_term_id
        and case
          when p_show = 'clashing' then s.id in (select internal.clashing_drafts(p_program_id, p_term_id))
          when p_show = 'teacherless' then internal.needs_teacher(s)
          else p_show is null or internal.section_state(s) = p_show
        end
        and (p_search is null or concat_ws(
          ' ', s.search_text, (select fold(r.name) from rooms r where r.id = s.room_id)
        ) like all (v_patterns))
    ), page as (
      select * from matches m
      where p_after_id is null or (m.sort_key, m.id) > (p_after_key, p_after_id)
      order by m.sort_key, m.id limit p_limit
    )
    select page.*, (select internal.managed_section_json(s) from sections s where s.id = page.id)
    from page order by page.sort_key, page.id;
end $$;

create function app.offer_summary(p_program_id uuid, p_term_id uuid) returns json
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  perform internal.require_offer_access(p_program_id, p_to_write => false);
  return json_build_object(
    'counts', (
      select json_build_object(
        'draft', count(*) filter (where state = 'draft'),
        'clashing', (select count(*) from internal.clashing_drafts(p_program_id, p_term_id)),
        'teacherless', count(*) filter (where needs_teacher),
        'published', count(*) filter (where state = 'published'),
        'closed', count(*) filter (where state = 'closed'),
        'cancelled', count(*) filter (where state = 'cancelled')
      )
      from (
        select internal.section_state(s) as state, internal.needs_teacher(s) from sections s
        where s.program_id = p_program_id and s.term_id = p_term_id
      ) states
    ),
    'previousTerm', (
      select json_build_object('id', t.id, 'name', t.name) from terms t
      where t.start < (select start from terms where id = p_term_id)
        and (select true from internal.offered_sections(p_program_id, t.id) limit 1)
      order by t.start desc limit 1
    )
  );
end $$;
