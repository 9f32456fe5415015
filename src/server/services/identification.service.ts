import { MAX_CANDIDATES, type Identification } from '../../models/discovery.model';
import { IDENTIFY_RADIUS_METERS, type NearbyPlace } from '../../models/place.model';
import type { Position } from '../../models/position.model';
import type { Needs } from './context';
import { placesAround } from './explore.service';
import { readImage } from './media/image-encoding';

/** All that a photo taken here can be of, nearest first: places in review and objects too. */
export function findCandidates(ctx: Needs<'db'>, center: Position): Promise<NearbyPlace[]> {
  return placesAround(ctx, {
    center,
    radiusM: IDENTIFY_RADIUS_METERS,
    limit: MAX_CANDIDATES,
    includeUnlisted: true,
    includeParts: true,
  });
}

/** Keeps neither the photo nor the position. */
export async function identifyPhoto(
  ctx: Needs<'db'>,
  photo: Uint8Array,
  position: Position,
): Promise<Identification> {
  const [candidates] = await Promise.all([
    findCandidates(ctx, position),
    readImage(photo, (image) => image.resize(64, 64).raw().toBuffer()),
  ]);
  return { items: candidates.map((place) => ({ ...place, score: 0 })), matchId: null };
}
