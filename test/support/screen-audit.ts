// With SCREENSHOTS=folder, each screen is also saved there, in both themes and at 200 % text.
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { expect, findViolations } from './browser';
import { capture, writeSheet } from './screenshots';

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

/** What is wrong with the screen on show: axe in both themes, untranslated keys, and 200 % text. */
export async function findFaults(page: Page, name: string): Promise<string[]> {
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
