import { join } from 'node:path';

import AxeBuilder from '@axe-core/playwright';

import { expect } from './test';

/** The texts in view that are clipped, or that reach out of what holds them. */
export function findCutText() {
  const isCut = (text) => {
    const [own, holder] = [text, text.parentElement].map((element) => element.getBoundingClientRect());
    if (own.width === 0 || text.closest('[aria-hidden=true]')) return false;
    const isClamped =
      getComputedStyle(text).webkitLineClamp !== 'none' && text.scrollHeight > text.clientHeight + 2;
    const overflows =
      own.left < Math.max(holder.left, 0) - 1 || own.right > Math.min(holder.right, window.innerWidth) + 1;
    return isClamped || overflows || text.scrollWidth > text.clientWidth + 1;
  };
  return [...document.querySelectorAll('[dir=auto]')].filter(isCut).map((text) => text.textContent);
}

/** Checks the screen in view with axe and for cut text. With SCREENSHOTS set to a folder, saves its picture there. */
export async function inspect(page, name) {
  await page.waitForFunction(() =>
    document.getAnimations().every((animation) => animation.effect.getTiming().iterations === Infinity),
  );
  // The default mode opens a second page each time, which only cross-origin frames need.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  if (process.env.SCREENSHOTS) await page.screenshot({ path: join(process.env.SCREENSHOTS, `${name}.png`) });

  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
    );
  expect.soft(serious, `axe on ${name}`).toEqual([]);
  expect.soft(await page.evaluate(findCutText), `cut text on ${name}`).toEqual([]);
}

/** A phone's text size setting, which a browser lacks: the app is told the scale, and all text but icons grows by it. */
export async function enlargeText(page, factor) {
  const entryScript = await page.locator('body script[src*="/index-"]').getAttribute('src');
  await page.route(`**${entryScript}`, async (route) => {
    const script = await (await route.fetch()).text();
    expect(script).toContain('fontScale:1');
    await route.fulfill({
      contentType: 'text/javascript',
      body: script.replaceAll('fontScale:1', `fontScale:${factor}`),
    });
  });
  await page.reload();
  await page.addStyleTag({
    content: `[dir=auto]:not([aria-hidden=true], [aria-hidden=true] *) { zoom: ${factor} }`,
  });
}
