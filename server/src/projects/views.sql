create view project_summaries with (security_invoker) as
select p.id, p.type, p.title, p.leader_id, app.person_name(p.leader_id) as leader_name, p.member_ids,
  p.budget, p.start, p."end", p.status, progress.*
from projects p, lateral (
  select count(*) as deliverable_count, count(*) filter (where done) as delivered_count,
    min(due) filter (where not done) as next_due
  from deliverables where project_id = p.id
) progress;

create view project_details with (security_invoker) as
select s.*, p.objective, p.return_comment,
  p.status as state, app.open_moves('project', p.id, p.status) as moves,
  app.editable_in_project(p.id, p.status) as editable,
  to_jsonb(array(
    select jsonb_build_object('id', member, 'fullName', app.person_name(member))
    from unnest(p.member_ids) member
  )) as members,
  to_jsonb(array(
    select to_jsonb(d) - 'project_id' || jsonb_build_object('projectId', p.id)
    from deliverables d where d.project_id = p.id order by d.due, d.id
  )) as deliverables
from project_summaries s
join projects p using (id);

create view internal.project_flow as
select p.id, p.status as state, p.title as name, u.full_name as detail, p.title as own_name, p.moved_at as since,
  p.search_text || ' ' || left(u.search_text, -length(u.email)) collate "default" as search_text,
  p.leader_id as owner_id, p.member_ids as watcher_ids,
  case when p.ever_submitted then 'research_officer' end as approver_role
from projects p
left join users u on u.id = p.leader_id;

create view internal.project_deadline as
select d.id, p.id as record_id, d.due, d.title || ' · ' || p.title as name, d.title, p.title as record_title,
  p.leader_id as owner_id, 'teacher' as owner_role, 'research_officer' as office
from deliverables d
join projects p on p.id = d.project_id
where not d.done and p.status in ('approved', 'active');
