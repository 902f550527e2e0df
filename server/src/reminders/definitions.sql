-- A flow's area gets reminders and an agenda from one view of its open deadlines, named
-- internal.<subject>_deadline, with the columns below that it needs.
create type internal.deadline as (
  id uuid,
  -- The record that a reminder opens.
  record_id uuid,
  due date,
  -- What a reminder calls it. This reaches e-mail and a locked phone.
  name text,
  -- What the agenda calls it and its record. Without a title it stays out of the agenda.
  title text,
  record_title text,
  -- Who is reminded, while they hold `owner_role`, a role of the staff, and their account is in use.
  owner_id uuid,
  owner_role text,
  -- The role that is reminded otherwise. Its holders see every such deadline in their agenda.
  office text,
  -- When to remind, if not at {7,1,0}. With {-1}, only once it is overdue.
  days_before int[]
);

-- Reminders go out from this hour at the institution, and for the next twelve.
create function internal.reminder_hour() returns time
language sql immutable
return time '08:00';
