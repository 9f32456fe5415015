import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, afterEach, beforeAll, expect, it, vi } from 'vitest';
import { exportCommand } from '../../../src/server/commands/export.command';
import { importPlacesCommand } from '../../../src/server/commands/import-places.command';
import { importUndoCommand } from '../../../src/server/commands/import-undo.command';
import { createTestDatabase, databaseUrl, type TestDatabase } from '../../support/database';

let database: TestDatabase;
let folder: string;

beforeAll(async () => {
  database = await createTestDatabase();
  folder = await mkdtemp(join(tmpdir(), 'heritage-import-'));
  vi.stubEnv('DATABASE_URL', databaseUrl(database.connection));
  vi.stubEnv('HERITAGE_DATA_DIR', folder);
});
afterEach(() => vi.restoreAllMocks());
afterAll(async () => {
  vi.unstubAllEnvs();
  await database.drop();
  await rm(folder, { recursive: true });
});

async function printed(command: () => Promise<void>) {
  const lines = { out: '', err: '' };
  vi.spyOn(console, 'log').mockImplementation((line) => void (lines.out += line));
  vi.spyOn(console, 'error').mockImplementation((line) => void (lines.err += `${line}\n`));
  vi.spyOn(process.stderr, 'write').mockReturnValue(true);
  await command();
  return lines;
}

it('asks about the axes, rehearses, imports, exports and undoes', async () => {
  const file = join(folder, 'lavoirs.csv');
  await writeFile(file, 'truc,lat,lon\nLa Cordelle,3.7442,47.4701\nLe Bourg,,\n');
  const run = (options: object) =>
    printed(() => importPlacesCommand(file, { column: ['truc=name'], ...options }));
  await expect(run({})).rejects.toThrow('--axes swapped');

  const rehearsal = await run({ axes: 'swapped', dryRun: true });
  expect(rehearsal.out).toMatch(/^1 created.*1 skipped\s+1 +no coordinates \(row 3\)$/);
  const { out, err } = await run({ axes: 'swapped', json: true });
  expect(JSON.parse(out)).toEqual({
    created: 1,
    updated: 0,
    unchanged: 0,
    skipped: [{ row: 3, reason: 'no_point' }],
  });

  const copy = join(folder, 'places.geojson');
  await printed(() => exportCommand(copy, { locale: 'fr' }));
  expect(JSON.parse(await readFile(copy, 'utf8')).features).toMatchObject([
    { geometry: { coordinates: [3.7442, 47.4701] }, properties: { name: 'La Cordelle' } },
  ]);

  const [, id = ''] = /import undo (\S+)/.exec(err) ?? [];
  expect((await printed(() => importUndoCommand(id))).out).toMatch(/^1 removed/);
});

it.each([
  ['nowhere.csv', [], /Cannot read nowhere\.csv/],
  ['nowhere.csv', ['nom=titre'], /--column takes HEADER=FIELD/],
])('refuses %s with columns %j', async (source, column, message) => {
  await expect(importPlacesCommand(source, { column })).rejects.toThrow(message);
});
