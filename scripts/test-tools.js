import { existsSync } from 'node:fs';
import { attempt, cannotInstall, installFromDebian } from '../bin/launcher/installers.js';
import { findOnPath, runQuietly, say } from '../bin/launcher/processes.js';

export const PLAYWRIGHT = 'node_modules/@playwright/test/cli.js';

const MAC_CHROME = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

/** Points CHROMIUM_PATH at a browser. */
export async function ensureChromium() {
  if (process.env.CHROMIUM_PATH) return;
  if (!(await findChromium())) await installFromDebian(['chromium']);
  if (!(await findChromium())) {
    say("downloading Playwright's Chromium (first run only)");
    await attempt(() =>
      runQuietly(process.execPath, [PLAYWRIGHT, 'install', '--no-shell', 'chromium']),
    );
  }
  const found = await findChromium();
  if (!found) {
    throw cannotInstall('Chromium', {
      'Debian, Ubuntu': 'sudo apt-get install chromium',
      Homebrew: 'brew install --cask google-chrome',
    });
  }
  process.env.CHROMIUM_PATH = found;
}

async function findChromium() {
  const onPath = findOnPath('chromium', 'chromium-browser', 'google-chrome');
  if (onPath) return onPath;
  const { chromium } = await import('@playwright/test');
  return [MAC_CHROME, chromium.executablePath()].find(existsSync);
}
