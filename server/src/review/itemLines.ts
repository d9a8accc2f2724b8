import {
  type Catalogued,
  changedCells,
  printedBarcode,
  type ReviewItem,
  type ReviewItemOf,
} from '@scanner/domain';

import { formatCount, tableLines } from '../cli/printing';

const fieldLines = (fields: object): string[] =>
  tableLines(Object.entries(fields).map(([field, value]) => [`  ${field}`, String(value)]));

const cataloguedLines = (catalogued: Catalogued): string[] =>
  catalogued
    ? ['In the catalogue:', ...fieldLines({ ...catalogued.cells, photo: catalogued.photoUrl ?? 'none' })]
    : ['Not in the catalogue.'];

function applicationLines({ email, fields, rules, sameName }: ReviewItemOf<'application'>): string[] {
  const { name, storeUrl, brands, prefixes } = fields;
  return [
    ...fieldLines({ email, name, storeUrl, brands, prefixes }),
    sameName
      ? `Would join ${sameName.name}: ${formatCount(sameName.productCount)} products, represented by ${sameName.emails.join(', ') || 'nobody'}.`
      : 'No enrolled maker has this name.',
    ...tableLines([
      ['Brand or prefix', 'Products', 'Held by'],
      ...rules.map(({ value, productCount, heldBy }) => [
        value,
        formatCount(productCount),
        heldBy.join(', ') || '-',
      ]),
    ]),
  ];
}

function claimLines({ email, rows }: ReviewItemOf<'claim'>): string[] {
  return [
    `Sent by ${email}.`,
    ...rows.flatMap(({ barcode, cells, catalogued }) => [
      `${printedBarcode(barcode)}: ${catalogued ? `${catalogued.name}, by ${catalogued.makerName || catalogued.brand || 'no known maker'}` : 'not in the catalogue'}`,
      ...tableLines(
        changedCells(catalogued?.cells ?? {}, cells).map(({ field, before, after }) => [
          `  ${field}`,
          `${before || '-'} -> ${after || '-'}`,
        ]),
      ),
    ]),
  ];
}

function contentLines(item: ReviewItem): string[] {
  switch (item.kind) {
    case 'product':
      return [...fieldLines(item.fields), ...cataloguedLines(item.catalogued)];
    case 'photo':
      return cataloguedLines(item.catalogued);
    case 'report':
      return [...item.text.split(/\r?\n/).map((line) => `  > ${line}`), ...cataloguedLines(item.catalogued)];
    case 'application':
      return applicationLines(item);
    case 'claim':
      return claimLines(item);
  }
}

export function itemLines(item: ReviewItem): string[] {
  return [
    `${item.kind}: ${item.title}, sent ${item.submittedAt.slice(0, 10)}`,
    ...(item.photoUrl ? [`Photo: ${item.photoUrl}`] : []),
    ...contentLines(item),
  ];
}
