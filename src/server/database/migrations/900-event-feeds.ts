export default /* sql */ `
create table event_feeds (
  id uuid primary key default gen_random_uuid(),
  owner_id text references users on delete cascade, -- null for the command line's
  name text not null,
  url text, -- null for a file
  place_id uuid references places on delete cascade, -- where all its events go, if one was chosen
  report jsonb not null default '{}',
  failure text,
  refreshed_at timestamptz not null,
  attempted_at timestamptz not null
);
create index on event_feeds (owner_id);
create index on event_feeds (place_id);

create table feed_venues (
  id uuid primary key default gen_random_uuid(),
  feed_id uuid not null references event_feeds on delete cascade,
  key text not null,
  name text not null,
  address text not null,
  lat double precision,
  lng double precision,
  place_id uuid references places on delete set null,
  ignored boolean not null default false,
  occurrences jsonb not null, -- as last read, so that a decision takes effect at once
  unique (feed_id, key)
);
create index on feed_venues (place_id);

alter table events
  add feed_id uuid references event_feeds on delete set null,
  add source_key text;
create index on events (feed_id) where feed_id is not null;
create index on events (source_key) where source_key is not null;
`;
