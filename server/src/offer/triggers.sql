create function internal.store_section_json() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  new.json_members := internal.section_members(new);
  return new;
end $$;

create trigger store_json
  before insert or update of group_label, teacher_id, room_id, capacity, status, cancelled_at, json_members
  on sections for each row execute function internal.store_section_json();

create function internal.follow_section_part() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform internal.rewrite_sections(array[old.section_id, new.section_id]);
  return null;
end $$;

create trigger follow after insert or update or delete on slots
  for each row execute function internal.follow_section_part();
create trigger follow after insert or update or delete on section_co_teachers
  for each row execute function internal.follow_section_part();

create function internal.follow_teacher_name() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform internal.rewrite_sections(array(
    select id from sections where teacher_id = new.id
    union select section_id from section_co_teachers where teacher_id = new.id
  ));
  return null;
end $$;

create trigger name_in_sections after update of full_name on users
  for each row when (new.full_name <> old.full_name) execute function internal.follow_teacher_name();

create function internal.follow_room_name() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform internal.rewrite_sections(array(
    select id from sections where room_id = new.id union select section_id from slots where room_id = new.id
  ));
  return null;
end $$;

create trigger name_in_sections after update of name on rooms
  for each row when (new.name <> old.name) execute function internal.follow_room_name();
