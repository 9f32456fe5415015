import type { ColumnType } from 'kysely';

/** Read as ISO text; written as that or as a Date. */
export type Instant = ColumnType<string, Date | string, Date | string>;

/** A jsonb object with a default. An array would need stringifying: `pg` sends it as a SQL array. */
export type JsonObject<Value> = ColumnType<Value, Value | undefined, Value>;
