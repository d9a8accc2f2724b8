import {
  aisleOfProduct,
  type DataCredit,
  NUTRIENTS,
  type Nutrition,
  type Product,
  type ProductPreview,
} from '@scanner/domain';
import { mergeAdditives, readIngredients } from '@scanner/domain/ingredients';

import { presentScore, type ScoreRecord } from '../ratings/score';
import { type Layer, numberOf, openCreditOf, type ProductFacts } from './facts';

/** A product with its maker, page and score, as `productRecord` selects it. */
export interface ProductRecord {
  barcode: string;
  /** Every layer, merged. */
  facts: ProductFacts;
  /** One for each of `LAYERS`; null where the product lacks that layer. */
  credits: (DataCredit | null)[];
  photoDigest: string | null;
  photoLayer: Layer | null;
  maker: {
    id: string;
    name: string;
    storeUrl: string | null;
    keyVersion: number;
    publicKey: string | null;
  } | null;
  page: { url: string | null } | null;
  score: ScoreRecord | null;
}

function nutritionOf(facts: ProductFacts): Nutrition | null {
  const nutrition: Nutrition = { per: facts.nutritionPer ?? '100g', values: {}, lessThan: [] };
  for (const name of NUTRIENTS) {
    const amount = facts[name];
    if (amount !== undefined) nutrition.values[name] = numberOf(amount);
    if (typeof amount === 'object') nutrition.lessThan.push(name);
  }
  return Object.keys(nutrition.values).length > 0 ? nutrition : null;
}

export function photoPath(barcode: string, digest: string): string {
  return `/photos/${barcode}/${digest}.jpg`;
}

function photoCreditOf({ photoLayer, credits, facts }: ProductRecord): DataCredit | null {
  if (photoLayer === 'supplied') return credits[1] ?? null;
  if (photoLayer === 'open') return openCreditOf(facts.kind);
  return photoLayer === 'console' ? 'maker' : photoLayer;
}

export function pageUrlOf({ page, facts, maker }: ProductRecord): string | null {
  if (page) return page.url;
  const { pageUrl, pagePath } = facts;
  return pageUrl ?? (pagePath && maker?.storeUrl ? new URL(pagePath, maker.storeUrl).href : null);
}

/** For rows: it leaves the ingredient text unread, which is most of a sheet's cost. */
export function presentPreview(record: ProductRecord): ProductPreview {
  const { barcode, facts, photoDigest, maker } = record;
  const kind = facts.kind ?? 'food';
  return {
    barcode,
    name: facts.name ?? '',
    kind,
    status: 'verified',
    brand: facts.brand ?? '',
    makerName: maker?.name ?? facts.makerName ?? '',
    format: facts.format ?? '',
    aisle: aisleOfProduct({ categories: facts.categories ?? [], name: facts.name ?? '', kind }),
    photoUrl: photoDigest && photoPath(barcode, photoDigest),
    thumbnailUrl: photoDigest && photoPath(barcode, `small/${photoDigest}`),
    nutriScore: kind !== 'food' || facts.nutriScore === 'notApplicable' ? null : (facts.nutriScore ?? null),
    storeUrl: pageUrlOf(record) ?? maker?.storeUrl ?? null,
    makerStoreUrl: maker?.storeUrl ?? null,
    ingredients: facts.ingredients ?? null,
    allergens: facts.allergens ?? [],
    traces: facts.traces ?? [],
    // Open Beauty Facts gives food additives' numbers to ingredients such as glycerin.
    additives: kind === 'food' ? (facts.additives ?? []) : [],
  };
}

/** What the text names is read now, never stored, so that every product follows today's word tables. */
export function presentProduct(record: ProductRecord): Product {
  const { facts, maker, score } = record;
  const preview = presentPreview(record);
  const { scoreAvg, voteCount, criterionScores } = presentScore(score);
  const isFood = preview.kind === 'food';
  const reading = readIngredients(preview.ingredients, preview.kind);
  const credits = [...new Set(record.credits)].filter((credit) => credit !== null);

  // A spread or Object.assign of so many fields would make an object that is slow to read and serialise.
  return {
    barcode: preview.barcode,
    name: preview.name,
    kind: preview.kind,
    status: preview.status,
    brand: preview.brand,
    makerName: preview.makerName,
    format: preview.format,
    aisle: preview.aisle,
    photoUrl: preview.photoUrl,
    thumbnailUrl: preview.thumbnailUrl,
    nutriScore: preview.nutriScore,
    storeUrl: preview.storeUrl,
    makerStoreUrl: preview.makerStoreUrl,
    ingredients: preview.ingredients,
    allergens: preview.allergens,
    traces: preview.traces,
    scoreAvg,
    voteCount,
    criterionScores,
    source: credits[0] === 'shopper' ? 'user' : 'provider',
    makerId: maker?.id ?? null,
    maker: maker && { id: maker.id, name: maker.name },
    makerKey: maker?.publicKey ? { version: maker.keyVersion, publicKey: maker.publicKey } : null,
    packaging: facts.packaging ?? '',
    categories: facts.categories ?? [],
    photoCredit: photoCreditOf(record),
    nutriScoreApplies: isFood && facts.nutriScore !== 'notApplicable',
    nova: isFood ? (facts.nova ?? null) : null,
    ingredientMarks: facts.ingredientMarks ?? [],
    ingredientsReadable: reading.isReadable,
    declaresNoAllergens: facts.allergens?.length === 0,
    declaresNoTraces: facts.traces?.length === 0,
    namedAllergens: reading.namedAllergens,
    namedTraces: reading.namedTraces,
    allergenWords: reading.allergenWords,
    additives: mergeAdditives([...preview.additives, ...reading.additives]),
    additiveWords: reading.additiveWords,
    labels: facts.labels ?? [],
    nutrition: isFood ? nutritionOf(facts) : null,
    serving: isFood ? (facts.serving ?? null) : null,
    credits,
    dataUpdatedOn: facts.updatedOn ?? null,
  };
}
