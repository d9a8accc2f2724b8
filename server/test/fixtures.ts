import { api, checkDigit, foldText } from '@scanner/domain';
import { eq } from 'drizzle-orm';
import { expect, vi } from 'vitest';

import { consumeRateLimit, windowKey } from '../src/http/rateLimit';
import { rateWindows } from '../src/http/tables';
import { makers, representatives } from '../src/makers/tables';
import { recallBarcodes, recalls } from '../src/recalls/tables';

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

/** Barcode keys under GS1's demonstration prefix. */
export function numberedBarcode(number) {
  const body = `09529${String(number).padStart(8, '0')}`;
  return `${body}${checkDigit(body)}`;
}

export function scanOf(barcode, scannedAt, country = 'FR') {
  return { id: crypto.randomUUID(), barcode, scannedAt: new Date(scannedAt).toISOString(), country };
}

export async function recallProduct(server, barcode, details = {}) {
  const notice = {
    id: `recall-${barcode}`,
    barcodes: [barcode],
    title: 'Sablés',
    reason: 'Arachide non déclarée',
    risk: 'Allergie',
    startDate: '2027-01-02',
    endDate: null,
    sheetUrl: 'https://rappel.example/fiche/1',
    lots: [{ barcode, lot: 'L42A', dateKind: null, from: null, to: null }],
    advice: [],
    healthAdvice: null,
    compensation: null,
    contact: null,
    ...details,
  };
  await server.db.insert(recalls).values({ id: notice.id, version: 1, endDate: notice.endDate, notice });
  await server.db.insert(recallBarcodes).values({ barcode, recallId: notice.id });
}

export async function enrol(server, name, ...emails) {
  const [{ id }] = await server.db
    .insert(makers)
    .values({ name, nameKey: foldText(name) })
    .returning();
  await server.db.insert(representatives).values(emails.map((email) => ({ email, makerId: id })));
  return id;
}

/** Takes the mail out of `server.mails`. */
export async function mailedCode(server, email, language, endpoint = api.makerLogin) {
  const before = server.mails.length;
  await server.call(endpoint, { body: { email, language } });
  await vi.waitFor(() => expect(server.mails).toHaveLength(before + 1), { interval: 1 });
  return server.mails.pop().text.match(/\b\d{8}\b/)[0];
}

export async function signIn(server, email, language) {
  const code = await mailedCode(server, email, language);
  const { token } = (await server.call(api.makerVerify, { body: { email, code } })).body;
  return { token, call: (endpoint, request) => server.call(endpoint, { ...request, token }) };
}

/** Leaves one use of an hourly limit. */
export async function useAllButOne(server, limit, who) {
  await consumeRateLimit(server.db, server.now, limit, who);
  await server.db
    .update(rateWindows)
    .set({ used: limit.perHour - 1 })
    .where(eq(rateWindows.key, windowKey(limit, who)));
}
