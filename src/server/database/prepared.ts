import { CompiledQuery } from 'kysely';
import type { Db } from './connection';

export type JsonRead = (db: Db, values: unknown[]) => Promise<string>;

/** A hot read whose one row and column, `json`, is the reply as PostgreSQL wrote it. */
export function jsonRead(text: string): JsonRead {
  return async (db, values) => {
    const { rows } = await db.executeQuery<{ json: string }>(CompiledQuery.raw(text, values));
    return rows[0]?.json ?? 'null';
  };
}

/** SQL for the JSON array of the rows of `query`, in their order, as text. */
export function jsonArray(query: string): string {
  return `array_to_json(array(select item from (${query}) item))::text`;
}
