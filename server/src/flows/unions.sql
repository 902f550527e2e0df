call internal.unite_views('flow');

-- Who decides on each record: `decider_id`, or without one any holder of `decider_role` but the owner.
-- The registrar stands in for an approver who is the owner, is missing, or no longer holds the role.
create view internal.flow_standings as
select f.*, approver.can_decide,
  case when approver.can_decide then f.approver_role when f.approver_role is not null then 'registrar' end
    as decider_role,
  case when approver.can_decide then f.approver_id end as decider_id
from internal.flows f, lateral (
  select case
    when f.approver_id = f.owner_id then false
    -- Only equalities tie this to the record, so a long queue hashes the staff once.
    when f.approver_id is not null then exists (
      select from users u, unnest(u.roles) held
      where u.id = f.approver_id and held = f.approver_role and not u.disabled
        and u.roles && '{teacher,director,registrar,research_officer,legal_officer}'
    )
    -- Anyone in an office decides for it. A director or a teacher must be named.
    when f.approver_role = 'research_officer'
      then not (select internal.holders_of('research_officer')) <@ array[f.owner_id]
    when f.approver_role = 'legal_officer'
      then not (select internal.holders_of('legal_officer')) <@ array[f.owner_id]
  end as can_decide
) approver;

-- What the caller is to each record. One without an owner belongs to an office, and stays within it.
create view internal.flow_parties as
select f.*,
  coalesce(f.owner_id = me.id, owner.role in ('registrar', 'research_officer', 'legal_officer'))
    and (owner.role is null or owner.role = any (me.roles)) as is_owner,
  f.approver_role is not null and f.owner_id is distinct from me.id and case
    when f.can_decide then coalesce(f.approver_id = me.id, f.approver_role = any (me.roles))
    else 'registrar' = any (me.roles)
  end as is_approver,
  me.id = any (f.watcher_ids) and (f.owner_id is not null or owner.role = any (me.roles)) as is_watcher
from internal.flow_standings f,
  (select (select id from internal.caller()) as id, (select roles from internal.caller()) as roles) me,
  lateral (select internal.flow_definition(f.subject) ->> 'ownerRole' as role) owner;
