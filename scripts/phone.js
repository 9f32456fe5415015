import { launch } from '../bin/launcher/launch.js';
import { say } from '../bin/launcher/processes.js';
import { ensureBuilt } from './builds.js';
import { ensurePackages } from './packages.js';
import { parseServerAddress, syncPhoneProjects } from './phone-sync.js';

await launch(async ([address]) => {
  const server = parseServerAddress(address);
  await ensurePackages();
  await ensureBuilt('app');
  await syncPhoneProjects(server);
  say(`android/ and ios/ now hold the app for ${server.origin}`);
});
