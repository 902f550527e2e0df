create function internal.waiting_facts(w waitlist_entries, s sections) returns jsonb
language sql stable as $$
  select internal.group_facts(s) || jsonb_build_object('recordId', w.record_id)
$$;

-- The student keeps their place, and hears of each reason once.
create function internal.pass_over(w waitlist_entries, s sections, p_reasons jsonb) returns void
language plpgsql as $$
declare
  v_codes text[] := array(select reason ->> 'code' from jsonb_array_elements(p_reasons) reason);
begin
  if not v_codes <@ w.told_codes then
    update waitlist_entries set told_codes = told_codes || v_codes
    where section_id = s.id and ticket = w.ticket;
    perform internal.notify(
      array[w.student_id], 'waitlist_passed_over',
      internal.waiting_facts(w, s) || jsonb_build_object('reasons', p_reasons), p_by_mail => true
    );
  end if;
end $$;

-- Gives a section's free seats to the first in line who pass the check.
-- The caller holds the section's row, and either the locks of its heirs or the term's timetable lock.
create function internal.serve_waitlist(p_section_id uuid) returns void
language plpgsql as $$
declare
  v_section sections := (select s from sections s where s.id = p_section_id);
  v_free int := v_section.capacity - v_section.enrolled;
  v_entry waitlist_entries;
  v_record student_records;
  v_reasons jsonb;
begin
  for v_entry in select * from waitlist_entries where section_id = p_section_id order by ticket loop
    exit when v_free = 0;
    select * into v_record from student_records where id = v_entry.record_id;
    v_reasons := internal.claim_seat(v_record, v_section);
    if v_reasons <> '[]' then
      perform internal.pass_over(v_entry, v_section, v_reasons);
      continue;
    end if;

    v_free := v_free - 1;
    perform internal.notify(
      array[v_entry.student_id], 'waitlist_seated', internal.waiting_facts(v_entry, v_section),
      p_by_mail => true
    );
    -- With no actor: internal.log would name whoever happened to free the seat.
    insert into change_log (subject, subject_id, subject_name, changes)
    values ('student_record', v_record.id, v_record.student_code, internal.one_change(
      'enrollment', 'waiting', 'active', p_about => v_section.course_name
    ));
  end loop;
end $$;

create function internal.end_waitlists(p_section_ids uuid[]) returns void
language plpgsql as $$
begin
  perform internal.lock_sections(p_section_ids);
  perform internal.notify(
    array(select student_id from waitlist_entries where section_id = s.id), 'waitlist_ended',
    internal.group_facts(s), p_by_mail => true
  ) from sections s where s.id = any (p_section_ids);
  delete from waitlist_entries where section_id = any (p_section_ids);
end $$;
