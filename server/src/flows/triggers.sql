create function internal.hand_over_program() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform internal.announce_handover(array_agg(id)) from internal.flows
  where state = any (internal.pending_states(subject))
    and approver_role = 'director' and approver_id is not distinct from new.director_id;
  return null;
end $$;

create trigger hand_over after update of director_id on programs
  for each row when (new.director_id is distinct from old.director_id)
  execute function internal.hand_over_program();

-- The registrar inherits from a named approver, and from an office's last member.
create function internal.hand_over_roles() returns trigger
language plpgsql security definer set search_path = public, pg_temp set jit = off as $$
begin
  perform internal.announce_handover(array_agg(id)) from internal.flow_standings
  where state = any (internal.pending_states(subject))
    and not can_decide and coalesce(approver_id, new.id) = new.id and owner_id is distinct from new.id
    and approver_role = any (old.roles) and (new.disabled or approver_role <> all (new.roles));
  return null;
end $$;

create trigger hand_over after update of roles, disabled on users
  for each row when (
    not old.disabled and old.roles && '{teacher,director,research_officer,legal_officer}'
    and (new.disabled or not new.roles @> old.roles)
  )
  execute function internal.hand_over_roles();
