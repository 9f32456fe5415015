export default /* sql */ `
create table places (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  name_en text,
  other_names text[] not null default '{}',
  category text not null
    check (category in ('building', 'architectural_element', 'sculpture', 'monumental_object')),
  kind text not null,
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  description text not null default '',
  address text not null default '',
  commune text not null default '',
  region text not null default '',
  country_code text not null default '',
  facts jsonb not null default '{}',
  opening_hours text not null default '',
  wheelchair text check (wheelchair in ('yes', 'partial', 'no')),
  website text,
  territory_id uuid references territories on delete set null,
  status text not null check (status in ('unverified', 'identified', 'certified', 'hidden')),
  hidden_reason text,
  discoverer_id text references users on delete set null,
  cover_photo_id uuid,
  parent_id uuid references places on delete set null, -- the building that an object stands in
  check_count integer not null default 0,
  prominence smallint not null default 0, -- 0 to 100: how well known, to rank equal matches
  search_text text not null,
  edited_fields text[] not null default '{}', -- set by a person, so imports leave them alone
  listed_at timestamptz, -- null while a new place is in review
  on_map boolean generated always as
    (status <> 'hidden' and listed_at is not null and parent_id is null) stored,
  created_at timestamptz not null
) with (fillfactor = 95);

-- PostGIS takes longitude first.
create function geography_at(lat double precision, lng double precision) returns geography
language sql immutable parallel safe
return st_setsrid(st_makepoint(lng, lat), 4326)::geography;

create index places_position on places using gist (geography_at(lat, lng));
create index on places (territory_id) where territory_id is not null;
create index on places (discoverer_id) where discoverer_id is not null;
create index on places (parent_id) where parent_id is not null;
create index on places (cover_photo_id) where cover_photo_id is not null;
create index places_in_review on places (created_at) where listed_at is null;

-- What outside catalogues call a place: a Mérimée reference, a Wikidata item, an authority's own id.
create table place_references (
  scheme text not null,
  reference text not null,
  place_id uuid not null references places on delete cascade,
  primary key (scheme, reference)
);
create index on place_references (place_id);

-- The id of a place that was merged into another keeps leading there.
create table place_redirects (
  old_id uuid primary key,
  place_id uuid not null references places on delete cascade
);
create index on place_redirects (place_id);

create table place_contents (
  place_id uuid not null references places on delete cascade,
  locale text not null check (locale in ('fr', 'en')),
  history text not null default '',
  use text not null default '',
  meaning text not null default '',
  credits jsonb not null default '{}', -- by section
  author_id text references users on delete set null,
  certified boolean not null default false,
  authority_name text,
  updated_at timestamptz not null,
  primary key (place_id, locale)
);
create index on place_contents (author_id) where author_id is not null;

create table photos (
  id uuid primary key default gen_random_uuid(),
  place_id uuid references places on delete set null,
  owner_id text references users on delete set null,
  state text not null default 'private' check (state in ('private', 'pending', 'public', 'hidden')),
  storage_path text not null,
  width integer not null,
  height integer not null,
  bytes integer not null default 0,
  credit jsonb, -- null for a member's photo, which goes by its owner's current name
  illustration boolean not null default false,
  taken_at timestamptz not null,
  offered_at timestamptz, -- when it was added to its place
  created_at timestamptz not null
);
create index on photos (place_id) where place_id is not null;
create index on photos (owner_id) where owner_id is not null;

alter table places add foreign key (cover_photo_id) references photos on delete set null;
`;
