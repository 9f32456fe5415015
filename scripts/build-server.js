import { globSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';

const root = join(import.meta.dirname, '..');
const outdir = join(root, 'dist/server');

rmSync(outdir, { recursive: true, force: true });
await build({
  absWorkingDir: root,
  entryPoints: globSync(['src/server/cli.ts', 'src/server/**/*.worker.ts'], { cwd: root }),
  entryNames: '[name]',
  outdir,
  tsconfig: 'tsconfig.server.json',
  platform: 'node',
  target: 'node24',
  format: 'esm',
  bundle: true,
  // A command loads only the chunks, and so the packages, that it imports.
  splitting: true,
  packages: 'external',
  sourcemap: true,
  logLevel: 'warning',
});
