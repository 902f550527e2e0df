-- Publishing a closed section reopens it, and publishing a published one changes nothing.
create function app.publish_section(p_id uuid) returns jsonb
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_old sections := internal.lock_managed_section(p_id);
begin
  perform internal.refuse_obstacles(v_old, '$[*] ? (@.blocking == true)');
  update sections set status = 'published' where id = p_id;
  perform internal.announce_section(p_id, v_old);
  return app.managed_section(p_id);
end $$;

create function internal.shut_section(s sections, p_cancelled_at timestamptz, p_reason text) returns void
language plpgsql as $$
begin
  if s.status = 'draft' then
    perform app.refuse('section_is_draft');
  end if;
  update sections set status = 'closed', cancelled_at = p_cancelled_at where id = s.id;
  perform internal.announce_section(s.id, s, p_reason);
end $$;

create function app.close_section(p_id uuid) returns jsonb
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform internal.shut_section(internal.lock_managed_section(p_id), null, null);
  return app.managed_section(p_id);
end $$;

create function app.cancel_section(p_id uuid, p_reason text) returns jsonb
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_old sections := internal.lock_managed_section(p_id);
  v_facts jsonb := internal.group_facts(v_old) || jsonb_build_object('reason', p_reason);
  v_each record;
  v_stranded jsonb := '[]';
  v_changes jsonb := '[]';
begin
  if exists (
    select from enrollments e join course_results r on r.enrollment_id = e.id where e.section_id = p_id
  ) then
    perform app.refuse('section_has_results');
  end if;
  perform internal.shut_section(v_old, now(), p_reason);
  perform internal.notify(internal.class_of(p_id), 'section_cancelled', v_facts, p_by_mail => true);

  for v_each in select * from internal.drop_section(p_id, p_reason) loop
    perform internal.notify(
      array[v_each.student_id], 'corequisite_stranded',
      v_facts || jsonb_build_object('neededBy', v_each.course_name), p_by_mail => true
    );
    v_stranded := v_stranded || jsonb_build_object(
      'studentId', v_each.student_id, 'studentName', v_each.student_name, 'courseName', v_each.course_name
    );
    v_changes := v_changes || internal.one_change(
      'stranded', null, v_each.course_name, p_about => v_each.student_name
    );
  end loop;
  perform internal.log_section(v_old, v_changes);
  return app.managed_section(p_id) || jsonb_build_object('stranded', v_stranded);
end $$;
