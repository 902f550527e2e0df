create extension if not exists btree_gin;
create extension if not exists btree_gist;
create extension if not exists pg_trgm;
create extension if not exists unaccent;

-- Text as search and unique names compare it: without case or accents.
create function fold(text) returns text
language sql immutable strict parallel safe
return lower(public.unaccent('public.unaccent', $1));

create table installation (
  only_row boolean primary key default true check (only_row),
  rules_hash bytea not null,
  server_key_hash bytea not null
);
