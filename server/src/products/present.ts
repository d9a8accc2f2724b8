import { communityScore, NUTRIENTS, type Nutrition, type Product } from '@scanner/domain';

import type { ProductFacts } from './facts';

/** A product with its maker, page and score, as `productRecord` selects it. */
export interface ProductRecord {
  barcode: string;
  open: ProductFacts | null;
  supplied: ProductFacts | null;
  status: Product['status'];
  source: Product['source'];
  submittedBy: string | null;
  photoDigest: string | null;
  maker: {
    id: string;
    name: string;
    storeUrl: string | null;
    keyVersion: number;
    publicKey: string | null;
  } | null;
  page: { url: string | null } | null;
  score: { voteCount: number; totalPoints: number } | null;
}

function nutritionOf(facts: ProductFacts): Nutrition | null {
  const values: Nutrition['values'] = {};
  for (const name of NUTRIENTS) if (facts[name] !== undefined) values[name] = facts[name];
  return Object.keys(values).length > 0 ? { per: facts.nutritionPer ?? '100g', values } : null;
}

export function photoPath(barcode: string, digest: string): string {
  return `/photos/${barcode}/${digest}.jpg`;
}

export function pageUrlOf({ page, supplied }: ProductRecord): string | null {
  return page ? page.url : (supplied?.pageUrl ?? null);
}

/** `viewerId` is the shopper asking: until approval, only its sender sees a submission's photo. */
export function presentProduct(record: ProductRecord, viewerId?: string | null): Product {
  const { barcode, open, supplied, status, maker, score, photoDigest } = record;
  const facts = open && supplied ? { ...open, ...supplied } : (open ?? supplied ?? {});
  const kind = facts.kind ?? 'food';
  const grade = kind === 'food' ? facts.nutriScore : 'notApplicable';
  const showsPhoto = photoDigest !== null && (status === 'verified' || record.submittedBy === viewerId);
  const sources = [supplied, open].filter((source) => source !== null);

  return {
    barcode,
    name: facts.name ?? '',
    kind,
    status,
    source: record.source,
    brand: facts.brand ?? '',
    makerId: maker?.id ?? null,
    maker: maker && { id: maker.id, name: maker.name },
    makerName: maker?.name ?? facts.makerName ?? '',
    makerKey: maker?.publicKey ? { version: maker.keyVersion, publicKey: maker.publicKey } : null,
    storeUrl: pageUrlOf(record) ?? maker?.storeUrl ?? null,
    makerStoreUrl: maker?.storeUrl ?? null,
    packaging: facts.packaging ?? '',
    format: facts.format ?? '',
    photoUrl: showsPhoto ? photoPath(barcode, photoDigest) : null,
    nutriScore: grade === 'notApplicable' ? null : (grade ?? null),
    nutriScoreApplies: grade !== 'notApplicable',
    nova: kind === 'food' ? (facts.nova ?? null) : null,
    scoreAvg: score && communityScore(score.totalPoints, score.voteCount),
    voteCount: score?.voteCount ?? 0,
    ingredients: facts.ingredients ?? null,
    ingredientMarks: facts.ingredientMarks ?? [],
    allergens: facts.allergens ?? [],
    traces: facts.traces ?? [],
    additives: facts.additives ?? [],
    labels: facts.labels ?? [],
    nutrition: kind === 'food' ? nutritionOf(facts) : null,
    credits: sources.flatMap((source) => source.credit ?? []),
    dataUpdatedOn: facts.updatedOn ?? null,
  };
}
