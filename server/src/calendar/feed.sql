-- The token is the only credential, and it reaches only what its owner's present roles do.
-- A term stays for half a year after it ends. Null for an unknown token or a disabled account.
create function app.calendar_feed(p_token_hash bytea) returns json
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  v_user users;
  v_section_ids uuid[];
begin
  select u.* into v_user from calendar_feeds f join users u on u.id = f.user_id
  where f.token_hash = p_token_hash and not u.disabled;
  if not found then
    return null;
  end if;

  v_section_ids := array(
    select section_id from enrollments
    where student_id = v_user.id and status = 'active' and 'student' = any (v_user.roles)
    union all
    select id from sections where teacher_id = v_user.id and 'teacher' = any (v_user.roles)
    union all
    select section_id from section_co_teachers where teacher_id = v_user.id and 'teacher' = any (v_user.roles)
  );
  return (
    select json_build_object(
      'institution', i.name, 'timeZone', i.time_zone, 'language', v_user.language,
      'classes', array(
        select json_build_object(
          'section', internal.section_json(s), 'term', json_build_object('start', t.start, 'end', t."end")
        )
        from sections s join terms t on t.id = s.term_id
        where s.id = any (v_section_ids) and s.status <> 'draft' and s.cancelled_at is null
          and t."end" >= (select app.today() - 183)
        order by t.start, s.course_code, s.id
      )
    )
    from institution i
  );
end $$;
