import type { PlaceDecision } from '../../../models/moderation.model';
import type { PlaceReview } from '../../../models/moderation.schema';
import type { PointReason } from '../../../models/points.model';
import type { User } from '../../../models/user.model';
import { hasCheck } from '../../database/checks.queries';
import type { Db } from '../../database/connection';
import { findContents } from '../../database/contents.queries';
import { findLastLogRow } from '../../database/moderation-log.queries';
import { updatePlace, type PlaceRow } from '../../database/places.queries';
import type { LogDetails } from '../../database/tables/moderation.tables';
import { inTransaction } from '../../database/transaction';
import { Problem } from '../../utils/problem';
import type { Needs } from '../context';
import { promotePlace } from '../place-status.service';
import { awardPoints, revokePoints } from '../points.service';
import { lockManagedPlace } from '../places.service';
import {
  answerReportsAbout,
  logDecision,
  requireReason,
  tellAuthor,
  type Decision,
} from './decision';

/** All that inventing a place can earn, bar a comment's single point. */
const DISCOVERER_REASONS: readonly PointReason[] = [
  'new_place',
  'place_identified',
  'discovery',
  'check',
];

/** Taking the same decision twice changes nothing the second time. */
export function reviewPlace(
  { db, clock }: Needs<'db' | 'clock'>,
  actor: User,
  placeId: string,
  { decision: action, reason, abuse = false }: PlaceReview,
): Promise<PlaceRow> {
  return inTransaction(db, async (tx) => {
    const place = await lockManagedPlace(tx, actor, placeId);
    const decision = { actorId: actor.id, at: clock.now(), reason };
    if (action === 'hide') return hidePlace(tx, place, decision, { abuse });
    if (action === 'restore') return restorePlace(tx, place, decision);
    if (place.status === 'hidden') {
      throw new Problem('invalid_transition', 'This place was hidden: restore it first.');
    }
    return { approve, identify, unidentify }[action](tx, place, decision);
  });
}

async function approve(tx: Db, place: PlaceRow, decision: Decision): Promise<PlaceRow> {
  if (place.listedAt) return place;
  await log(tx, place, 'approve', decision);
  await tell(tx, place, 'place_approved', decision);
  return updatePlace(tx, place, { listedAt: decision.at });
}

async function identify(tx: Db, place: PlaceRow, decision: Decision): Promise<PlaceRow> {
  if (place.status !== 'unverified') return place;
  await log(tx, place, 'identify', decision);
  return promotePlace(tx, place, 'identified', decision.at);
}

async function unidentify(tx: Db, place: PlaceRow, decision: Decision): Promise<PlaceRow> {
  if (place.status === 'unverified') return place;
  if (place.status === 'certified') {
    throw new Problem('invalid_transition', 'This place has certified text: withdraw that first.');
  }
  await log(tx, place, 'unidentify', decision);
  await tell(tx, place, 'place_unidentified', decision);
  await revoke(tx, place, ['place_identified']);
  return updatePlace(tx, place, { status: 'unverified' });
}

export async function hidePlace(
  tx: Db,
  place: PlaceRow,
  decision: Decision,
  { abuse }: { abuse: boolean },
): Promise<PlaceRow> {
  const hiddenReason = requireReason(decision);
  if (place.status === 'hidden') return place;
  const revokedPoints = abuse ? await revoke(tx, place, DISCOVERER_REASONS) : [];
  await log(tx, place, 'hide', decision, { placeStatus: place.status, revokedPoints });
  await tell(tx, place, 'place_hidden', decision);
  await answerReportsAbout(tx, 'place', [place.id], decision);
  return updatePlace(tx, place, { status: 'hidden', hiddenReason });
}

/** Brings back the status that the place had, and the points that hiding it took. */
export async function restorePlace(tx: Db, place: PlaceRow, decision: Decision): Promise<PlaceRow> {
  if (place.status !== 'hidden') return place;
  const { id: placeId, discovererId: userId } = place;
  const key = { subjectType: 'place', subjectId: placeId, action: 'hide' } as const;
  const { placeStatus = 'unverified', revokedPoints = [] } =
    (await findLastLogRow(tx, key))?.details ?? {};
  for (const reason of revokedPoints) {
    if (!userId || (reason === 'check' && !(await hasCheck(tx, { userId, placeId })))) continue;
    await awardPoints(tx, { userId, reason, placeId }, decision.at);
  }
  await log(tx, place, 'restore', decision);
  await tell(tx, place, 'place_restored', decision);
  // The import that certified it may have been undone meanwhile.
  const lostText =
    placeStatus === 'certified' &&
    !(await findContents(tx, placeId)).some(({ certified }) => certified);
  return updatePlace(tx, place, {
    status: lostText ? 'identified' : placeStatus,
    hiddenReason: null,
  });
}

/** Returns the reasons for which the discoverer did hold points. */
async function revoke(
  tx: Db,
  { id: placeId, discovererId: userId }: PlaceRow,
  reasons: readonly PointReason[],
): Promise<PointReason[]> {
  const revoked: PointReason[] = [];
  for (const reason of reasons) {
    if (userId && (await revokePoints(tx, { userId, reason, placeId }))) revoked.push(reason);
  }
  return revoked;
}

function log(
  tx: Db,
  { id }: PlaceRow,
  action: PlaceDecision,
  decision: Decision,
  details?: LogDetails,
): Promise<void> {
  return logDecision(tx, decision, action, [
    { subjectType: 'place', subjectId: id, placeId: id, details },
  ]);
}

function tell(
  tx: Db,
  place: PlaceRow,
  kind: `place_${'approved' | 'unidentified' | 'hidden' | 'restored'}`,
  decision: Decision,
): Promise<void> {
  return tellAuthor(tx, decision, { userId: place.discovererId, kind, placeId: place.id });
}
