import type { User } from '../../models/user.model';
import {
  deleteAccountRow,
  findIdentitiesToDelete,
  findPhotoIdsOf,
  forgetIdentity,
  lockAccount,
  lockPlacesOf,
} from '../database/account-deletion.queries';
import { eraseComments } from '../database/comments.queries';
import { deleteAnswersNaming } from '../database/idempotency.queries';
import { inTransaction } from '../database/transaction';
import { deleteCognitoUser } from './cognito-admin';
import type { Needs } from './context';
import { defineJob } from './jobs/job';
import { erasePhotos } from './photo.service';
import { assertAnotherAdmin } from './roles.service';

/** Comments and public photos stay, without a name, unless `eraseContributions`. Places always stay. */
export function deleteAccount(
  ctx: Needs<'db' | 'clock' | 'jobs'>,
  user: User,
  { eraseContributions }: { eraseContributions: boolean },
): Promise<void> {
  return inTransaction(ctx.db, async (db) => {
    if (user.role === 'admin') await assertAnotherAdmin(db, user.id);
    await lockPlacesOf(db, user.id);
    const account = await lockAccount(db, user.id);
    if (!account) return;
    await erasePhotos(
      { ...ctx, db },
      await findPhotoIdsOf(db, user.id, { includePublic: eraseContributions }),
    );
    if (eraseContributions) await eraseComments(db, user.id);
    await deleteAnswersNaming(db, user.id);
    await deleteAccountRow(db, user.id, account.cognitoUsername, ctx.clock.now());
    await ctx.jobs.enqueue(db, deleteIdentitiesJob, undefined);
  });
}

/** Runs at once, then every hour, so that no outage at Cognito outlasts the retries. */
export const deleteIdentitiesJob = defineJob({
  name: 'delete-identities',
  cron: '17 * * * *',
  async run(ctx) {
    const failures: unknown[] = [];
    for (const username of await findIdentitiesToDelete(ctx.db)) {
      try {
        await deleteCognitoUser(ctx, username);
        await forgetIdentity(ctx.db, username);
      } catch (error) {
        failures.push(error);
      }
    }
    if (failures.length > 0)
      throw new AggregateError(failures, `Cognito kept ${failures.length} deleted accounts.`);
  },
});
