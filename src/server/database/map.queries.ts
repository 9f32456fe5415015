import type { TileAddress } from '../../models/map.model';
import type { PlaceCategory } from '../../models/place.model';
import type { Db } from './connection';
import { COVER_PHOTO_URL } from './place-lists.queries';
import { jsonArray, jsonRead, type JsonRead } from './prepared';

const LAST_STORED_ZOOM = 10;

const IN_CATEGORIES = '($4::text[] is null or category = any ($4))';

/** `cells` gives each cell's count, mean x and y, and spread. A lone place is found by its point. */
function tileRead(cells: string): JsonRead {
  const places = /* sql */ `
    select place.* from cells, lateral (
      select id, name, name_en as "nameEn", kind, lat, lng, ${COVER_PHOTO_URL} from places
      where on_map and map_x(lng) >> 17 = x >> 17 and map_y(lat) = y and map_x(lng) = x
        and ${IN_CATEGORIES}
      limit 1
    ) place
    where count = 1`;
  const clusters = /* sql */ `
    select map_lat(y) as lat, map_lng(x) as lng, count,
      ceil(spread * 0.1493 * cos(radians(map_lat(y)))) as "spreadM"
    from cells where count > 1`;
  return jsonRead(/* sql */ `
    with cells (count, x, y, spread) as (${cells})
    select '{"places":' || ${jsonArray(places)} || ',"clusters":' || ${jsonArray(clusters)} || '}' as json`);
}

const storedTile = tileRead(/* sql */ `
  select sum(places), (sum(sum_x::float8) / sum(places))::integer,
    (sum(sum_y::float8) / sum(places))::integer, null::float8
  from map_cells
  where zoom = $1::integer and tile_x = $2 and tile_y = $3 and ${IN_CATEGORIES}
  group by cell having sum(places) > 0`);

const liveTile = tileRead(/* sql */ `
  select count(*), (sum(x) / count(*))::integer, (sum(y) / count(*))::integer,
    sqrt((max(x) - min(x) + 2)::float8 ^ 2 + (max(y) - min(y) + 2)::float8 ^ 2)
  from (
    select map_x(lng) as x, map_y(lat) as y from places
    where on_map and map_x(lng) >> 17 = $2::integer >> ($1::integer - 11)
      and map_y(lat) between $3::integer << (28 - $1) and (($3 + 1) << (28 - $1)) - 1
      and map_x(lng) between $2 << (28 - $1) and (($2 + 1) << (28 - $1)) - 1
      and ${IN_CATEGORIES}
    offset 0
  ) points
  group by x >> (25 - $1), y >> (25 - $1)`);

/** A `MapTile` as JSON text. */
export function mapTileJson(
  db: Db,
  { z, x, y }: TileAddress,
  categories?: readonly PlaceCategory[],
): Promise<string> {
  return (z <= LAST_STORED_ZOOM ? storedTile : liveTile)(db, [z, x, y, categories]);
}
