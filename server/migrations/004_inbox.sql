create table notifications (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  kind text not null,
  facts jsonb not null,
  read boolean not null default false,
  created_at timestamptz not null default clock_timestamp()
);
create index notifications_by_user on notifications (user_id, created_at, id);
