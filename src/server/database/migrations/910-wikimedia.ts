export default /* sql */ `
create table area_fills (
  cell text primary key,
  requested_at timestamptz not null,
  filled_at timestamptz,
  revision integer not null default 0
);
create index on area_fills (requested_at);

-- One row a place, kept when done, so that a photo which staff removed is not fetched again.
create table commons_photos (
  place_id uuid primary key references places on delete cascade,
  cell text not null,
  file_name text not null,
  rank integer not null, -- within its cell, so that cells take turns
  attempts smallint not null default 0,
  done boolean not null default false,
  bytes integer not null default 0
);
create index on commons_photos (attempts, rank) where not done;
create index on commons_photos (cell) where not done;

-- When any of our servers may next call Wikimedia, and until when it asked us not to.
create table wikimedia_pace (
  next_at timestamptz not null,
  paused_until timestamptz not null
);
insert into wikimedia_pace values ('2000-01-01', '2000-01-01');
`;
