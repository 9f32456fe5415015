export default /* sql */ `
create extension if not exists postgis;

create table users (
  id text primary key, -- Cognito's "sub"
  cognito_username text not null,
  email text,
  display_name text not null,
  avatar_url text,
  role text not null default 'member' check (role in ('member', 'professional', 'admin')),
  points integer not null default 0,
  status text not null default 'discoverer'
    check (status in ('discoverer', 'enthusiast', 'connoisseur', 'expert')),
  locale text not null default 'fr' check (locale in ('fr', 'en')),
  sample boolean not null default false,
  suspended_at timestamptz,
  created_at timestamptz not null
);

-- A token outlives its account, and must not bring it back.
create table deleted_accounts (
  id text primary key,
  deleted_at timestamptz not null
);

create table status_thresholds (
  status text primary key,
  points integer not null check (points >= 0)
);
insert into status_thresholds
values ('discoverer', 0), ('enthusiast', 100), ('connoisseur', 500), ('expert', 1500);

create table territories (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  boundary geometry(MultiPolygon, 4326) not null,
  area_m2 double precision generated always as (st_area(boundary::geography)) stored,
  created_at timestamptz not null
);
create index on territories using gist (boundary);

create function territory_at(lat double precision, lng double precision) returns uuid
language sql stable parallel safe
return (
  select id from territories
  where st_intersects(boundary, st_setsrid(st_makepoint(lng, lat), 4326))
  order by area_m2, id
  limit 1
);

-- Every pair of territories of which one lies in the other, at any depth.
create table territory_nestings (
  outer_id uuid not null references territories on delete cascade,
  inner_id uuid not null references territories on delete cascade,
  primary key (outer_id, inner_id)
);

create table territory_grants (
  user_id text not null references users on delete cascade,
  territory_id uuid not null references territories on delete cascade,
  primary key (user_id, territory_id)
);

-- Where each professional may act, and the grant that lets them.
create view territory_reach as
  select user_id, territory_id, territory_id as granted_id from territory_grants
  union all
  select user_id, inner_id, outer_id from territory_grants join territory_nestings on outer_id = territory_id;
`;
