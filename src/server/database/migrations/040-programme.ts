export default /* sql */ `
create table events (
  id uuid primary key default gen_random_uuid(),
  place_id uuid not null references places on delete cascade,
  series_id uuid, -- shared by the occurrences of a repeated event
  type text not null check (type in ('guided_tour', 'exhibition', 'other')),
  title text not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at >= starts_at),
  time_zone text not null,
  all_day boolean not null default false,
  booking_url text,
  cancelled boolean not null default false,
  edited_at timestamptz, -- set when a person changes it, so its feed leaves it alone
  sample boolean not null default false,
  created_at timestamptz not null
);
create index on events (place_id, ends_at);
create index on events (series_id) where series_id is not null;

create table campaigns (
  id uuid primary key default gen_random_uuid(),
  place_id uuid not null references places on delete cascade,
  proposer_id text references users on delete set null,
  title text not null,
  description text not null default '',
  target_eur integer not null check (target_eur > 0),
  raised_eur integer not null default 0 check (raised_eur >= 0),
  deadline date not null,
  external_url text not null,
  state text not null default 'draft' check (state in ('draft', 'active', 'closed')),
  sample boolean not null default false,
  created_at timestamptz not null
);
create index on campaigns (place_id);
create index on campaigns (proposer_id);
create index on campaigns (state, deadline);
`;
