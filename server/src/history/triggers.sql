create trigger append_only before update or delete or truncate on change_log
  for each statement execute function internal.refuse_change('forbidden');
