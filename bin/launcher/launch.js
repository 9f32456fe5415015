import { existsSync, readdirSync } from 'node:fs';
import { homedir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { cachedPrograms, cannotInstall, DOCKER_DEMO, installFromConda } from './installers.js';
import { outputOf, pathFolders, ROOT, run, say, SetupError, stopWithParent } from './processes.js';

/** Runs `main` on a Node.js that the project supports, starting this script again if need be. */
export async function launch(main) {
  if (isWrapped()) stopWithParent();
  try {
    if (!isSupportedNode(process.version)) return await relaunch(await findOrInstallNode());
    process.env.PATH = [dirname(process.execPath), process.env.PATH].join(delimiter);
    await main(process.argv.slice(2));
  } catch (error) {
    if (!(error instanceof SetupError)) throw error;
    say(error.message);
    process.exitCode = 1;
  }
}

/** Whether the parent is only there to start us: one of our npm scripts, npx, or an older Node.js. */
function isWrapped() {
  const {
    npm_package_json: manifest,
    npm_lifecycle_event: event,
    HERITAGE_RELAUNCHED,
  } = process.env;
  return manifest === join(ROOT, 'package.json') || event === 'npx' || HERITAGE_RELAUNCHED === '1';
}

/** Angular's build sets these bounds. */
export function isSupportedNode(version = '') {
  const [major, minor] = version.slice(1).split('.').map(Number);
  return major >= 26 || (major === 24 && minor >= 15);
}

/** The entries of a folder, newest version first; none if it does not exist. */
export function versionsIn(folder) {
  if (!existsSync(folder)) return [];
  return readdirSync(folder)
    .sort((a, b) => b.localeCompare(a, 'en', { numeric: true }))
    .map((name) => join(folder, name));
}

async function relaunch(node) {
  const env = { ...process.env, HERITAGE_RELAUNCHED: '1' };
  const { code } = await run(node, process.argv.slice(1), { cwd: process.cwd(), env });
  process.exitCode = code;
}

async function findOrInstallNode() {
  const nvm = versionsIn(join(homedir(), '.nvm/versions/node')).map((path) => join(path, 'bin'));
  const homebrew = ['/opt/homebrew/opt/node@24/bin', '/usr/local/opt/node@24/bin'];
  const found =
    supportedNodeIn([cachedPrograms('node-24'), ...pathFolders(), ...nvm, ...homebrew]) ??
    supportedNodeIn([await installFromConda('node-24', ['nodejs>=24.15,<25'])]);
  if (found) return found;
  throw cannotInstall(`Node.js 24.15 or later (this is ${process.version})`, {
    nvm: 'nvm install 24',
    Homebrew: 'brew install node@24',
    Docker: DOCKER_DEMO,
  });
}

function supportedNodeIn(folders) {
  return folders
    .filter(Boolean)
    .map((folder) => join(folder, 'node'))
    .find((node) => existsSync(node) && isSupportedNode(outputOf(node, ['--version'])));
}
