create view person_details with (security_invoker) as
select id, email, full_name, doc_number, language, roles, disabled, created_at from users;
