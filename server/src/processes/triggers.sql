create function internal.keep_published_version() returns trigger
language plpgsql as $$
begin
  perform app.refuse('version_published')
  from processes where id = old.process_id and published_version >= old.version;
  return coalesce(new, old);
end $$;

create trigger keep before update or delete on process_versions
  for each row execute function internal.keep_published_version();
