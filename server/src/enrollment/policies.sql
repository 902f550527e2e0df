-- Asked row by row, since a list of a director's sections would grow with every term.
create function app.directs_class(p_section_id uuid) returns boolean
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return exists (
    select from sections where id = p_section_id and program_id in (select app.directed_programs())
  );
end $$;

-- Requests write only through this area's functions.
grant select on enrollments to :requests;
create policy read on enrollments for select using (
  student_id = (select app.caller_id())
  or (select app.has_role('registrar'))
  -- The reason for a drop may be an illness or a sanction.
  or status = 'active' and (
    section_id in (select app.taught_sections())
    or (select app.has_role('director')) and app.directs_class(section_id)
  )
);
