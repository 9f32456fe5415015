import type { CheckResult } from '../../models/check.model';
import type { User } from '../../models/user.model';
import {
  collectionPageJson,
  deleteCheck,
  findCheckedPlaces,
  insertCheck,
} from '../database/checks.queries';
import { lockStanding } from '../database/points.queries';
import { inTransaction } from '../database/transaction';
import { toGpx } from '../utils/gpx';
import { Problem } from '../utils/problem';
import type { Needs } from './context';
import { requirePlace } from './places.service';
import { awardPoints, revokePoints } from './points.service';

/** States an outcome, so a repeat changes nothing. A hidden place can still be unchecked. */
export function setChecked(
  { db, clock }: Needs<'db' | 'clock'>,
  { id: userId }: Pick<User, 'id'>,
  placeId: string,
  checked: boolean,
): Promise<CheckResult> {
  return inTransaction(db, async (tx) => {
    const place = await requirePlace(tx, placeId, { lock: true, includeHidden: !checked });
    const key = { userId, placeId: place.id };
    let { checkCount } = place;
    if (checked && (await insertCheck(tx, key, clock.now()))) {
      await awardPoints(tx, { ...key, reason: 'check' }, clock.now());
      checkCount += 1;
    } else if (!checked && (await deleteCheck(tx, key))) {
      await revokePoints(tx, { ...key, reason: 'check' });
      checkCount -= 1;
    }
    const standing = await lockStanding(tx, userId);
    if (!standing) throw new Problem('unauthenticated', 'This account has been deleted.');
    return { placeId: place.id, checked, checkCount, ...standing };
  });
}

export function readCollection(
  { db, clock }: Needs<'db' | 'clock'>,
  userId: string,
  cursor?: string,
): Promise<string> {
  return collectionPageJson(db, userId, cursor, clock.now());
}

export async function exportCollection(
  { db, settings }: Needs<'db' | 'settings'>,
  { id, locale }: Pick<User, 'id' | 'locale'>,
): Promise<string> {
  return toGpx(await findCheckedPlaces(db, id), locale, settings.publicUrl);
}
