export default /* sql */ `
alter table territories add circle jsonb; -- set when the boundary was drawn as one

-- Boundaries cut into small polygons: testing a point against a whole coastline is too slow.
create table territory_pieces (
  territory_id uuid not null references territories on delete cascade,
  area_m2 double precision not null, -- the whole territory's
  piece geometry not null
);
create index on territory_pieces using gist (piece);
create index on territory_pieces (territory_id);

create function cut_territory() returns trigger language plpgsql as $$
begin
  delete from territory_pieces where territory_id = new.id;
  insert into territory_pieces
  select new.id, new.area_m2, st_subdivide(st_segmentize(new.boundary, 0.5), 64);
  return null;
end $$;
create trigger cut_territory after insert or update of boundary on territories
for each row execute function cut_territory();

create or replace function territory_at(lat double precision, lng double precision) returns uuid
language sql stable parallel safe
return (
  select territory_id from territory_pieces
  where st_intersects(piece, st_setsrid(st_makepoint(lng, lat), 4326))
  order by area_m2, territory_id
  limit 1
);

create index on territory_nestings (inner_id);
create index on territory_grants (territory_id);

-- For finding accounts and territories by any part of a name, whatever its accents and case.
create extension if not exists pg_trgm;
create function fold_name(name text) returns text
language sql immutable parallel safe
return lower(translate(regexp_replace(normalize(name, nfd), '[\\u0300-\\u036f]', '', 'g'), '-’', ' '''));

create index users_search on users
using gin (fold_name(display_name || ' ' || coalesce(email, '')) gin_trgm_ops);
create index on users (created_at, id);
create index users_staff on users (role) where role <> 'member';
`;
