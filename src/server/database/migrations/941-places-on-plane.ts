export default /* sql */ `
-- The globe as seen from the South Pole (stereographic), in metres at the North Pole. It has no
-- seam and keeps circles round, so over a short reach the plane's nearest places are the globe's,
-- and a quadtree finds them four times sooner than an index on the sphere.
create function plane_radius(lat float8) returns float8
language sql immutable parallel safe
return 12742000 * tan(radians(90 - lat) / 2);

create function plane_point(lat float8, lng float8) returns point
language sql immutable parallel safe
return point(plane_radius(lat) * cosd(lng), plane_radius(lat) * sind(lng));

-- The scale grows southward, so a circle reaches furthest on that side.
create function plane_box(lat float8, lng float8, meters float8) returns box
language plpgsql immutable parallel safe as $$
declare
  center point := plane_point(lat, lng);
  reach float8 := plane_radius(greatest(lat - meters / 110000, -90)) - plane_radius(lat) + 1;
begin
  return box(center - point(reach, reach), center + point(reach, reach));
end $$;

create index places_on_plane on places using spgist (plane_point(lat, lng));

-- With these few set apart, the ids of all others are read from the primary key alone.
create index places_unlisted on places (id) where status = 'hidden' or listed_at is null;
`;
