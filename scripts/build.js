import { launch } from '../bin/launcher/launch.js';
import { ensureBuilt } from './builds.js';
import { ensurePackages } from './packages.js';

await launch(async (targets) => {
  await ensurePackages();
  for (const target of targets.length > 0 ? targets : ['server', 'app']) await ensureBuilt(target);
});
