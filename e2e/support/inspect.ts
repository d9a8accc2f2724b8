import { join } from 'node:path';

import AxeBuilder from '@axe-core/playwright';

import { expect } from './test';

/** The texts in view that are clipped, or that reach past the screen's sides. */
function findCutText() {
  const isCut = (element) => {
    const { left, right, width } = element.getBoundingClientRect();
    if (width === 0 || element.closest('[aria-hidden=true]')) return false;
    return left < -1 || right > window.innerWidth + 1 || element.scrollWidth > element.clientWidth + 1;
  };
  return [...document.querySelectorAll('div[dir=auto], h1, h2')]
    .filter(isCut)
    .map((element) => element.textContent);
}

/** Checks the screen in view with axe and for cut text. With SCREENSHOTS set to a folder, saves its picture there. */
export async function inspect(page, name) {
  await page.waitForFunction(() =>
    document.getAnimations().every((animation) => animation.effect.getTiming().iterations === Infinity),
  );
  const { violations } = await new AxeBuilder({ page }).analyze();
  if (process.env.SCREENSHOTS) await page.screenshot({ path: join(process.env.SCREENSHOTS, `${name}.png`) });

  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
    );
  expect.soft(serious, `axe on ${name}`).toEqual([]);
  expect.soft(await page.evaluate(findCutText), `cut text on ${name}`).toEqual([]);
}

/** What a phone's text size setting does, which a browser has no switch for. Icons keep their size. */
export function enlargeText(page, factor) {
  return page.evaluate((times) => {
    const texts = [...document.querySelectorAll('[dir=auto]')].filter(
      (text) => !text.closest('[aria-hidden=true]'),
    );
    const sizes = texts.map((text) =>
      ['fontSize', 'lineHeight'].map((name) => parseFloat(getComputedStyle(text)[name])),
    );
    texts.forEach(({ style }, index) => {
      [style.fontSize, style.lineHeight] = sizes[index].map((size) =>
        size ? `${size * times}px` : 'normal',
      );
    });
  }, factor);
}
