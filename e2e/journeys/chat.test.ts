import { LIMITS } from '@scanner/domain';

import { inspect } from '../support/inspect';
import { DESKTOP_CONSOLE, noteRecoveryCode, openSection, press, signIn, unlock } from '../support/makers';
import { tokenOf } from '../support/shopper';
import { expect, test } from '../support/test';

const [SHORTBREAD, GALETTES, HONEY] = ['9521234000013', '9521234000044', '9521234000037'];
const EMAIL = 'contact@kervelan.example';
const [QUESTION, ANSWER] = ['Le couvercle ferme mal 🍪 <b>vraiment</b>', 'Nous changeons de fournisseur'];
const UNREADABLE = 'This message is unreadable';

const bubbles = (page) => page.getByRole('listitem');
const customers = (page) => page.getByRole('button', { name: 'Customer #' });
const box = (page) => page.getByLabel('Your message');

async function say(page, text) {
  await box(page).fill(text);
  await press(page, 'Send');
  await expect(box(page)).toHaveValue('');
}

/** A new shopper, on a product's sheet. */
async function openShopper(openPhone, barcode, options) {
  const phone = await openPhone({ path: `/app/product/${barcode}`, ...options });
  await press(phone.page, 'Start scanning');
  await expect(phone.page.getByRole('button', { name: 'Message maker' })).toBeVisible();
  return phone;
}

test('check 6: a message written in airplane mode is pending, survives a restart, and is then sent', async ({
  openPhone,
}) => {
  const { page, setOffline } = await openShopper(openPhone, SHORTBREAD);
  await setOffline(true);
  await press(page, 'Message maker');
  await say(page, QUESTION);
  await expect(bubbles(page)).toContainText([QUESTION]);
  await page.reload();
  await expect(bubbles(page)).toContainText(['Pending']);
  await inspect(page, 'chat-pending');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('couvercle');

  await setOffline(false);
  await expect(bubbles(page)).toHaveText([/couvercle.*Sent$/]);
});

test('check 7: the maker answers an anonymous customer, who sees the reply within 5 s', async ({
  server,
  openPhone,
}) => {
  const { page } = await openShopper(openPhone, SHORTBREAD);
  await press(page, 'Message maker');
  await say(page, QUESTION);

  const { page: makerPage } = await openPhone(DESKTOP_CONSOLE);
  await signIn(server, makerPage, EMAIL);
  await unlock(makerPage, 'not the code');
  await expect(makerPage.getByRole('alert')).toHaveText('This is not the right recovery code');
  await inspect(makerPage, 'maker-locked');
  await unlock(makerPage, server.recoveryCode.toLowerCase());
  await expect(customers(makerPage)).toHaveAccessibleName(/^New, Customer #\w{4}, Sablés aux noisettes/);
  await inspect(makerPage, 'maker-threads');
  await customers(makerPage).click();
  await expect(bubbles(makerPage)).toContainText([QUESTION]);
  await expect(bubbles(page)).toContainText(['Read']);

  await say(makerPage, ANSWER);
  await expect(bubbles(page)).toContainText([QUESTION, ANSWER], { timeout: 5000 });
  await expect(bubbles(makerPage)).toContainText([QUESTION, 'Read']);
  await inspect(makerPage, 'maker-thread');

  await page.goto('/app/inbox');
  await say(makerPage, 'Merci !');
  await openSection(page, 'Messages · 1');
  await inspect(page, 'inbox-threads');
  await page.getByRole('button', { name: /^New, Sablés aux noisettes.*Biscuiterie Kervélan/ }).click();
  await expect(bubbles(page)).toContainText([QUESTION, ANSWER, 'Merci !']);
  await press(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Messages', exact: true })).toBeVisible();

  await test.step('a shopper who deletes their data leaves the maker no copy', async () => {
    await server.call('DELETE', '/me', { token: await tokenOf(page) });
    await box(makerPage).fill('Encore là ?');
    await press(makerPage, 'Send');
    await expect(makerPage.getByText('This conversation is not available')).toBeVisible();
    await makerPage.reload();
    await press(makerPage, 'Back');
    await expect(makerPage.getByLabel('Store address')).toBeVisible();
  });
});

test('a maker who has not joined takes no message, and past the limit the text is kept', async ({
  openPhone,
}) => {
  const { page } = await openShopper(openPhone, HONEY);
  await press(page, 'Message maker, This maker has not joined yet');
  await expect(page.getByText('This maker has not joined yet')).toBeVisible();
  await expect(box(page)).toBeHidden();
  await inspect(page, 'chat-not-joined');

  await page.goto(`/app/product/${SHORTBREAD}/messages`);
  for (let number = 1; number <= LIMITS.messagesPerHour; number++) await say(page, `Message ${number}`);
  await say(page, 'One too many');
  for (const restart of [false, true]) {
    if (restart) await page.reload();
    await expect(page.getByText('Limit reached')).toBeVisible();
    await expect(bubbles(page).filter({ hasText: 'Sent' })).toHaveCount(LIMITS.messagesPerHour);
    await expect(bubbles(page).last()).toHaveText(/^One too many.*Pending$/);
    await expect(bubbles(page).last()).toBeInViewport();
  }

  await bubbles(page).first().scrollIntoViewIfNeeded();
  await expect(bubbles(page).last()).not.toBeInViewport();
  await box(page).fill('Rereading\nwhile\nwriting');
  await inspect(page, 'chat-rereading');
  await expect(bubbles(page).first()).toBeInViewport();
  await press(page, 'Send');
  await expect(bubbles(page).filter({ hasText: 'Rereading' })).toBeInViewport();
});

test.describe('in production', () => {
  test.use({ command: 'serve' });
  test.beforeEach(({ server }) => server.importSamples());

  async function firstSignIn(server, page) {
    await signIn(server, page, EMAIL);
    const recoveryCode = await noteRecoveryCode(page);
    await openSection(page, 'Messages');
    return recoveryCode;
  }

  /** Every frame and every reply of a maker's route that reaches the page from now on. */
  async function recordTraffic(page) {
    const traffic = [];
    page.on('response', (reply) => {
      if (new URL(reply.url()).pathname.startsWith('/maker/')) traffic.push(reply.text().catch(() => ''));
    });
    await page.routeWebSocket(/./, (socket) =>
      socket.connectToServer().onMessage((frame) => {
        traffic.push(frame);
        socket.send(frame);
      }),
    );
    return async () => (await Promise.all(traffic)).join('\n');
  }

  test('the server keeps no secret, the maker learns no identity, and tampering shows', async ({
    server,
    openPhone,
  }) => {
    const { page: makerPage } = await openPhone({ ...DESKTOP_CONSOLE, path: null });
    const traffic = await recordTraffic(makerPage);
    await makerPage.goto(DESKTOP_CONSOLE.path);
    const recoveryCode = await firstSignIn(server, makerPage);

    const { page } = await openShopper(openPhone, GALETTES);
    await press(page, 'Message maker');
    await say(page, 'Trop de beurre');
    await expect(customers(makerPage)).toHaveCount(1);
    await page.goto(`/app/product/${SHORTBREAD}/messages`);
    for (const text of [QUESTION, 'Et le carton aussi', 'Bonne journée']) await say(page, text);
    await customers(makerPage).filter({ hasText: 'Sablés' }).click();
    await expect(bubbles(makerPage)).toHaveCount(3);
    await say(makerPage, ANSWER);
    await expect(bubbles(page).last()).toContainText(ANSWER);

    await test.step('the database and the logs hold no text and no key', async () => {
      const stored = (from) => from.evaluate(() => Object.entries(localStorage));
      const keysIn = async (from, name) =>
        (await stored(from)).flatMap(([key, value]) => (name.test(key) ? value.match(/[\w+/]{43}=/g) : []));
      const keys = [...(await keysIn(makerPage, /maker\..*\.keys$/)), ...(await keysIn(page, /thread\./))];
      expect(keys).toHaveLength(3);

      const [{ dump }] = await server.sql(`select database_to_xml(true, false, '')::text as dump`);
      const [{ ciphertext }] = await server.sql('select ciphertext from messages');
      expect(dump).toContain(ciphertext);
      const everything = dump + server.output();
      const texts = ['couvercle', ANSWER, 'Trop de beurre', recoveryCode].map((text) => Buffer.from(text));
      for (const secret of [...texts, ...keys.map((key) => Buffer.from(key, 'base64'))]) {
        for (const encoding of ['utf8', 'hex', 'base64'])
          expect(everything).not.toContain(secret.toString(encoding));
      }
    });

    await test.step("the maker's browser received nothing of the shopper, and nothing common to their threads", async () => {
      const [shopper] = await server.sql('select u.* from users u join threads t on t.user_id = u.id');
      const received = await traffic();
      expect(received).toContain('message.new');
      for (const mark of [shopper.id, shopper.token_hash]) expect(received).not.toContain(mark);

      const [one, other] = received
        .split('\n')
        .filter((reply) => reply.includes('encapsulation'))
        .map((reply) => JSON.parse(reply).items)
        .find((items) => items.length === 2);
      const common = Object.keys(one).filter(
        (name) => typeof one[name] === 'string' && one[name] === other[name],
      );
      expect(common).toEqual(['makerId', 'makerName']);
    });

    await test.step('a second device joins, and shows an altered and a moved message as unreadable', async () => {
      await server.sql(`
        update messages set ciphertext = reverse(left(ciphertext, 32)) || substr(ciphertext, 33) where seq = 2;
        update messages set (client_id, ciphertext) =
          (select client_id, ciphertext from messages join threads t on t.id = thread_id where t.last_seq = 1)
        where seq = 3`);
      const { page: phone } = await openPhone({ path: DESKTOP_CONSOLE.path });
      await signIn(server, phone, EMAIL);
      await unlock(phone, recoveryCode);
      await customers(phone).filter({ hasText: 'Sablés' }).click();
      await expect(bubbles(phone)).toContainText([QUESTION, UNREADABLE, UNREADABLE, ANSWER]);
      await inspect(phone, 'maker-unreadable');
    });
  });

  test('after a key reset, a shopper still writes, and the new key reads it', async ({
    server,
    openPhone,
  }) => {
    const { page: makerPage } = await openPhone(DESKTOP_CONSOLE);
    const lostCode = await firstSignIn(server, makerPage);
    const { page, setOffline } = await openShopper(openPhone, SHORTBREAD);
    await press(page, 'Message maker');
    await say(page, 'Before');
    await expect(customers(makerPage)).toHaveCount(1);
    await makerPage.close();

    await server.cli('maker', 'reset-key', 'Biscuiterie Kervélan');
    await say(page, 'With the old key in hand');
    await page.reload();
    await say(page, 'While there is no key');
    await expect(bubbles(page)).toContainText(['Sent', 'Pending', 'Pending']);
    await setOffline(true);

    const { page: newMakerPage } = await openPhone(DESKTOP_CONSOLE);
    expect(await firstSignIn(server, newMakerPage)).not.toBe(lostCode);
    await setOffline(false);
    await expect(customers(newMakerPage)).toHaveCount(2);
    const [earlier, current] = await server.sql(
      'select right(id::text, 4) as tag from threads order by key_version',
    );
    await customers(newMakerPage)
      .filter({ hasText: `#${current.tag}` })
      .click();
    await expect(bubbles(newMakerPage)).toHaveText([/^With the old key/, /^While there is no key/]);
    await say(newMakerPage, ANSWER);
    await expect(bubbles(page)).toHaveText([/^Before/, /^With the old.*Read$/, /^While.*Read$/, /^Nous/]);

    await press(newMakerPage, 'Back');
    await customers(newMakerPage)
      .filter({ hasText: `#${earlier.tag}` })
      .click();
    await expect(bubbles(newMakerPage)).toContainText([UNREADABLE]);
    await expect(newMakerPage.getByText('encrypted for an earlier key')).toBeVisible();
    await expect(box(newMakerPage)).toBeHidden();
    await press(newMakerPage, 'Back');
    await expect(customers(newMakerPage).filter({ hasText: 'New' })).toHaveCount(0);
    await expect(bubbles(page).first()).toHaveText(/^Before.*Sent$/);
  });

  test('across two server processes, cut sockets lose, double and reorder nothing', async ({
    server,
    openPhone,
  }) => {
    const { page: makerPage } = await openPhone(DESKTOP_CONSOLE);
    await firstSignIn(server, makerPage);
    const twin = await server.startTwin();
    const { page } = await openShopper(openPhone, SHORTBREAD, { at: twin });

    // The server stores the second message, and the line drops before it can say so.
    let confirmations = 0;
    await page.routeWebSocket(/./, (socket) => {
      const line = socket.connectToServer();
      line.onMessage((frame) => {
        const isCut = JSON.parse(frame).state === 'sent' && ++confirmations === 2;
        return isCut ? Promise.all([socket.close(), line.close()]) : socket.send(frame);
      });
    });
    await page.goto(`/app/product/${SHORTBREAD}/messages`);
    for (const text of ['Q1', 'Q2', 'Q3']) await say(page, text);
    await customers(makerPage).click();
    await expect(bubbles(makerPage)).toContainText(['Q1', 'Q2', 'Q3']);
    expect(confirmations).toBeGreaterThan(2);

    await twin.stop('SIGKILL');
    for (const text of ['Q4', 'Q5']) await say(page, text);
    for (const text of ['A1', 'A2']) await say(makerPage, text);
    await expect(bubbles(makerPage).last()).toHaveText(/^A2.*Sent$/);
    await twin.start();

    const order = ['Q1', 'Q2', 'Q3', 'A1', 'A2', 'Q4', 'Q5'].map((text) => new RegExp(`^${text}`));
    // The wait covers the socket's backoff.
    for (const side of [makerPage, page]) await expect(bubbles(side)).toHaveText(order, { timeout: 60_000 });
    expect(await server.sql('select from messages')).toHaveLength(order.length);
  });
});
