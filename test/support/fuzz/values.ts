import type { z } from 'zod';
import type { Random } from '../random';

export type JsonSchema = z.core.JSONSchema.JSONSchema;

/** Ordinary values by field name, for what a schema cannot say: an id that exists, a real zone. */
export type Known = (name: string, schema: JsonSchema) => unknown;

const AWKWARD_TEXT = [
  '',
  ' ',
  '\u0000',
  'a\u0000b',
  '\ud800',
  '\u202e\u200b\u0301',
  '🏰'.repeat(70),
  'x'.repeat(5000),
  'l\'été "à" \\ %_ & | ! : * ( ) < >',
  '{a,"b}',
  'a\r\nb',
  '%',
  'null',
  'NaN',
  'Infinity',
  '-1',
  '1e999',
  '9'.repeat(30),
  '__proto__',
  'constructor',
  '0000-00-00',
  '0000-01-01T00:00:00Z',
  '2027-02-30',
  '9999-12-31T23:59:59Z',
  '2027-03-28T02:30',
  '00000000-0000-0000-0000-000000000000',
  'https://',
  ...['[]', '{}', 'null', '["x","y"]', '[1e99,"\\u0000"]', '["2027-13-45","x"]'].map((json) =>
    Buffer.from(json).toString('base64url'),
  ),
];
const AWKWARD_NUMBERS = [
  0,
  -0,
  -1,
  0.5,
  5e-324,
  90,
  -90,
  180,
  -180,
  474,
  2 ** 31,
  2 ** 53 - 1,
  2 ** 64,
  1e308,
];
const WRONG_TYPES = [undefined, null, true, 7, 'x', [], [null], [[[]]], {}, { length: 1e9 }];

/** A value that the schema accepts, as far as one can tell from it. */
export function validValue(
  schema: JsonSchema,
  name: string,
  known: Known,
  random: Random,
): unknown {
  const inner = (part: unknown, key = name) => validValue(part as JsonSchema, key, known, random);
  const options = schema.anyOf ?? schema.oneOf;
  if (options) return inner(random.pick(options));
  if (schema.allOf) return Object.assign({}, ...schema.allOf.map((part) => inner(part)));
  if (schema.enum) return random.pick(schema.enum);
  if ('const' in schema) return schema.const;
  const ordinary = known(name, schema);
  if (ordinary !== undefined) return ordinary;

  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {})
          .filter(
            ([key]) => schema.required?.includes(key) || (key !== 'cursor' && random.below(2)),
          )
          .map(([key, part]) => [key, inner(part, key)]),
      );
    case 'array':
      return (
        schema.prefixItems?.map((part) => inner(part)) ??
        Array.from({ length: schema.minItems || 1 }, () => inner(schema.items ?? {}))
      );
    case 'integer':
    case 'number':
      return Math.min(Math.max(schema.minimum ?? 0, 1 + random.below(9)), schema.maximum ?? 9);
    case 'boolean':
      return random.below(2) === 0;
    case 'null':
      return null;
    default:
      return 'Une phrase ordinaire'.padEnd(schema.minLength ?? 0, '.').slice(0, schema.maxLength);
  }
}

/** Mostly of the right type, since a value that passes validation reaches the most code. */
export function awkwardValue(schema: JsonSchema, ordinary: unknown, random: Random): unknown {
  if (random.below(5) === 0) return random.pick(WRONG_TYPES);
  if (Array.isArray(ordinary)) {
    if (random.below(3) === 0) return Array(random.pick([0, 2, 600])).fill(ordinary[0]);
    return ordinary.with(0, awkwardValue((schema.items ?? {}) as JsonSchema, ordinary[0], random));
  }
  if (ordinary && typeof ordinary === 'object') {
    const key = random.pick([
      ...Object.keys(schema.properties ?? {}),
      ...Object.keys(ordinary),
      'extra',
    ]);
    const part = (schema.properties?.[key] ?? {}) as JsonSchema;
    return {
      ...ordinary,
      [key]: awkwardValue(part, (ordinary as Record<string, unknown>)[key], random),
    };
  }
  if (typeof ordinary === 'number' || schema.type === 'number' || schema.type === 'integer') {
    const bounds = [schema.minimum ?? 0, schema.maximum ?? 0].flatMap((bound) => [
      bound - 1,
      bound,
      bound + 1,
    ]);
    return random.pick([...AWKWARD_NUMBERS, ...bounds]);
  }
  return random.pick([...AWKWARD_TEXT, 'é'.repeat(Math.min(schema.maxLength ?? 120, 20_000))]);
}

/** Cuts a file short, or overwrites, repeats or drops parts of it. */
export function damaged(file: Buffer, random: Random): Buffer {
  const [at, length] = [random.below(file.length), 1 + random.below(40)];
  const [before, part, after] = [
    file.subarray(0, at),
    file.subarray(at, at + length),
    file.subarray(at + length),
  ];
  const middle = random.pick([
    undefined,
    Buffer.alloc(0),
    Buffer.concat(Array(50).fill(part)),
    Buffer.from(part.map(() => random.below(256))),
    Buffer.concat([Buffer.from(random.pick(AWKWARD_TEXT)), part]),
    Buffer.concat([Buffer.of(random.below(256)), part.subarray(1)]),
  ]);
  return middle ? Buffer.concat([before, middle, after]) : before;
}
