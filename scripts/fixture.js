import { launch } from '../bin/launcher/launch.js';
import { runServerScript } from './server-script.js';

await launch(() => runServerScript('test/support/write-release-fixture.ts'));
