import type { Language, Product } from '@scanner/domain';
import type { IngredientReading, Span } from '@scanner/domain/ingredients';

import type { AllergenEvidence, Contents, Substance } from '../../types/contents';
import type { IngredientTables } from './loadTables';

function allergenEvidence(product: Product, reading: IngredientReading): AllergenEvidence {
  const contained = new Set([...product.allergens, ...reading.namedAllergens]);
  return {
    declared: [...new Set(product.allergens)],
    named: reading.namedAllergens.filter((allergen) => !product.allergens.includes(allergen)),
    traces: [...new Set([...product.traces, ...reading.namedTraces])].filter(
      (trace) => !contained.has(trace),
    ),
  };
}

/** Until the tables are loaded, the server's reading of the text stands in, so that no allergen is left out. */
export function readContents(
  product: Product,
  tables: IngredientTables | null,
  language: Language,
): Contents {
  const { kind, ingredients } = product;
  const reading = tables?.readIngredients(ingredients, kind) ?? {
    ...product,
    isReadable: product.ingredientsReadable,
  };
  const codes = tables?.mergeAdditives([...product.additives, ...reading.additives]) ?? product.additives;
  const cosmetics = kind === 'beauty' ? tables?.splitCosmetics(ingredients ?? '') : undefined;
  const roles = tables?.statedRoles(ingredients ?? '', reading.additiveWords);

  function additive(code: string): Substance {
    const known = tables?.explainAdditive(code, language, roles?.get(code));
    return {
      title: known ? `${code} · ${known.name}` : code,
      plainName: null,
      role: known?.role || null,
      explanation: known?.explanation || null,
      findings: known?.findings ?? [],
      choice: { list: 'additives', key: code },
      ranges: reading.additiveWords.filter((word) => word.code === code),
    };
  }

  function cosmetic(item: Span): Substance {
    const {
      key = item.word,
      plainName = null,
      role = null,
      findings = [],
    } = tables?.explainCosmetic(item.word, language) ?? {};
    return {
      title: item.word,
      plainName,
      role,
      explanation: null,
      findings,
      choice: { list: 'cosmetics', key },
      ranges: [item],
    };
  }

  return {
    isReadable: reading.isReadable,
    allergens: allergenEvidence(product, reading),
    allergenRanges: [
      ...product.ingredientMarks.map(([start = 0, end = 0]) => ({ start, end })),
      ...reading.allergenWords,
    ],
    additives: kind === 'food' ? codes.map(additive) : [],
    cosmeticLists: cosmetics?.lists.map(({ title, items }) => ({ title, items: items.map(cosmetic) })) ?? [],
    notes: cosmetics?.notes ?? [],
    labelNames: new Map(product.labels.map((label) => [label, tables?.labelName(label, language) ?? label])),
    conflicts: tables?.findLabelConflicts(product) ?? [],
  };
}
