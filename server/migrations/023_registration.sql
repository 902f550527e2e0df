create type turn_basis as enum ('credits', 'average');

-- Null while off. They are on the row that the enrollment check reads anyway, so being off is free.
alter table terms add credit_limit int check (credit_limit > 0), add turn_basis turn_basis;

-- A student's turn is the one with the highest minimum that they reach. The last one's is zero.
create table enrollment_turns (
  term_id uuid references terms,
  minimum numeric(6, 2) check (minimum >= 0),
  -- On the institution's clock.
  date date not null,
  start_min int not null check (start_min between 0 and 1439),
  primary key (term_id, minimum)
);

-- Lifting a hold removes it. The change log keeps its history.
create table holds (
  id uuid primary key default gen_random_uuid(),
  record_id uuid not null references student_records,
  reason text not null check (btrim(reason) <> ''),
  created_at timestamptz not null default now()
);
create index holds_by_record on holds (record_id);
create index holds_by_age on holds (created_at, id);
