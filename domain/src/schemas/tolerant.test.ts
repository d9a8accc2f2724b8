import { expect, test } from 'vitest';
import { z } from 'zod';

import { serverFrame } from '../api';
import { nutrition, productKind } from './product';
import { recallLot } from './recall';
import { parseTolerantly } from './tolerant';

const LOT = { barcode: null, lot: 'A17', dateKind: 'useBy', from: '2027-02-01', to: null };

test('an unknown value costs its field alone, however deep it lies', () => {
  const schema = z.object({ items: z.array(z.object({ id: z.string(), lots: z.array(recallLot) })) });
  const items = [
    { id: 'a', lots: [{ ...LOT, dateKind: 'frozenOn' }] },
    { id: 'b', lots: [LOT] },
  ];
  expect(parseTolerantly(schema, { items }).items).toMatchObject([
    { id: 'a', lots: [{ ...LOT, dateKind: null }] },
    { id: 'b', lots: [LOT] },
  ]);
});

test('an item that cannot be read costs that item alone', () => {
  const schema = z.array(z.object({ id: z.string(), count: z.number().default(1) }));
  expect(parseTolerantly(schema, [{ id: 7 }, null, { id: 'a', count: 'many' }])).toEqual([
    { id: 'a', count: 1 },
  ]);
});

test('an unknown nutrient leaves the rest of the table, and an unknown basis leaves no table', () => {
  const schema = z.object({ nutrition: nutrition.nullable() });
  const read = (per) =>
    parseTolerantly(schema, { nutrition: { per, values: { salt: 1, iodine: 2, fat: 'x' } } });
  expect(read('100g').nutrition.values).toEqual({ salt: 1 });
  expect(read('capsule').nutrition).toBeNull();
});

test('a required choice falls back only when read tolerantly', () => {
  const schema = z.object({ kind: productKind.describe('A described copy') });
  expect(parseTolerantly(schema, { kind: 'petFood' })).toEqual({ kind: 'food' });
  expect(schema.safeParse({ kind: 'petFood' }).success).toBe(false);
});

test('a frame keeps its message when the state is new', () => {
  const [id, sentAt] = ['00000000-0000-4000-8000-000000000001', '2027-01-09T10:00:00Z'];
  const message = {
    id,
    threadId: id,
    clientId: id,
    seq: 1,
    sender: 'maker',
    ciphertext: 'A'.repeat(80),
    sentAt,
  };
  expect(
    parseTolerantly(serverFrame, { type: 'message.new', message: { ...message, state: 'delivered' } }),
  ).toMatchObject({
    message: { seq: 1, state: 'sent' },
  });
});

test.each([[{}], [{ items: 'none' }], ['<html>'], [null]])('%j is no empty list', (reply) => {
  expect(() => parseTolerantly(z.object({ items: z.array(z.string()) }), reply)).toThrow(z.ZodError);
});
