import { type CommonLabel, foldText } from '@scanner/domain';

import { memoize } from './memoize';
import { distinct, looseKey, readableTag, splitList } from './text';

/** Each pattern matches a whole label, folded: a certifier's name says the same as the plain word. */
const COMMON = Object.entries({
  organic:
    '(eu |usda )?organic|bio(logique|logico)?( europeen)?|(ab )?agriculture biologique|ab|[a-z]{2} (bio|oko|eco|org) \\d+.*|eg oko verordnung|ecologico( ue)?',
  vegan:
    'vegane?|vegano|vegetalien|the vegan society|(european vegetarian|europaische vegetarier) union vegan',
  vegetarian:
    'vegetari(an|en|sch|ano)|(european vegetarian|europaische vegetarier) union( vegetari(an|sch))?|union vegetarienne europeenne',
  'no-gluten':
    '(no|sans|sin|senza) glutine?|(no|sans|sin) gluten|(dzg )?gluten ?(free|frei)|crossed grain trademark|epi barre',
  'no-lactose': '(no|sans) lactose|lactose free|laktosefrei|sin lactosa|senza lattosio',
  'no-added-sugar': 'no added sugars?|sans sucres? ajoutes?|ohne zuckerzusatz',
  'no-preservatives': 'no preservatives|sans conservateurs?|ohne konservierungsstoffe|sin conservantes',
  'no-colorings': 'no colou?rings|sans colorants?|ohne farbstoffe|sin colorantes',
  'no-palm-oil': 'no palm oil|palm oil free|sans huile de palme',
  'no-gmos': 'no gmos?|non gmo( project)?|sans ogm|ohne gentechnik',
  'fair-trade': 'fair ?trade( international)?|commerce equitable|max havelaar',
  'made-in-france': 'made in france|fabrique en france',
} satisfies Record<CommonLabel, string>).map(([id, pattern]) => ({
  id,
  pattern: new RegExp(`^(?:${pattern})$`),
}));

/** Sorting marks say nothing of the product, a grade has its own card, and the rest only qualifies "organic". */
const NOISE =
  /^(green (dot|point)|point vert|(der )?gruner? punkt|punto verde|triman|tidy man|eco emballages|nutri ?score.*|((non )?eu )+agriculture|agriculture( (non )?ue)+)$/;
/** Headings of Open Food Facts' taxonomy, which it adds to every product with a label under them. */
const HEADING = /^(low or no (sugar|fat|salt)|sustainable|distributor labels|verified)$/;
/** Without its Roman numeral: "en:e322i" is a kind of E322, which the source lists as well. */
const E_NUMBER = /\be[ -]?(\d{3,4})([a-h](?![a-hj-uw-z]))?/gi;
const SAME_FAMILY = /(?<kosher>k[ao]sc?her|casher)|(?<halal>halal)|(?<fsc>\bfsc\b)/i;

const readLabel = memoize((item): { id?: string; text?: string } => {
  const text = readableTag(item);
  const words = foldText(text ?? '').replace(/[-/]/g, ' ');
  if (NOISE.test(words) || HEADING.test(words)) return {};
  return { id: COMMON.find(({ pattern }) => pattern.test(words))?.id, text };
});

const familyOf = memoize((label) => {
  const families = Object.entries(SAME_FAMILY.exec(label)?.groups ?? {});
  return families.find(([, word]) => word)?.[0] ?? looseKey(label);
});

/** Tags lose accents and repeat the text in English, so beside a text they only name the common labels. */
export function readLabels(textCell: string | undefined, tagsCell: string | undefined): string[] | undefined {
  const written = splitList(textCell).map(readLabel);
  const tagged = splitList(tagsCell).map(readLabel);
  const others = (written.length > 0 ? written : tagged).map(({ id, text }) => (id ? undefined : text));
  return distinct([...[...written, ...tagged].map(({ id }) => id), ...others], familyOf);
}

const additivesIn = memoize((cell) =>
  distinct(
    [...cell.matchAll(E_NUMBER)].map(([, digits, letter = '']) => `E${digits}${letter.toLowerCase()}`),
  ),
);

export function readAdditives(cell: string | undefined): string[] | undefined {
  return cell === undefined ? undefined : additivesIn(cell);
}
