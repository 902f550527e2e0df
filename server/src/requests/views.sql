create view section_choice_details with (security_invoker) as
select s.id, s.course_name, s.group_label, t.name as term_name, app.person_name(s.teacher_id) as teacher_name
from sections s
join terms t on t.id = s.term_id;

create view request_summaries with (security_invoker) as
select r.id, r.reference, r.process_id, v.name,
  r.requester_id, app.person_name(r.requester_id) as requester_name,
  (
    select jsonb_build_object(
      'id', s.id, 'courseName', course_name, 'groupLabel', group_label, 'termName', term_name,
      'teacherName', teacher_name
    )
    from section_choice_details s
    where s.id = (
      select (r.answers ->> (key #>> '{}'))::uuid
      from jsonb_path_query(v.fields, '$ ? (@.type == "section").key') key
    )
  ) as section,
  r.status, r.step, jsonb_array_length(v.steps) as step_count, r.approver_role, r.due, r.comment,
  r.moved_at as since
from requests r
join process_version_details v on (v.id, v.version) = (r.process_id, r.version);

create view request_details with (security_invoker) as
select s.*, to_jsonb(v) - 'open_to' || jsonb_build_object('openTo', v.open_to) as process, r.answers,
  to_jsonb(array(
    select jsonb_build_object(
      'id', a.id, 'key', a.key, 'name', a.name, 'mimeType', a.mime_type, 'bytes', octet_length(a.content)
    )
    from request_attachments a where a.request_id = r.id order by a.key
  )) as attachments,
  r.record_id, p.name as program_name, parties.*, r.appealed_score, r.reviewed_score,
  (
    select jsonb_build_object(
      'enrolled', wanted.enrolled, 'capacity', wanted.capacity, 'waiting', wanted.waiting,
      'roomCapacity', (select capacity from rooms where id = wanted.room_id)
    )
    from sections wanted
    where wanted.id = r.section_id and r.effect = 'extra_seat' and r.status = 'submitted'
  ) as seats,
  r.status as state, app.open_moves('request', r.id, r.status) as moves
from request_summaries s
join requests r using (id)
join process_version_details v on (v.id, v.version) = (r.process_id, r.version)
left join programs p on p.id = r.program_id
cross join app.request_parties(r.id) parties;

create view internal.request_standing as
select r.id, r.status as state,
  coalesce(v.names ->> (select app.caller_language()), v.name) as name, v.names,
  u.full_name || ' · ' || r.reference as detail, r.search_text, r.moved_at as since,
  r.requester_id as owner_id, r.approver_role,
  case r.approver_role when 'director' then p.director_id when 'teacher' then s.teacher_id end as approver_id,
  r.due, r.reference
from requests r
left join process_versions v using (process_id, version)
left join users u on u.id = r.requester_id
left join programs p on p.id = r.program_id
left join sections s on s.id = case r.approver_role when 'teacher' then r.section_id end;

create view internal.request_flow as
select id, state, name, names, detail, name as own_name, reference as own_detail,
  search_text, since, owner_id, approver_role, approver_id
from internal.request_standing;

-- Only the overdue, or a phone would fill with alerts for steps that a colleague decides in time.
create view internal.request_deadline as
select id, id as record_id, due, detail as name,
  nullif(approver_id, owner_id) as owner_id, approver_role as owner_role,
  case when approver_role like '%officer' then internal.request_decider(id) else 'registrar' end as office,
  '{-1,-7}'::int[] as days_before
from internal.request_standing
where state = 'submitted' and due < (select app.today());
