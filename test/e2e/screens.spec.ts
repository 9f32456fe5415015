import { expect, test } from '../support/browser';
import type { Demo } from '../support/demo-server';
import { findFaults } from '../support/screen-audit';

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
