create view certificate_details with (security_invoker) as
select id, code, kind, language, user_id, facts ->> 'fullName' as full_name,
  facts ->> 'programName' as program_name, issued_at, revoked_at, revoke_reason
from certificates;
