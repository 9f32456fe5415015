import proj4 from 'proj4';
import type { Position } from '../../../models/position.model';
import { Problem } from '../problem';
import type { WrittenPoint } from './coordinates';

export type Projection = (point: WrittenPoint) => Position;

const DEGREES = new Set([4326, 4171, 4258, 4979]);
const GRS80_CONE = '+proj=lcc +lon_0=3 +ellps=GRS80 +units=m';

function definitionOf(code: number): string | undefined {
  if (code === 2154 || code === 9794) {
    return `${GRS80_CONE} +lat_0=46.5 +lat_1=49 +lat_2=44 +x_0=700000 +y_0=6600000`;
  }
  if (code >= 3942 && code <= 3950) {
    const lat = code - 3900;
    const cone = `+lat_0=${lat} +lat_1=${lat - 0.75} +lat_2=${lat + 0.75}`;
    return `${GRS80_CONE} ${cone} +x_0=1700000 +y_0=${(lat - 41) * 1_000_000 + 200_000}`;
  }
  if (code === 27572) {
    return (
      '+proj=lcc +lat_0=46.8 +lat_1=46.8 +lon_0=0 +k_0=0.99987742 +x_0=600000 +y_0=2200000 ' +
      '+a=6378249.2 +b=6356515 +pm=paris +towgs84=-168,-60,320 +units=m'
    );
  }
  // proj4 itself knows Web Mercator and the UTM zones.
  return proj4.defs(`EPSG:${code}`) ? `EPSG:${code}` : undefined;
}

/** The projection that a name such as `EPSG:3943` or its URN stands for; none for degrees. */
export function projectionNamed(name: string): Projection | undefined {
  const code = Number(/\d+$/.exec(name.slice(-20))?.[0]);
  if (DEGREES.has(code) || /(?:CRS|WGS ?)84$/i.test(name)) return undefined;
  const definition = definitionOf(code);
  if (!definition) {
    throw new Problem(
      'import_setting_unknown',
      `The coordinate system "${name.slice(0, 60)}" is not known. Export the file in WGS 84 (EPSG:4326) or Lambert-93 (EPSG:2154).`,
    );
  }
  const converter = proj4(definition, 'EPSG:4326');
  return ({ x, y }) => {
    const [lng = NaN, lat = NaN] = converter.forward([x, y]) ?? [];
    return { lat, lng };
  };
}
