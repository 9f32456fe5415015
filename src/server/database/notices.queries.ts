import type { Insertable } from 'kysely';
import type { Db } from './connection';
import type { Tables } from './tables';

export type NewNotice = Pick<
  Insertable<Tables['notices']>,
  'userId' | 'kind' | 'placeId' | 'subjectId' | 'reason'
>;

export async function insertNotice(db: Db, notice: NewNotice, createdAt: Date): Promise<void> {
  await db
    .insertInto('notices')
    .values({ ...notice, createdAt })
    .execute();
}
