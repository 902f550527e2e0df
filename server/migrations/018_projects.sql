create table projects (
  id uuid primary key default gen_random_uuid(),
  type text not null check (type in ('research', 'extension')),
  title text not null,
  objective text,
  leader_id uuid not null references users,
  member_ids uuid[] not null default '{}',
  budget numeric(14, 2) not null check (budget >= 0 and budget <> 'NaN'),
  start date not null,
  "end" date not null,
  status text not null default 'draft'
    check (status in ('draft', 'submitted', 'approved', 'active', 'closed')),
  -- Until then only its team sees it.
  ever_submitted boolean not null default false,
  return_comment text,
  created_at timestamptz not null default clock_timestamp(),
  moved_at timestamptz not null default clock_timestamp(),
  search_text text not null generated always as (fold(title)) stored,
  constraint project_ends_before_start check (start <= "end"),
  check (ever_submitted or status = 'draft')
);
create index projects_by_age on projects (created_at, id);
create index projects_by_status on projects (status, type) include (budget);
create index projects_by_leader on projects (leader_id);
create index projects_by_member on projects using gin (member_ids);
create index projects_by_text on projects using gin (search_text gin_trgm_ops);

create table deliverables (
  id uuid primary key default gen_random_uuid(),
  project_id uuid not null references projects on delete cascade,
  title text not null,
  due date not null,
  done boolean not null default false
);
create index deliverables_by_project on deliverables (project_id, due);
create index deliverables_open on deliverables (due, id) include (project_id) where not done;
