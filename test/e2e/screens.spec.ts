// With SCREENSHOTS=folder, each screen is also saved there, in both themes and at 200 % text.
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { findViolations, expect, test } from '../support/browser';
import type { Demo } from '../support/demo-server';
import { capture, writeSheet } from '../support/screenshots';

test.use({ starter: true, locale: 'fr-FR', viewport: { width: 360, height: 740 } });
test.describe.configure({ mode: 'parallel', timeout: 400_000 });

/** An address, then the buttons that open a sheet over it. */
type Screen = readonly [address: string, ...buttons: (string | RegExp)[]];

const SCREENS: Record<string, readonly Screen[]> = {
  visitor: [
    ['/explore'],
    ['/collection'],
    ['/identify'],
    ['/campaigns'],
    ['/campaigns/:campaign'],
    ['/profile', 'Se connecter'],
    ['/places/:place', /^Agrandir/],
    ['/about/terms'],
    ['/about/privacy'],
    ['/about/accessibility'],
    ['/about/contact'],
    ['/nowhere'],
  ],
  margaux: [
    ['/collection'],
    ['/places/:place/comments', /^Autres actions/],
    ['/places/:place/suggest'],
    ['/add-place'],
    ['/campaigns/new/:place'],
    ['/profile'],
    ['/profile/points'],
    ['/profile/places'],
    ['/profile/comments'],
    ['/profile/inbox'],
    ['/profile/account'],
    ['/profile/delete'],
    ['/profile/blocked'],
    ['/profile/offline'],
    ['/profile/not-sent'],
  ],
  helene: [
    ['/places/:place'],
    ['/places/:place/edit/text'],
    ['/places/:place/edit/details'],
    ['/places/:place/edit/practical'],
    ['/places/:place/edit/events'],
    ['/places/:place/edit/plaque'],
    ['/places/:place/edit/merge'],
    ['/workspace/queue'],
    ['/workspace/decisions'],
    ['/workspace/overview'],
    ['/workspace/places'],
    ['/workspace/events'],
    ['/workspace/event-feeds'],
    ['/workspace/imports'],
  ],
  admin: [
    ['/admin/users'],
    ['/admin/territories'],
    ['/admin/territories/new'],
    ['/admin/territories/:territory'],
    ['/admin/campaigns'],
    ['/admin/statuses'],
  ],
};

async function findIds({ db }: Demo): Promise<Record<string, string>> {
  const place = db.selectFrom('places').select('id').where('name', 'like', 'Arènes d_Arles');
  const campaign = db
    .selectFrom('campaigns')
    .select('id')
    .where('state', '=', 'active')
    .orderBy('title');
  const territory = db.selectFrom('territories').select('id');
  return {
    ':place': (await place.executeTakeFirstOrThrow()).id,
    ':campaign': (await campaign.executeTakeFirstOrThrow()).id,
    ':territory': (await territory.executeTakeFirstOrThrow()).id,
  };
}

/** Text and controls that pass a side of the screen, outside what is meant to scroll or be cut there. */
function findOverflows(): string[] {
  const isHeld = (element: Element | null): boolean => {
    if (!element || element.matches('ion-content, .ion-page, hd-sheet')) return false;
    const { overflowX, textOverflow } = getComputedStyle(element);
    const scrolls = overflowX === 'auto' || overflowX === 'scroll' || textOverflow === 'ellipsis';
    return (
      scrolls ||
      element.matches('.leaflet-container, .hd-visually-hidden') ||
      isHeld(element.parentElement)
    );
  };
  const extentsOf = (element: Element): DOMRect[] => {
    if (element.matches('button, input, select, textarea'))
      return [element.getBoundingClientRect()];
    const texts = [...element.childNodes].filter(
      (node) => node instanceof Text && node.data.trim(),
    );
    return texts.map((text) => {
      const range = document.createRange();
      range.selectNode(text);
      return range.getBoundingClientRect();
    });
  };
  const width = document.documentElement.clientWidth;
  return [...document.querySelectorAll('ion-app *')]
    .filter((element) =>
      extentsOf(element).some(({ left, right }) => left < -1 || right > width + 1),
    )
    .filter((element) => element.checkVisibility() && !isHeld(element))
    .map(
      (element) =>
        `overflows at 200 %: <${element.localName}> ${element.textContent.trim().slice(0, 40)}`,
    );
}

async function findFaults(page: Page, name: string): Promise<string[]> {
  await expect(page.locator('.ion-page-invisible, .hd-skeleton:visible'), name).toHaveCount(0);
  await page.evaluate(() =>
    Promise.allSettled([
      document.fonts.ready,
      ...document.getAnimations().map(({ finished }) => finished),
    ]),
  );
  const keys =
    (await page.locator('ion-app').innerText()).match(/(?<![\w@/.-])[a-z][a-zA-Z]+(\.\w+)+/g) ?? [];
  const faults = [
    // A pin that the map's edge cuts is small, which WCAG 2.5.8 allows where position is the point.
    ...(await findViolations(page, 'best-practice')).filter(
      (found) => !/^target-size.* data-count=/.test(found),
    ),
    ...keys
      .filter((key) => !/\.(fr|org|com|example)$/.test(key))
      .map((key) => `untranslated: ${key}`),
  ];
  const folder = process.env['SCREENSHOTS'];
  const pictures = folder ? await capture(page, ['360', '1280d'], 900) : [];
  const enlarged = await page.addStyleTag({ content: 'html { font-size: 200% }' });
  faults.push(...(await page.evaluate(findOverflows)));
  if (folder)
    await writeSheet(join(folder, `${name.replace(/\W+/g, '-')}.png`), [
      ...(await capture(page, ['360'], 900)),
      ...pictures,
    ]);
  await enlarged.evaluate((style: Element) => {
    style.remove();
  });
  return faults.map((fault) => `${name}: ${fault}`);
}

for (const [who, screens] of Object.entries(SCREENS)) {
  test(`the screens of ${who} pass axe in both themes, are translated, and fit at 200 % text`, async ({
    page,
    demo,
    signInAs,
  }) => {
    if (who !== 'visitor') await signInAs(who);
    const ids = await findIds(demo);
    const faults: string[] = [];

    for (const [address, ...buttons] of screens) {
      await page.goto(address.replace(/:\w+/, (name) => ids[name]!));
      await expect(page.locator('ion-app h1')).toBeAttached();
      await expect(page.locator('hd-not-found'), address).toHaveCount(
        address === '/nowhere' ? 1 : 0,
      );
      faults.push(...(await findFaults(page, `${who} ${address}`)));
      for (const name of buttons) {
        await page.getByRole('button', { name }).first().click();
        await expect(page.getByRole('dialog')).toBeVisible();
        faults.push(...(await findFaults(page, `${who} ${address} sheet`)));
      }
    }

    expect(faults).toEqual([]);
  });
}
