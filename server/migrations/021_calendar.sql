create table calendar_feeds (
  user_id uuid primary key references users,
  -- With APP_SECRET it gives the address's token, so its owner can see the address again.
  seed uuid not null,
  token_hash bytea not null unique
);
