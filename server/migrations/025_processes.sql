create table processes (
  id uuid primary key default gen_random_uuid(),
  -- What the last approval does. Only the built-in processes have one.
  effect text unique,
  latest_version int not null default 1,
  published_version int,
  retired boolean not null default false,
  moved_at timestamptz not null default clock_timestamp(),
  state text not null generated always as (
    case
      when retired then 'retired'
      when published_version is null then 'draft'
      when published_version < latest_version then 'revised'
      else 'published'
    end
  ) stored,
  check (latest_version - coalesce(published_version, 0) in (0, 1))
);

create table process_versions (
  process_id uuid references processes on delete cascade,
  version int,
  name text not null,
  description text,
  open_to text[] not null constraint open_to_nobody check (open_to <> '{}'),
  fields jsonb not null,
  steps jsonb not null constraint no_steps check (jsonb_array_length(steps) > 0),
  -- A built-in process has its words by language, here and in each field's `labels`.
  names jsonb,
  descriptions jsonb,
  primary key (process_id, version)
);

create sequence request_serial;

create table requests (
  id uuid primary key default gen_random_uuid(),
  reference text not null unique,
  process_id uuid not null,
  version int not null,
  effect text,
  requester_id uuid not null references users,
  record_id uuid,
  answers jsonb not null default '{}' check (jsonb_typeof(answers) = 'object'),
  status text not null default 'draft'
    check (status in ('draft', 'submitted', 'returned', 'approved', 'rejected', 'withdrawn')),
  -- Whose director and whose teacher decide. Both are fixed at each submission.
  program_id uuid references programs,
  section_id uuid references sections,
  -- An appeal's final score before the review, and once the grades came back.
  appealed_score numeric(2, 1),
  reviewed_score numeric(2, 1),
  step int,
  approver_role text,
  due date,
  comment text,
  search_text text not null default '',
  moved_at timestamptz not null default clock_timestamp(),
  foreign key (process_id, version) references process_versions,
  foreign key (requester_id, record_id) references student_records (user_id, id),
  check ((status = 'draft') = (approver_role is null)),
  check ((status = 'submitted') = (due is not null))
);
create index requests_by_requester on requests (requester_id, moved_at, id);
create index requests_by_version on requests (process_id, version, status);
create index requests_by_section on requests (section_id) where section_id is not null;
create index requests_waiting on requests (approver_role, due) where status = 'submitted';
create index requests_by_text on requests using gin (search_text gin_trgm_ops);
create unique index already_requested on requests (effect, record_id, coalesce(section_id, record_id))
  where status = 'submitted' and effect is not null;

create table request_attachments (
  id uuid primary key default gen_random_uuid(),
  request_id uuid not null references requests on delete cascade,
  key text not null,
  name text not null,
  mime_type text not null check (mime_type in ('application/pdf', 'image/jpeg', 'image/png')),
  content bytea not null,
  unique (request_id, key)
);
-- Already compressed.
alter table request_attachments alter content set storage external;

-- Each person's latest decision on a request. The change log holds what they decided.
create table request_decisions (
  request_id uuid references requests,
  user_id uuid references users,
  role text not null,
  decided_at timestamptz not null default clock_timestamp(),
  primary key (request_id, user_id)
);
create index request_decisions_by_user on request_decisions (user_id, decided_at, request_id);

with built_in (effect, first_role, name_es, name_en, description_es, description_en) as (
  values
    (
      'grade_appeal', 'teacher', 'Revisión de calificación', 'Grade appeal',
      'Pide que revisen tu nota definitiva. Si se aprueba, el docente podrá corregirla.',
      'Ask for a final grade to be reviewed. If approved, the teacher can correct it.'
    ),
    (
      'late_drop', 'director', 'Cancelación extemporánea', 'Late drop',
      'Cancela una asignatura fuera de plazo, mientras no tenga nota definitiva.',
      'Drop a course after the deadline, while it has no final grade.'
    ),
    (
      'extra_seat', 'director', 'Sobrecupo', 'Extra seat',
      'Pide un cupo en un grupo lleno mientras la matrícula esté abierta.',
      'Ask for a seat in a full section while enrollment is open.'
    ),
    (
      'leave_of_absence', 'director', 'Reserva de cupo', 'Leave of absence',
      'Haz una pausa en tu programa. Se cancelarán tus asignaturas sin nota definitiva.',
      'Take a break from your program. Your courses without a final grade are dropped.'
    )
),
made as (
  insert into processes (effect, published_version) select effect, 1 from built_in returning id, effect
)
insert into process_versions
  (process_id, version, name, description, names, descriptions, open_to, fields, steps)
select id, 1, name_es, description_es,
  jsonb_build_object('es', name_es, 'en', name_en),
  jsonb_build_object('es', description_es, 'en', description_en),
  '{student}',
  case when effect = 'leave_of_absence' then '[]' else '[
    {"key": "sectionId", "type": "section", "required": true, "labels": {"es": "Asignatura", "en": "Course"}}
  ]' end::jsonb || '[
    {"key": "reason", "type": "text", "required": true, "labels": {"es": "Motivo", "en": "Reason"}},
    {"key": "proof", "type": "attachment", "required": false, "labels": {"es": "Soporte", "en": "Evidence"}}
  ]',
  jsonb_build_array(jsonb_build_object('role', first_role, 'days', 5)) || '{"role": "registrar", "days": 5}'
from built_in join made using (effect);
