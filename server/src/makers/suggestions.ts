import { foldText } from '@scanner/domain';
import { sql } from 'drizzle-orm';

import { looseKey } from '../catalogue/cleaning/text';
import { type Db, rowsOf } from '../database/database';

export interface SuggestedMaker {
  name: string;
  isEnrolled: boolean;
  scans: number;
  products: number;
}

/** The brands and enrolled makers whose scanned products lead to no store, the most scanned first. */
export function suggestMakers(db: Db, limit: number): Promise<SuggestedMaker[]> {
  return rowsOf(
    db,
    sql`select coalesce(min(m.name), mode() within group (order by f.facts ->> 'brand')) as name,
        bool_or(m.id is not null) as "isEnrolled", sum(s.count)::int as scans, count(*)::int as products
      from (select barcode, count(*) from scans group by barcode) s
        join products p on p.barcode = s.barcode
        cross join lateral (select product_facts(p) as facts) f
        left join makers m on m.id = p.maker_id
      where m.store_url is null and not f.facts ? 'pageUrl' and (m.id is not null or f.facts ? 'brand')
      group by coalesce(m.id::text, f.facts -> 'brandKeys' ->> 0, f.facts ->> 'brand')
      order by scans desc, name limit ${limit}`,
  );
}

/** Shorter names differ by one letter, or occur in another name, by chance. */
const MIN_LETTERS_TO_CONTAIN = 4;
const MIN_LETTERS_FOR_A_TYPO = 6;
const LEGAL_FORM = /(sasu?|sarl|eurl|scop|gaec|earl|gmbh)$/;

/** Two keys that differ by one letter share one of these. */
function spellingsOf(key: string): string[] {
  if (key.length < MIN_LETTERS_FOR_A_TYPO) return [key];
  return [key, ...Array.from(key, (_, at) => key.slice(0, at) + key.slice(at + 1))];
}

function runsOfWords(brand: string): string[] {
  const words = foldText(brand).split(/[^\p{L}\p{N}]+/u);
  const runs = words.flatMap((_, from) =>
    words.slice(from).map((_, more) => words.slice(from, from + more + 1).join('')),
  );
  return runs.filter((run) => run.length >= MIN_LETTERS_TO_CONTAIN);
}

export interface NearBrand {
  makerName: string;
  brand: string;
  products: number;
}

/** The brands of unlinked products that look like the name, or one of the brands, of these makers. */
export async function findNearBrands(db: Db, makerIds: string[]): Promise<NearBrand[]> {
  const names = await rowsOf<{ name: string; brandKey: string | null }>(
    db,
    sql`select m.name, b.brand_key as "brandKey" from makers m left join maker_brands b on b.maker_id = m.id
      where m.id = any(${sql.param(makerIds)}::uuid[])`,
  );
  const [byKey, bySpelling] = [new Map<string, string>(), new Map<string, string>()];
  for (const { name, brandKey } of names) {
    for (const whole of [looseKey(name), brandKey ?? '']) {
      const key = whole.replace(LEGAL_FORM, '');
      if (key === '') continue;
      byKey.set(key, name);
      for (const spelling of spellingsOf(key)) bySpelling.set(spelling, name);
    }
  }

  const unlinked = await rowsOf<Omit<NearBrand, 'makerName'>>(
    db,
    sql`select brand, count(*)::int as products
      from (select product_facts(p) ->> 'brand' as brand from products p where maker_id is null) unlinked
      where brand is not null group by brand order by products desc, brand`,
  );
  return unlinked.flatMap((row) => {
    const [makerName] = [
      ...runsOfWords(row.brand).flatMap((run) => byKey.get(run) ?? []),
      ...spellingsOf(looseKey(row.brand)).flatMap((spelling) => bySpelling.get(spelling) ?? []),
    ];
    return makerName ? { ...row, makerName } : [];
  });
}
