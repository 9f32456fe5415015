import { sql } from 'kysely';
import type { EntryChange } from '../../models/catalogue-entry.model';
import type { Db } from '../connection';

export async function insertChanges(
  tx: Db,
  importId: string,
  changes: readonly EntryChange[],
): Promise<void> {
  await sql`
    insert into place_import_changes (import_id, place_id, before, after)
    select ${importId}, * from json_to_recordset(${JSON.stringify(changes)})
      as given ("placeId" uuid, before jsonb, after jsonb)
  `.execute(tx);
}
