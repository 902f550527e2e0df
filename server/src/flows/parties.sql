-- Any of `owner`, `approver` and `watcher`. None for a stranger, as for a record that does not exist.
create function internal.parts_played(p_subject text, p_id uuid) returns text[]
language plpgsql stable as $$
begin
  return array(
    select part
    from internal.flow_record(p_subject, p_id) f, internal.caller() me, internal.parts_in(f, me.id, me.roles),
      lateral (values ('owner', is_owner), ('approver', is_approver), ('watcher', is_watcher))
        p (part, plays)
    where plays
  );
end $$;

-- For a *_details view: the moves that the caller can make on a record in that state.
create function app.open_moves(p_subject text, p_id uuid, p_state text) returns text[]
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  v_parts text[] := internal.parts_played(p_subject, p_id);
begin
  return array(
    select key from jsonb_each(internal.flow_definition(p_subject) -> 'moves')
    where value -> 'from' ? p_state and value -> 'by' ?| v_parts
    order by key
  );
end $$;

create function app.reads_flow_log(p_subject text, p_id uuid) returns boolean
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  v_flow jsonb := internal.flow_definition(p_subject);
begin
  return v_flow is not null and (
    v_flow @> '{"registrarReadsLog": true}' and app.has_role('registrar')
    or internal.parts_played(p_subject, p_id) <> '{}'
  );
end $$;

-- Takes the columns of internal.flow_standings.
create function internal.deciders(p_decider_id uuid, p_decider_role text, p_owner_id uuid) returns uuid[]
language plpgsql stable as $$
begin
  return array_remove(
    case when p_decider_id is null then internal.holders_of(p_decider_role) else array[p_decider_id] end,
    p_owner_id
  );
end $$;

-- For records whose approver changed without a move. Each heir gets one notice, however many wait.
create function internal.announce_handover(p_ids uuid[]) returns void
language plpgsql strict set jit = off as $$
begin
  perform internal.notify(array[heir], 'approvals_handed_over', jsonb_build_object(
    'count', count(*), 'subject', min(f.subject), 'id', min(f.id::text)
  ))
  from internal.flow_standings f, unnest(internal.deciders(f.decider_id, f.decider_role, f.owner_id)) heir
  where f.id = any (p_ids) and f.state = any (internal.pending_states(f.subject))
  group by heir;
end $$;
