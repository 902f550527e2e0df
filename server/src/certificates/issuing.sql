-- 80 random bits in Crockford's base 32, in groups of four.
create function internal.new_certificate_code() returns text
language plpgsql as $$
declare
  v_random bytea := sha256(uuid_send(gen_random_uuid()));
begin
  return regexp_replace((
    select string_agg(substr('0123456789ABCDEFGHJKMNPQRSTVWXYZ', get_byte(v_random, place) % 32 + 1, 1), '')
    from generate_series(0, 15) place
  ), '(.{4})(?=.)', '\1-', 'g');
end $$;

create function internal.registered_name(p_user_id uuid) returns text
language sql stable as $$
  select coalesce((select full_name from registered_names where user_id = p_user_id), full_name)
  from users where id = p_user_id
$$;

-- The first term that has not ended in which the record holds seats, or null.
create function internal.enrollment_facts(p_record student_records) returns jsonb
language sql stable as $$
  select jsonb_build_object(
    'term', jsonb_build_object('id', t.id, 'name', t.name, 'start', t.start, 'end', t."end"),
    'courses', jsonb_agg(jsonb_build_object(
      'courseCode', s.course_code, 'courseName', s.course_name, 'groupLabel', s.group_label,
      'credits', coalesce(own.credits, offered.credits)
    ) order by s.course_code)
  )
  from enrollments e
  join terms t on t.id = e.term_id
  join sections s on s.id = e.section_id
  join courses offered on offered.id = s.course_id
  left join courses own on own.plan_id = p_record.plan_id and own.code = s.course_code
  where e.student_id = p_record.user_id and e.record_id = p_record.id and e.status = 'active'
    and p_record.status = 'active' and t."end" >= (select app.today())
  group by t.id order by t.start, t.id limit 1
$$;

-- All that can be certified of a person today, the newest first.
create function internal.certifiable(p_user_id uuid)
returns table (kind certificate_kind, record_id uuid, program_name text, student_code text, facts jsonb)
language sql stable as $$
  select kind::certificate_kind, known.id, p.name, student_code, facts
  from (
    select 'degree', g.id, g.program_id, r.student_code, coalesce(r.created_at, g.conferred_on),
      jsonb_build_object('conferredOn', g.conferred_on)
    from graduates g left join student_records r on r.id = g.record_id where g.user_id = p_user_id
    union all
    select 'enrollment', id, program_id, student_code, created_at, internal.enrollment_facts(r)
    from student_records r where user_id = p_user_id
    union all
    select 'grades', id, program_id, student_code, created_at,
      internal.transcript(r)::jsonb - '{record,asOf}'::text[]
    from student_records r
    where user_id = p_user_id and exists (select from course_results where record_id = r.id)
  ) known (kind, id, program_id, student_code, since, facts)
  join programs p on p.id = known.program_id
  where facts is not null
  order by since desc, known.kind
$$;

create function internal.require_certificate_holder() returns uuid
language sql stable as $$
  select internal.require_role(case when app.has_role('graduate') then 'graduate' else 'student' end)
$$;

create function app.certificate_offer() returns json
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  v_user_id uuid := internal.require_certificate_holder();
begin
  return json_build_object('fullName', internal.registered_name(v_user_id), 'options', array(
    select json_build_object(
      'kind', kind, 'recordId', record_id, 'programName', program_name, 'studentCode', student_code
    )
    from internal.certifiable(v_user_id)
  ));
end $$;

-- The caller only chooses among their own records. Every word that is certified is read here.
create function app.issue_certificate(p_kind certificate_kind, p_record_id uuid, p_language language)
returns uuid
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_user_id uuid := internal.require_certificate_holder();
  v_facts jsonb;
  v_id uuid;
begin
  select facts || jsonb_build_object(
    'kind', kind, 'recordId', record_id, 'programName', program_name, 'studentCode', student_code,
    'issuedOn', app.today(), 'institution', (select name from institution),
    'fullName', internal.registered_name(v_user_id), 'docNumber', (select doc_number from users where id = v_user_id)
  )
  into v_facts from internal.certifiable(v_user_id) with ordinality
  where kind = p_kind and record_id = coalesce(p_record_id, record_id) order by ordinality limit 1;
  if not found then
    perform app.refuse('nothing_to_certify', jsonb_build_object('kind', p_kind));
  elsif v_facts ->> 'fullName' = '' then
    perform app.refuse('holder_unnamed');
  elsif v_facts ->> 'institution' is null then
    perform app.refuse('institution_unnamed');
  end if;

  -- The two requests of a double tap take turns, so the second finds the first's certificate.
  perform pg_advisory_xact_lock(hashtext('aulario.certificates'), uuid_hash(v_user_id));
  select id into v_id from certificates
  where user_id = v_user_id and issued_at > now() - interval '2 days'
    and language = p_language and revoked_at is null and facts = v_facts;
  if not found then
    insert into certificates (code, user_id, kind, language, facts)
    values (internal.new_certificate_code(), v_user_id, p_kind, p_language, v_facts)
    returning id into v_id;
  end if;
  return v_id;
end $$;
