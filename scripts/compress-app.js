import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { copyFile, mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { ROOT } from '../bin/launcher/processes.js';
import { filesUnder } from './builds.js';

const COMPRESSIBLE = /\.(html|js|mjs|css|json|geojson|topojson|svg|txt|wasm|webmanifest)$/;
// Brotli's best level takes seconds a megabyte, and most files outlive a build.
const CACHE = join(ROOT, '.cache/brotli');

async function compress(file) {
  const bytes = await readFile(file);
  const cached = join(CACHE, createHash('sha1').update(bytes).digest('hex'));
  if (!existsSync(cached)) {
    await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
    const draft = `${cached}.${crypto.randomUUID()}`;
    await copyFile(`${file}.br`, draft);
    await rename(draft, cached);
  }
  await copyFile(cached, `${file}.br`);
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

await mkdir(CACHE, { recursive: true });
const files = filesUnder(join(ROOT, 'dist/app')).filter((file) => COMPRESSIBLE.test(file));
await Promise.all(files.map(compress));
