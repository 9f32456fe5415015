import { ROOT } from '../bin/launcher/processes.js';

// A tarball and an install from git need a build. npm also runs this on every install in a
// checkout, `--omit=dev` included, where the launcher builds later and only if it must.
const isPacking = ['pack', 'publish'].includes(process.env.npm_command);
const isDependency = process.env.npm_config_local_prefix !== ROOT;
if (isPacking || isDependency) await import('./build.js');
