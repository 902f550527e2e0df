-- Starts a change to a recognised result. A graded one changes only through its grade book.
create function internal.edit_recognised_result(p_id uuid, p_reason text) returns course_results
language plpgsql as $$
declare
  v_result course_results;
begin
  perform internal.edit_record((select record_id from course_results where id = p_id), p_reason);
  select * into v_result from course_results where id = p_id;
  if not found then
    perform app.refuse('not_found');
  elsif v_result.enrollment_id is not null then
    perform app.refuse('graded_result');
  end if;
  return v_result;
end $$;

-- Logs and tells what became of a result. `p_new` is null when it was annulled.
create function internal.report_amended_result(p_old course_results, p_new course_results, p_reason text)
returns void
language plpgsql as $$
declare
  v_record student_records := (select r from student_records r where id = p_old.record_id);
  v_term text := (select name from terms where id = p_old.term_id);
  v_annulled boolean := p_new.id is null;
  v_changes jsonb := to_jsonb(array(
    select to_jsonb(change) from (values
      ('recognisedScore', p_old.course_name || ' · ' || v_term, internal.logged_score(p_old.final_score),
        case when v_annulled then '"annulled"' else internal.logged_score(p_new.final_score) end),
      ('recognisedTerm', p_old.course_name, to_jsonb(v_term),
        (select to_jsonb(name) from terms where id = p_new.term_id))
    ) change (field, about, old, new)
    where change.old <> change.new
  ));
begin
  if v_changes = '[]' then
    return;
  end if;
  perform internal.log('student_record', v_record.id, v_record.student_code,
    v_changes || internal.flag_lost_pass(v_record, p_old), p_reason);
  perform internal.notify(array[v_record.user_id], 'recognised_result_amended', jsonb_build_object(
    'recordId', v_record.id, 'course', p_old.course_name, 'annulled', v_annulled, 'reason', p_reason
  ), p_by_mail => true);
end $$;

create function app.correct_recognised_result(p_id uuid, p_term_id uuid, p_score numeric, p_reason text)
returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_old course_results := internal.edit_recognised_result(p_id, p_reason);
  v_new course_results;
begin
  perform app.refuse('result_repeated') from student_records
  where id = v_old.record_id and p_term_id <> v_old.term_id
    and exists (select from internal.attempts_in_term(user_id, id, p_term_id, v_old.course_code));

  update course_results
  set term_id = p_term_id, final_score = p_score, passed = coalesce(p_score >= 3.0, true)
  where id = p_id returning * into v_new;
  perform internal.report_amended_result(v_old, v_new, p_reason);
end $$;

-- The result leaves the transcript, and the log keeps what it was.
create function app.annul_recognised_result(p_id uuid, p_reason text) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  v_old course_results := internal.edit_recognised_result(p_id, p_reason);
begin
  delete from course_results where id = p_id;
  perform internal.report_amended_result(v_old, null, p_reason);
end $$;
