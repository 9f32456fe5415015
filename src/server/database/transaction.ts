import type { Db } from './connection';

/**
 * Runs `work` in the caller's transaction, or else in a new one.
 * To stay clear of deadlocks, lock a place before the accounts that gain points by it.
 */
export function inTransaction<Result>(db: Db, work: (tx: Db) => Promise<Result>): Promise<Result> {
  return db.isTransaction ? work(db) : db.transaction().execute(work);
}
