import { ensurePostgres } from '../bin/launcher/postgres.js';
import { run } from '../bin/launcher/processes.js';
import { ensureBuilt } from './builds.js';
import { ensurePackages } from './packages.js';

/** Runs a TypeScript file that needs PostgreSQL and the built server, offline. */
export async function runServerScript(file, args = []) {
  await ensurePackages();
  await ensurePostgres();
  await ensureBuilt('server');
  const env = { ...process.env, HERITAGE_OFFLINE: '1' };
  const { code } = await run(process.execPath, ['--import', 'tsx', file, ...args], { env });
  process.exitCode = code;
}
