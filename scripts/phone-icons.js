// Redraws every icon and splash screen of the two phone projects, and the web app's icons, from public/icon.svg.
import { mkdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import { ROOT } from '../bin/launcher/processes.js';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/App/App/Assets.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const SIDE = 512;

const [ground, stones, doorway, pin] = readFileSync(join(ROOT, 'public/icon.svg'), 'utf8').match(
  /<path[^>]*\/>/g,
);
const emblem = stones + doorway + pin;
const silhouette = (stones + pin).replaceAll(/fill="[^"]*"/g, 'fill="#fff"');
const rounded = (radius) =>
  `<clipPath id="c"><rect width="${SIDE}" height="${SIDE}" rx="${radius}"/></clipPath><g clip-path="url(#c)">${ground}${emblem}</g>`;

/** `share` is how much of the picture's side the drawing takes. */
async function draw(file, pixels, shapes, { share = 1, background } = {}) {
  const view = SIDE / share;
  const corner = (SIDE - view) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${corner} ${corner} ${view} ${view}">${shapes}</svg>`;
  const image = sharp(Buffer.from(svg));
  if (background) image.flatten({ background });
  mkdirSync(dirname(join(ROOT, file)), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(join(ROOT, file));
}

for (const [density, scale] of Object.entries(DENSITIES)) {
  const launcher = `${ANDROID}/mipmap-${density}/ic_launcher`;
  await draw(`${launcher}.png`, 48 * scale, rounded(80), { share: 0.92 });
  await draw(`${launcher}_round.png`, 48 * scale, rounded(SIDE / 2), { share: 0.92 });
  // A launcher shows the middle 72 of an adaptive icon's 108 dp.
  await draw(`${launcher}_foreground.png`, 108 * scale, emblem, { share: 72 / 108 });
  await draw(`${launcher}_monochrome.png`, 108 * scale, silhouette, { share: 72 / 108 });
  await draw(`${ANDROID}/drawable-${density}/ic_stat_arch.png`, 24 * scale, silhouette, {
    share: 1.5,
  });
}

// The App Store refuses an icon with an alpha channel.
await draw(`${IOS}/AppIcon.appiconset/AppIcon-512@2x.png`, 1024, emblem, { background: '#a8431f' });
for (const [name, background] of [
  ['splash', '#f5efe3'],
  ['splash-dark', '#17191d'],
]) {
  await draw(`${IOS}/Splash.imageset/${name}.png`, 2732, rounded(112), { share: 0.14, background });
}

for (const pixels of [192, 512]) {
  await draw(`public/icons/icon-${pixels}.png`, pixels, ground + emblem);
}
