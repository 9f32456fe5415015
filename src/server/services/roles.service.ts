import type { ManagedUser, RoleGrant } from '../../models/managed-user.model';
import type { UserQuery } from '../../models/managed-user.schema';
import type { Page } from '../../models/page.model';
import { MEMBER_STATUSES, type StatusThresholds } from '../../models/points.model';
import type { Role } from '../../models/user.model';
import { updateRole } from '../database/accounts.queries';
import type { Db } from '../database/connection';
import {
  findManagedUsers,
  lockActiveAdmins,
  replaceGrants,
  setThreshold,
} from '../database/roles.queries';
import { findTerritoriesNamed } from '../database/territories.queries';
import { inTransaction } from '../database/transaction';
import { toPage } from '../utils/paging';
import { Problem } from '../utils/problem';
import type { Needs } from './context';
import { requireTerritories } from './territories.service';

const PAGE_SIZE = 50;

export async function listUsers(
  { db }: Needs<'db'>,
  { q, only, cursor: offset = 0 }: UserQuery,
): Promise<Page<ManagedUser>> {
  const rows = await findManagedUsers(db, { q, only, offset, limit: PAGE_SIZE + 1 });
  return toPage(rows, PAGE_SIZE, () => offset + PAGE_SIZE);
}

export function grantRole(
  ctx: Needs<'db'>,
  userId: string,
  { role, territoryIds }: RoleGrant,
): Promise<ManagedUser> {
  return inTransaction(ctx.db, async (db) => {
    await requireUser(db, userId);
    await requireTerritories(db, territoryIds);
    if (role !== 'admin') await assertAnotherAdmin(db, userId);
    await updateRole(db, userId, role);
    await replaceGrants(db, userId, territoryIds);
    return requireUser(db, userId);
  });
}

/** For the command line, where accounts and territories go by names that may be ambiguous. */
export async function grantRoleByName(
  { db }: Needs<'db'>,
  identifier: string,
  role: Role,
  territories: readonly string[],
): Promise<ManagedUser> {
  const users = await findManagedUsers(db, { identifier, limit: PAGE_SIZE });
  const userId = onlyId(users, 'user_not_found', `account "${identifier}"`);
  const territoryIds: string[] = [];
  for (const name of territories) {
    const found = await findTerritoriesNamed(db, name);
    territoryIds.push(onlyId(found, 'territory_not_found', `territory "${name}"`));
  }
  return grantRole({ db }, userId, { role, territoryIds });
}

/** Call it in the transaction that demotes, suspends or deletes an account. */
export async function assertAnotherAdmin(tx: Db, userId: string): Promise<void> {
  const [first, ...others] = await lockActiveAdmins(tx);
  if (first === userId && others.length === 0) {
    throw new Problem('last_admin', 'This is the last admin. Make someone else an admin first.');
  }
}

export function changeThresholds(
  ctx: Needs<'db'>,
  thresholds: StatusThresholds,
): Promise<StatusThresholds> {
  return inTransaction(ctx.db, async (db) => {
    for (const status of MEMBER_STATUSES.slice(1))
      await setThreshold(db, status, thresholds[status]);
    return thresholds;
  });
}

async function requireUser(db: Db, id: string): Promise<ManagedUser> {
  const [user] = await findManagedUsers(db, { id, limit: 1 });
  if (!user) throw new Problem('user_not_found', `There is no account ${id}.`);
  return user;
}

function onlyId(
  found: readonly { id: string }[],
  missing: 'user_not_found' | 'territory_not_found',
  what: string,
): string {
  const ids = found.map(({ id }) => id);
  if (ids.length > 1) {
    throw new Problem('invalid_request', `More than one ${what}. Give an id: ${ids.join(', ')}`);
  }
  const hint = missing === 'user_not_found' ? ' Its owner must have signed in once.' : '';
  if (!ids[0]) throw new Problem(missing, `There is no ${what}.${hint}`);
  return ids[0];
}
