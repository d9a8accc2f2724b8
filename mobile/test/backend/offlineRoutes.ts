import { createHash } from 'node:crypto';

import { joinLines, linesByBarcode, partOf, toOfflineLine } from '@scanner/domain';

import { store } from './store';

/** Every text that a part has had. Its version is its place here. */
const texts = [];

function partNumbered(part) {
  const products = [...store.products.values()].filter(({ barcode }) => partOf(barcode) === part);
  const text = joinLines(products.map((product) => toOfflineLine(product, 0)));
  if (!texts.includes(text)) texts.push(text);
  const digest = createHash('sha256').update(text).digest('hex');
  const sizes = { products: products.length, storedBytes: text.length, downloadBytes: text.length };
  return { part, version: texts.indexOf(text), digest, text, ...sizes };
}

export const offlineRoutes = {
  getOfflineCatalogue: () => ({
    builtAt: new Date(Date.now()).toISOString(),
    parts: [...new Set([...store.products.keys()].map(partOf))].map(partNumbered),
  }),

  getOfflinePart({ params, query: { since } }) {
    const whole = partNumbered(params.part);
    const [before, after] = [linesByBarcode(texts[since] ?? ''), linesByBarcode(whole.text)];
    const changed = [...before.keys(), ...after.keys()].filter(
      (code) => before.get(code) !== after.get(code),
    );
    return { ...whole, text: joinLines(new Set(changed.map((code) => after.get(code) ?? code))) };
  },
};
