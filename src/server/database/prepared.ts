import { CompiledQuery } from 'kysely';
import pg from 'pg';
import type { Db } from './connection';

export type JsonRead = (db: Db, values: unknown[]) => Promise<string>;

const statementNames = new Map<string, string>();

/** Kysely cannot name a statement, so the client names the ones it knows. Each is then planned once. */
export class PreparingClient extends pg.Client {
  override query = ((text: string, ...rest: unknown[]): unknown => {
    const name = statementNames.get(text);
    const send = super.query.bind(this) as (...parts: unknown[]) => unknown;
    return send(name ? { name, text } : text, ...rest);
  }) as pg.Client['query'];
}

/** A hot read whose one row and column, `json`, is the reply as PostgreSQL wrote it. */
export function jsonRead(text: string): JsonRead {
  if (!statementNames.has(text)) statementNames.set(text, `read_${statementNames.size}`);
  return async (db, values) => {
    const { rows } = await db.executeQuery<{ json: string }>(CompiledQuery.raw(text, values));
    return rows[0]?.json ?? 'null';
  };
}

/** Reads the rows of a query as `{items}`. */
export function listRead(rows: string): JsonRead {
  return jsonRead(`select '{"items":' || ${jsonArray(rows)}::text || '}' as json`);
}

/** SQL for the JSON array of the rows of `query`, in their order. */
export function jsonArray(query: string): string {
  return `array_to_json(array(select item from (${query}) item))`;
}

/** SQL for an instant as `toISOString` writes it. Sessions run in UTC. */
export function isoInstant(column: string): string {
  return `to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
