create table change_log (
  id bigint generated always as identity primary key,
  at timestamptz not null default now(),
  actor_id uuid,
  subject text not null,
  subject_id uuid not null,
  subject_name text not null,
  changes jsonb not null,
  reason text
);
create index change_log_by_record on change_log (subject_id, id);
create index change_log_by_subject on change_log (subject, id);
