create function internal.version_of(p_request requests) returns process_versions
language sql stable as $$
  select * from process_versions where process_id = p_request.process_id and version = p_request.version
$$;

-- In their order, and labelled in the caller's language.
create function internal.fields_of(p_request requests)
returns table (key text, label text, type text, required boolean, options jsonb)
language sql stable as $$
  select f.*
  from process_version_details v,
    jsonb_to_recordset(v.fields) f (key text, label text, type text, required boolean, options jsonb)
  where v.id = p_request.process_id and v.version = p_request.version
$$;

create function internal.require_open_process(p_process_id uuid) returns void
language plpgsql as $$
declare
  v_state text := (select state from processes where id = p_process_id);
begin
  if v_state is null or v_state = 'draft' then
    perform app.refuse('not_found');
  elsif v_state = 'retired' then
    perform app.refuse('process_closed');
  elsif not exists (select from open_process_details where id = p_process_id) then
    perform app.refuse('forbidden');
  end if;
end $$;

create function app.start_request(p_process_id uuid) returns uuid
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_id uuid;
begin
  -- Publishing holds this row too, so it misses no draft.
  perform from processes where id = p_process_id for share;
  perform internal.require_open_process(p_process_id);

  insert into requests (reference, process_id, version, effect, requester_id)
  select internal.reference('SOL', app.today(), nextval('request_serial')),
    id, published_version, effect, app.caller_id()
  from processes where id = p_process_id
  returning id into v_id;
  perform internal.announce_move('request', v_id);
  return v_id;
end $$;

-- The sections that a student can name: by default, those that they are taking.
create function internal.eligible_sections(p_record student_records, p_effect text) returns setof uuid
language plpgsql stable as $$
declare
  v_term record;
begin
  if p_effect = 'grade_appeal' then
    return query
      select e.section_id from course_results r join enrollments e on e.id = r.enrollment_id
      where r.record_id = p_record.id;
  elsif p_effect = 'extra_seat' then
    for v_term in
      select t.id, array_agg(distinct s.course_code) as codes
      from terms t join sections s on s.term_id = t.id
      where t.enroll_open and s.enrolled >= s.capacity
        and s.course_code = any (array(select code from courses where plan_id = p_record.plan_id))
      group by t.id
    loop
      -- A clash or a corequisite can be put right while the request waits. A prerequisite cannot.
      return query
        select (section).id from internal.check_sections(p_record, v_term.id, v_term.codes)
        where reasons::jsonb -> 0 ->> 'code' = 'full'
          and not reasons::jsonb @> '[{"code": "missing_prereq"}]';
    end loop;
  else
    return query select section_id from internal.ungraded_seats(p_record);
  end if;
end $$;

create function app.eligible_sections(p_effect text, p_record_id uuid) returns uuid[]
language sql stable security definer set search_path = public, pg_temp as $$
  select array(
    select internal.eligible_sections(internal.fitting_record(app.caller_id(), p_record_id, null), p_effect)
  )
$$;
