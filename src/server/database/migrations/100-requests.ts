export default /* sql */ `
create table idempotency_keys (
  -- Deferred: checked at once, it would lock the account before the write locks its place.
  user_id text not null references users on delete cascade deferrable initially deferred,
  key bytea not null, -- a hash of the method, the path and the client's key
  fingerprint bytea not null, -- a hash of what was sent
  status smallint not null,
  body text,
  created_at timestamptz not null,
  primary key (user_id, key)
);
create index on idempotency_keys using brin (created_at);

-- Unlogged: a crash may forget the counts, and no request waits for a disk because of them.
create unlogged table rate_counters (
  key text not null, -- a hash of the action and the caller
  expires_at timestamptz not null,
  count integer not null,
  primary key (key, expires_at)
);
`;
