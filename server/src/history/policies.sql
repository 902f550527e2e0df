-- Each area adds the policy for its own subjects, so a new subject starts out unreadable.
grant select on change_log to :requests;
