create sequence application_serial;

create table applications (
  id uuid primary key default gen_random_uuid(),
  reference text not null unique,
  user_id uuid not null references users,
  program_id uuid not null references programs,
  term_id uuid not null references terms,
  full_name text not null,
  email text not null,
  doc_number text not null,
  prior_school text not null,
  status text not null default 'submitted'
    check (status in ('submitted', 'under_review', 'admitted', 'rejected')),
  note text not null default '',
  withdrawn_at timestamptz,
  student_record_id uuid references student_records,
  -- Also when the applicant consented to the use of their data, since none is taken without that.
  created_at timestamptz not null default clock_timestamp(),
  moved_at timestamptz not null default clock_timestamp(),
  state text not null generated always as (
    case
      when withdrawn_at is not null then 'withdrawn'
      when student_record_id is not null then 'matriculated'
      else status
    end
  ) stored,
  search_text text not null generated always as (
    fold(full_name || ' ' || reference || ' ' || doc_number || ' ' || coalesce(document_key(doc_number), ''))
  ) stored
);
create unique index already_applied on applications (user_id, program_id, term_id)
  where status <> 'rejected' and withdrawn_at is null;
create index applications_by_user on applications (user_id, created_at, id);
create index applications_by_age on applications (created_at, id);
create index applications_by_term_and_age on applications (term_id, created_at, id);
create index applications_by_term on applications (term_id, program_id, state, status);
create index applications_by_state on applications (state, program_id) include (user_id, moved_at, id);
create index applications_by_text on applications using gin (search_text gin_trgm_ops);

create table application_photos (
  application_id uuid primary key references applications,
  media_type text not null check (media_type in ('image/jpeg', 'image/png')),
  bytes bytea not null
);
-- Already compressed.
alter table application_photos alter bytes set storage external;

create table application_drafts (
  user_id uuid primary key references users,
  program_id uuid references programs,
  term_id uuid references terms,
  full_name text not null,
  doc_number text not null,
  prior_school text not null
);
