import { button, tab } from './shopper';
import { expect } from './test';

export const DESKTOP_CONSOLE = {
  path: '/app/maker',
  viewport: { width: 1280, height: 800 },
  hasTouch: false,
};

export const press = (page, name) => button(page, name).click();

export const openSection = (page, name) => tab(page, name).click();

export async function askForCode(server, page, email) {
  await page.getByRole('textbox', { name: 'Work e-mail' }).fill(email);
  return server.signInCode(() => press(page, 'Send me a code'));
}

export async function signIn(server, page, email) {
  const code = await askForCode(server, page, email);
  await page.getByLabel('8-digit code').fill(code);
  await press(page, 'Sign in');
}

/** The Review screen on a phone of its own, signed in. */
export async function openReview(server, openPhone) {
  const { page } = await openPhone({ path: '/app/review' });
  await signIn(server, page, 'operator@scanner.example');
  return page;
}

/** At the maker's first sign-in, or the first after a key reset. */
export async function noteRecoveryCode(page) {
  const code = await page.getByText(/^(\w{4}-){7}\w{4}$/).textContent();
  await press(page, 'I have kept it');
  await expect(page.getByRole('tab', { name: 'Store' })).toBeVisible();
  return code;
}

export async function unlock(page, recoveryCode) {
  await openSection(page, 'Messages');
  await page.getByLabel('Recovery code').fill(recoveryCode);
  await press(page, 'Unlock messages');
}
