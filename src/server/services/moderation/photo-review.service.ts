import type { PhotoDecision } from '../../../models/moderation.model';
import type { PhotoReview } from '../../../models/moderation.schema';
import type { NoticeKind } from '../../../models/notice.model';
import type { PhotoState } from '../../../models/photo.model';
import type { User } from '../../../models/user.model';
import type { Db } from '../../database/connection';
import { findLastLogRow } from '../../database/moderation-log.queries';
import { findPhoto, lockPhoto, type PhotoRow } from '../../database/photos.queries';
import { inTransaction } from '../../database/transaction';
import { Problem } from '../../utils/problem';
import { changePhotoVisibility, type PhotoNeeds } from '../photo.service';
import { lockManagedPlace } from '../places.service';
import {
  answerReportsAbout,
  logDecision,
  requireReason,
  tellAuthor,
  type Decision,
} from './decision';

const NOTICES: Readonly<Record<PhotoDecision, NoticeKind>> = {
  approve: 'photo_approved',
  hide: 'photo_hidden',
  restore: 'photo_restored',
};

export function reviewPhoto(
  ctx: PhotoNeeds,
  actor: User,
  id: string,
  { decision, reason }: PhotoReview,
): Promise<{ id: string; state: PhotoState }> {
  return inTransaction(ctx.db, async (db) => {
    const placeId = (await findPhoto(db, id))?.placeId;
    if (placeId) await lockManagedPlace(db, actor, placeId);
    const photo = placeId && (await lockPhoto(db, id));
    if (!photo) throw new Problem('photo_not_found', `No place has a photo ${id}.`);
    const by = { actorId: actor.id, at: ctx.clock.now(), reason };
    return { id, state: await decidePhoto({ ...ctx, db }, photo, decision, by) };
  });
}

/** Applies a decision to a locked photo, and returns its state. A repeat changes nothing. */
export async function decidePhoto(
  ctx: PhotoNeeds,
  photo: PhotoRow,
  action: PhotoDecision,
  decision: Decision,
): Promise<PhotoState> {
  const { id: subjectId, placeId, ownerId: userId } = photo;
  if (action === 'hide') requireReason(decision);
  const state = await stateAfter(ctx.db, photo, action);
  if (state === photo.state) return state;

  await changePhotoVisibility(ctx, [subjectId], { state });
  const details = { photoState: photo.state };
  await logDecision(ctx.db, decision, action, [
    { subjectType: 'photo', subjectId, placeId, details },
  ]);
  await tellAuthor(ctx.db, decision, { userId, kind: NOTICES[action], placeId, subjectId });
  if (action === 'hide') await answerReportsAbout(ctx.db, 'photo', [subjectId], decision);
  return state;
}

async function stateAfter(db: Db, photo: PhotoRow, action: PhotoDecision): Promise<PhotoState> {
  if (action === 'hide') return 'hidden';
  if (photo.state !== 'hidden') return action === 'approve' ? 'public' : photo.state;
  if (action === 'approve') {
    throw new Problem('invalid_transition', 'This photo was hidden: restore it first.');
  }
  const key = { subjectType: 'photo', subjectId: photo.id, action: 'hide' } as const;
  return (await findLastLogRow(db, key))?.details.photoState ?? 'public';
}
