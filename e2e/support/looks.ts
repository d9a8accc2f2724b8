import { findCutText, inspect } from './inspect';
import { button, shown, tab } from './shopper';
import { expect, test } from './test';
import { textsIn } from './texts';

const SMALL = { width: 320, height: 640 };
const USUAL = { width: 390, height: 844 };

const LOOKS = [
  { locale: 'en-GB', theme: 'dark', hand: 'right', viewport: USUAL },
  { locale: 'fr-FR', theme: 'dark', hand: 'right', viewport: SMALL },
  { locale: 'de-DE', theme: 'light', hand: 'left', viewport: SMALL },
  { locale: 'it-IT', theme: 'light', hand: 'right', viewport: USUAL },
  { locale: 'es-ES', theme: 'dark', hand: 'left', viewport: USUAL },
  { locale: 'pt-PT', theme: 'light', hand: 'right', viewport: SMALL },
  { locale: 'nl-NL', theme: 'dark', hand: 'left', viewport: SMALL },
];

/** The names of the pink buttons in the open drawer, or else on the screen. */
function findPinkButtons() {
  const front = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document;
  return [...front.querySelectorAll('button, [role=button]')]
    .filter((one) => one.checkVisibility() && !one.closest('[aria-hidden=true]'))
    .filter((one) => getComputedStyle(one).backgroundColor === 'rgb(255, 62, 127)')
    .map((one) => one.ariaLabel);
}

function findCutPlaceholders() {
  const ruler = new OffscreenCanvas(1, 1).getContext('2d');
  return [...document.querySelectorAll('[placeholder]:placeholder-shown')]
    .filter((field) => {
      ruler.font = getComputedStyle(field).font;
      return field.checkVisibility() && ruler.measureText(field.placeholder).width > field.clientWidth + 1;
    })
    .map((field) => field.placeholder);
}

/** Some layouts measure themselves and render again, which takes a few frames. */
async function resize(page, viewport) {
  await page.setViewportSize(viewport);
  await page.evaluate(async () => {
    for (let frame = 0; frame < 4; frame++) await new Promise(requestAnimationFrame);
  });
}

/**
 * Declares `walk` as a journey in each language, from the Settings tab. Its `see(name, sign)` waits for a text
 * or a locator, then checks the screen with axe, for a second pink button, and for cut text at both widths.
 */
export function inEveryLook(screens, walk) {
  for (const { locale, theme, hand, viewport } of LOOKS) {
    test(`${screens} are accessible and whole: ${locale}, ${theme}, ${hand} hand`, async ({
      openPhone,
      server,
    }) => {
      test.slow();
      const texts = textsIn(locale.slice(0, 2));
      const { page } = await openPhone({ locale, viewport, reducedMotion: 'reduce' });
      const otherSize = viewport === SMALL ? USUAL : SMALL;
      const press = (name) => button(page, name).click();

      async function see(name, sign) {
        await expect((typeof sign === 'string' ? shown(page, sign) : sign).first()).toBeVisible();
        await inspect(page, `${locale}-${name}`);
        expect
          .soft((await page.evaluate(findPinkButtons)).slice(1), `extra pink buttons on ${name}`)
          .toEqual([]);
        const placeholders = await page.evaluate(findCutPlaceholders);
        await resize(page, otherSize);
        placeholders.push(...(await page.evaluate(findCutPlaceholders)));
        expect.soft(placeholders, `cut placeholders on ${name}`).toEqual([]);
        expect
          .soft(await page.evaluate(findCutText), `cut text on ${name} at ${otherSize.width} pt`)
          .toEqual([]);
        await resize(page, viewport);
      }

      async function visit(path, name, sign) {
        await page.goto(`/app/${path}`);
        await see(name, sign);
      }

      await see('welcome', texts.welcome.privacy);
      await press(texts.welcome.start);
      await tab(page, texts.tabs.Settings).click();
      await expect(page.getByRole('tab')).toHaveCount(5);
      for (const name of [theme, hand])
        await page.getByRole('radio', { name: texts.settings[name], exact: true }).click();
      await walk({ page, server, texts, press, see, visit });
    });
  }
}
