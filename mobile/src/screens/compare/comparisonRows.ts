import type { NutriScore, Nutrient } from '@scanner/domain';
import type { TFunction } from 'i18next';

import type { ComparedProduct } from '../../hooks/compare';
import type { Formats } from '../../i18n/formats';
import type { Tone } from '../../theme';
import { allergenName, matchTag } from '../../utils/avoidText';
import { amountText, LEVEL_TONES, levelsOf, levelText, standaloneName } from '../../utils/nutrition';
import { joinDetails, novaGroup } from '../../utils/productText';
import { distinctCosmetics } from '../../utils/substances';

const NUTRIENT_ORDER: Nutrient[] = ['sugars', 'saturates', 'fat', 'salt', 'energyKcal', 'fibre', 'protein'];

export interface Cell {
  text: string;
  detail?: string;
  tone?: Tone;
  /** Drawn in place of the text. */
  grade?: NutriScore;
  /** A list or a sentence, too long for the type of a figure. */
  isLong?: boolean;
}

export interface ComparisonRow {
  title: string;
  /** Null where a product has no data. */
  cells: (Cell | null)[];
}

/** The rows on which at least one product has something to show. */
export function comparisonRows(
  products: (ComparedProduct | null)[],
  t: TFunction,
  formats: Formats,
): ComparisonRow[] {
  const row = (title: string, cellOf: (compared: ComparedProduct) => Cell | null): ComparisonRow => ({
    title,
    cells: products.map((compared) => compared && cellOf(compared)),
  });
  const remark = (text: string): Cell => ({ text, tone: 'muted', isLong: true });

  /** An empty list means something only when the label could be read. */
  function list(names: string[], tone: Tone, isReadable: boolean): Cell | null {
    if (names.length > 0) return { text: names.join(', '), tone, isLong: true };
    return isReadable ? remark(t('compare.noneRecognised')) : null;
  }
  const allergenNames = (keys: string[]): string[] => keys.map((key) => allergenName(key, t));

  const bases = [...new Set(products.flatMap((compared) => compared?.product.nutrition?.per ?? []))];
  const sharedBasis = bases.length === 1 ? bases[0] : undefined;
  const nutrientRow = (nutrient: Nutrient): ComparisonRow =>
    row(
      joinDetails(t(standaloneName(nutrient)), sharedBasis && t(`sheet.per${sharedBasis}`)),
      ({ product }) => {
        const text = amountText(product.nutrition, nutrient, formats);
        if (!product.nutrition || !text || product.kind !== 'food') return null;
        const level = levelsOf(product).find((one) => one.nutrient === nutrient);
        const detail = joinDetails(
          level && levelText(level, product.nutrition, t),
          !sharedBasis && t(`sheet.per${product.nutrition.per}`),
        );
        return { text, detail, tone: level && LEVEL_TONES[level.level] };
      },
    );

  return [
    row(t('avoid.title'), ({ verdict }) => {
      if (!verdict) return null;
      const tags = verdict.matches.map((match) => matchTag(match, t));
      return tags.length === 0 && verdict.missing
        ? remark(t(`avoidMissing.${verdict.missing}Tag`))
        : list(tags, 'danger', true);
    }),
    row(t('sheet.nutriScore'), ({ product: { kind, nutriScore, nutriScoreApplies } }) => {
      if (nutriScore) return { text: nutriScore, grade: nutriScore };
      return kind === 'food' && !nutriScoreApplies ? remark(t('sheet.notApplicable')) : null;
    }),
    ...NUTRIENT_ORDER.map(nutrientRow),
    row(t('compare.processing'), ({ product }) => {
      const group = novaGroup(product);
      return group ? { text: t('sheet.nova', { group }), detail: t(`sheet.nova${group}`) } : null;
    }),
    row(t('sheet.allergens'), ({ product, contents: { allergens, isReadable } }) =>
      list(
        allergenNames([...allergens.declared, ...allergens.named]),
        'danger',
        isReadable && product.kind === 'food',
      ),
    ),
    row(t('sheet.mayContain'), ({ contents }) =>
      list(allergenNames(contents.allergens.traces), 'caution', false),
    ),
    row(t('sheet.additives'), ({ product, contents: { additives, isReadable } }) =>
      list(
        additives.map(({ choice }) => choice.key),
        'text',
        isReadable && product.kind === 'food',
      ),
    ),
    row(t('compare.regulated'), ({ contents }) => {
      const all = distinctCosmetics(contents);
      const names = all.filter(({ findings }) => findings.length > 0).map(({ title }) => title);
      return all.length > 0 && contents.isReadable
        ? { text: `${names.length} / ${all.length}`, detail: names.join(', ') }
        : null;
    }),
    row(t('sheet.community'), ({ product: { scoreAvg, voteCount } }) =>
      scoreAvg === null
        ? remark(t('sheet.notEnoughVotes'))
        : { text: formats.score(scoreAvg), detail: t('sheet.votes', { count: voteCount }) },
    ),
  ].filter(({ cells }) => cells.some(Boolean));
}
