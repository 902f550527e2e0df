-- Kept only while the deadline stands, with that date and for that person.
create table sent_reminders (
  deadline_id uuid,
  user_id uuid references users,
  due date,
  days_before int,
  primary key (deadline_id, user_id, due, days_before)
);
