create function app.submit_application(
  p_program_id uuid, p_term_id uuid, p_full_name text, p_doc_number text, p_prior_school text,
  p_photo_type text, p_photo bytea
) returns uuid
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_user_id uuid := app.caller_id();
  v_term terms;
  v_id uuid;
begin
  select * into v_term from terms where id = p_term_id;
  if v_user_id is null then
    perform app.refuse('forbidden');
  elsif v_term.id is null then
    perform app.refuse('broken_reference');
  elsif not v_term.admissions_open then
    perform app.refuse('admissions_closed');
  elsif internal.ongoing_record(v_user_id, p_program_id) is not null then
    perform app.refuse('already_studying');
  end if;

  insert into applications
    (reference, user_id, email, program_id, term_id, full_name, doc_number, prior_school)
  select internal.reference('ADM', v_term.start, nextval('application_serial')),
    id, email, p_program_id, p_term_id, p_full_name, p_doc_number, p_prior_school
  from users where id = v_user_id
  returning id into v_id;
  insert into application_photos values (v_id, p_photo_type, p_photo);
  delete from application_drafts where user_id = v_user_id;

  perform internal.announce_move('application', v_id);
  return v_id;
end $$;

create function internal.ongoing_record(p_user_id uuid, p_program_id uuid) returns uuid
language sql stable as $$
  select id from student_records
  where user_id = p_user_id and program_id = p_program_id and status in ('active', 'on_leave')
$$;

create function internal.matriculate_applicant(p_application applications) returns uuid
language plpgsql as $$
declare
  v_plan_id uuid := (select current_plan_id from program_details where id = p_application.program_id);
begin
  if v_plan_id is null then
    perform app.refuse('plan_not_published');
  end if;
  -- Otherwise a graduate could lend their account to an applicant, and with it their degree.
  update users set full_name = p_application.full_name, doc_number = p_application.doc_number
  where id = p_application.user_id
    and (internal.registered_name(id) in ('', p_application.full_name)
      or not exists (select from internal.certifiable(p_application.user_id)));

  -- The registrar may have made the record by hand since the admission.
  return coalesce(
    internal.ongoing_record(p_application.user_id, p_application.program_id),
    app.matriculate(p_application.user_id, v_plan_id, p_application.term_id, null)
  );
end $$;

create function internal.move_application(p_id uuid, p_move text, p_to text, p_comment text) returns void
language plpgsql as $$
begin
  case p_move
    when 'withdraw' then
      update applications set withdrawn_at = now(), moved_at = now() where id = p_id;
    when 'lapse' then
      update applications set withdrawn_at = now(), note = coalesce(p_comment, ''), moved_at = now() where id = p_id;
    when 'matriculate' then
      update applications a set student_record_id = internal.matriculate_applicant(a), moved_at = now()
      where id = p_id;
    else
      update applications set status = p_to, note = coalesce(p_comment, ''), moved_at = now()
      where id = p_id;
  end case;
end $$;
