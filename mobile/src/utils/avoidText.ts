import { ALLERGENS } from '@scanner/domain';
import type { AvoidMatch } from '@scanner/domain/ingredients';
import { AVOID_GROUPS } from '@scanner/domain/ingredients/choices';
import type { TFunction } from 'i18next';

import { isOneOf } from './productText';

const MAX_QUOTED_WORDS = 4;

/** A source may declare an allergen outside the EU's 14, which is shown in its own words. */
export const allergenName = (key: string, t: TFunction): string =>
  isOneOf(ALLERGENS, key) ? t(`allergen.${key}`) : key;

export function avoidedName({ kind, key }: Pick<AvoidMatch, 'kind' | 'key'>, t: TFunction): string {
  if (kind === 'allergen') return allergenName(key, t);
  return kind === 'group' && isOneOf(AVOID_GROUPS, key) ? t(`avoidGroup.${key}`) : key;
}

/** As opposed to a trace, or to an ingredient whose origin the label does not give. */
export const isCertain = ({ evidence }: AvoidMatch): boolean =>
  evidence === 'declared' || evidence === 'named';

/** The few words of a row's tag. */
export function matchTag(match: AvoidMatch, t: TFunction): string {
  const name = avoidedName(match, t);
  return isCertain(match) ? name : t('avoid.maybe', { name });
}

export function evidenceOf(
  { key, evidence, words }: AvoidMatch,
  t: TFunction,
  plainNameOf: (word: string) => string | null | undefined,
): string {
  const distinct = new Map(words.map(({ word }) => [word.toLowerCase(), word]));
  const quoted = [...distinct.values()].slice(0, MAX_QUOTED_WORDS).map((word) => {
    // What a fragrance allergen smells of is no evidence, and would double the warning's length.
    const plainName = key !== 'fragranceAllergens' && plainNameOf(word);
    return t('avoid.quoted', { word }) + (plainName ? ` (${plainName})` : '');
  });
  const reason = t(`evidence.${evidence}`);
  return quoted.length > 0 ? t('avoid.withDetail', { text: reason, detail: quoted.join(', ') }) : reason;
}
