grant select on imports to :requests;
create policy own on imports for select using (user_id = (select app.caller_id()));

grant select, insert (section_id, term_id, reference), update (reference) on section_references to :requests;
create policy manage on section_references using (
  (select program_id from sections s where s.id = section_id and s.term_id = section_references.term_id)
    in (select app.directed_programs())
);
