create view graduate_details with (security_invoker) as
select g.id, g.user_id, g.full_name, g.program_id, program.name as program_name, g.conferred_on, g.record_id,
  p.id is not null as shows_details,
  p.contact_email, p.phone, p.city, p.occupation, p.employer, p.job_title, p.updated_at
from graduates g
join programs program on program.id = g.program_id
left join graduate_profiles p on p.id = g.user_id;
