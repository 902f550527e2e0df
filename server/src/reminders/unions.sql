call internal.unite_views('deadline');

-- Each reminder that an open deadline calls for, past or to come.
create view internal.reminders as
select d.subject, d.id as deadline_id, d.record_id, d.name, d.due, d.owner_id, d.office,
  user_id, step.days_before
from internal.deadlines d
left join users u on u.id = d.owner_id and d.owner_role = any (u.roles) and not u.disabled
  -- Lets the join read the staff alone, and not every account.
  and u.roles && '{teacher,director,registrar,research_officer,legal_officer}',
  unnest(case when u.id is null then internal.holders_of(d.office) else array[u.id] end) user_id,
  unnest(coalesce(d.days_before, '{7,1,0}')) step (days_before);
