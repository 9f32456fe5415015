#!/usr/bin/env node
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as util from 'node:util';
import { launch } from './launcher/launch.js';
import { ensurePostgres } from './launcher/postgres.js';
import { ROOT } from './launcher/processes.js';

const SERVING_COMMANDS = ['demo', 'serve'];
/** These run PostgreSQL's programs whatever DATABASE_URL says. */
const POSTGRES_COMMANDS = ['demo', 'token', 'backup', 'restore'];
const HELP_WORDS = ['help', '--help', '-h', '--version', '-V'];

await launch(async (args) => {
  const [command] = args;
  const onlyAsks = !command || args.some((arg) => HELP_WORDS.includes(arg));
  const dotEnv = existsSync('.env') ? util.parseEnv(readFileSync('.env', 'utf8')) : {};
  const settings = { ...dotEnv, ...process.env };

  const needsPostgres = POSTGRES_COMMANDS.includes(command) || !settings.DATABASE_URL;
  if (!onlyAsks && needsPostgres && !settings.HERITAGE_POSTGRES_BIN) {
    await ensurePostgres(settings.HERITAGE_DATA_DIR || '.data');
  }
  // An installed copy has no sources, and comes built.
  if (existsSync(join(ROOT, 'src'))) await build(!onlyAsks && SERVING_COMMANDS.includes(command));
  await import('../dist/server/cli.js');
});

async function build(withApp) {
  const { ensurePackages } = await import('../scripts/packages.js');
  const { ensureBuilt } = await import('../scripts/builds.js');
  await ensurePackages();
  await ensureBuilt('server');
  if (withApp) await ensureBuilt('app');
}
