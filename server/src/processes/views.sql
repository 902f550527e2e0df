-- In the caller's language, where the process has it.
create view process_version_details with (security_invoker) as
select p.id, v.version, p.effect, coalesce(v.names ->> language, v.name) as name,
  coalesce(v.descriptions ->> language, v.description) as description, v.open_to, v.steps,
  to_jsonb(array(
    select field - 'labels'
      || jsonb_build_object('label', coalesce(field -> 'labels' -> language, field -> 'label'))
    from jsonb_array_elements(v.fields) field
  )) as fields
from process_versions v
join processes p on p.id = v.process_id
cross join (select (select app.caller_language()) as language) reader;

create view process_details with (security_invoker) as
select v.*, p.published_version, case p.state when 'revised' then 'published' else p.state end as status,
  p.state, app.open_moves('process', p.id, p.state) as moves
from processes p
join process_version_details v on (v.id, v.version) = (p.id, p.latest_version);

create view open_process_details with (security_invoker) as
select v.*
from processes p
join process_version_details v on (v.id, v.version) = (p.id, p.published_version)
where not p.retired and exists (select from unnest(v.open_to) role where app.has_role(role));

create view internal.process_flow as
select p.id, p.state, p.moved_at as since,
  (select name from process_version_details v where (v.id, v.version) = (p.id, p.latest_version))
from processes p;
