-- Why a conferral on this record would be an exception, or null. The record may be null too.
create function internal.conferral_obstacle(p_record student_records) returns text
language plpgsql stable as $$
declare
  v_record_id uuid := p_record.id;
  v_plan_id uuid := p_record.plan_id;
begin
  if v_record_id is null or p_record.status not in ('active', 'on_leave') then
    return 'not_a_current_student';
  end if;
  return (
    select 'plan_incomplete' from internal.degree_audit(v_record_id, v_plan_id) where complete is not true
  );
end $$;

-- Whoever studies nothing else stops being a student.
create function internal.graduate_student(p_record student_records, p_reason text) returns void
language plpgsql as $$
declare
  v_courses text[] := array(
    select course_name from sections where id in (
      select section_id from internal.ungraded_seats(p_record)
      union all
      select section_id from enrollments join grade_reopenings using (section_id)
      where student_id = p_record.user_id and record_id = p_record.id and status = 'active'
    )
    order by course_name
  );
begin
  if v_courses <> '{}' then
    perform app.refuse('courses_under_way', jsonb_build_object('courses', v_courses));
  end if;
  perform internal.set_student_status(p_record, 'graduated', p_reason);
  update users set roles = array_remove(array_remove(roles, 'student'), 'graduate') || '{graduate}'
  where id = p_record.user_id and not exists (
    select from student_records where user_id = p_record.user_id and status in ('active', 'on_leave')
  );
end $$;

create function app.confer_degree(p_user_id uuid, p_program_id uuid, p_conferred_on date, p_reason text)
returns uuid
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_reason text := nullif(btrim(p_reason), '');
  v_user users;
  v_record student_records;
  v_obstacle text;
  v_degree graduates;
begin
  if internal.require_role('registrar') = p_user_id then
    perform app.refuse('own_degree');
  end if;

  -- Until commit the student takes no seat, starts no other program, and keeps their results.
  -- Someone with no record needs no such lock, and an import of thousands could not hold so many.
  perform internal.lock_student(p_user_id, app.current_term_id())
  where exists (select from student_records where user_id = p_user_id);
  select * into v_record from student_records where user_id = p_user_id and program_id = p_program_id
  order by status in ('active', 'on_leave') desc, created_at desc limit 1 for no key update;
  select * into v_user from users where id = p_user_id for update;
  if not found then
    perform app.refuse('broken_reference');
  end if;

  insert into graduates (user_id, program_id, record_id, conferred_on, full_name, occupation)
  values (
    p_user_id, p_program_id, v_record.id, coalesce(p_conferred_on, app.today()),
    internal.registered_name(p_user_id), (select occupation from graduate_profiles where id = p_user_id for share)
  )
  returning * into v_degree;
  insert into graduate_profiles (id, contact_email) values (p_user_id, v_user.email) on conflict do nothing;

  v_obstacle := internal.conferral_obstacle(v_record);
  if v_obstacle is not null and v_reason is null then
    perform app.refuse(v_obstacle);
  elsif v_record.id is not null then
    perform internal.graduate_student(v_record, v_reason);
  end if;
  perform internal.grant_role(p_user_id, 'graduate');

  perform internal.log('graduate', v_degree.id, v_degree.full_name, internal.changed_fields(
    null, to_jsonb(v_degree) || jsonb_build_object('exception', v_obstacle), '{conferred_on,exception}'
  ), v_reason);
  -- A degree from before Aulario is no news, so it sends no mail.
  perform internal.notify(
    array[p_user_id], 'degree_conferred', jsonb_build_object('program', name), v_record.id is not null
  ) from programs where id = p_program_id;
  return v_degree.id;
end $$;
