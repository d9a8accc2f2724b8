import type { Product } from '@scanner/domain';
import { LEVEL_NUTRIENTS, type NutrientLevel } from '@scanner/domain/ingredients/levels';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Txt } from '../../components/Txt';
import { useFormats } from '../../i18n/formats';
import { amountText, isDrinkProduct, LEVEL_TONES, levelsOf, levelText } from '../../utils/nutrition';
import { novaGroup } from '../../utils/productText';
import { Meter } from './Meter';

const BAR_TONES = { low: 'selected', medium: 'highlight', high: 'danger' } as const;

interface Props {
  product: Product;
}

/** Each level takes a third of the bar, so that the bars of different nutrients can be compared. */
function barShare({ amount, level, lowUpTo, highAbove }: NutrientLevel): number {
  if (level === 'low') return amount / lowUpTo / 3;
  if (level === 'medium') return (1 + (amount - lowUpTo) / (highAbove - lowUpTo)) / 3;
  return (1 + amount / highAbove) / 3;
}

export function GlanceCard({ product }: Props): ReactElement | null {
  const { t } = useTranslation();
  const formats = useFormats();
  const { nutrition } = product;
  const levels = levelsOf(product);
  const group = novaGroup(product);
  if (levels.length === 0 && !group) return null;
  // One "Low" alone would pass for the whole picture.
  const missing = LEVEL_NUTRIENTS.filter((nutrient) => nutrition?.values[nutrient] === undefined);

  return (
    <Card
      title={t('glance.title')}
      aside={nutrition && levels.length > 0 ? t(`sheet.per${nutrition.per}`) : undefined}
    >
      {levels.map((level) => (
        <Meter
          key={level.nutrient}
          name={t(`glance.${level.nutrient}`)}
          share={barShare(level)}
          tone={BAR_TONES[level.level]}
        >
          <Txt variant="code" style={styles.amount}>
            {amountText(nutrition, level.nutrient, formats)}
          </Txt>
          <Txt variant="label" tone={LEVEL_TONES[level.level]} style={styles.level}>
            {levelText(level, nutrition, t)}
          </Txt>
        </Meter>
      ))}
      <View style={styles.notes}>
        {levels.length > 0 && missing.length > 0 && (
          <Txt variant="detail">
            {t('missing.line', { facts: missing.map((nutrient) => t(`glance.${nutrient}`)).join(', ') })}
          </Txt>
        )}
        {levels.length > 0 && (
          <Txt variant="detail" tone="muted">
            {t(isDrinkProduct(product) ? 'glance.drinkThresholds' : 'glance.foodThresholds')}
          </Txt>
        )}
        {group && (
          <Txt variant="detail">
            {t('glance.nova', { group, name: t(`sheet.nova${group}`), meaning: t(`glance.nova${group}`) })}
          </Txt>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  amount: { minWidth: 55, textAlign: 'right' },
  level: { minWidth: 62 },
  notes: { gap: 6 },
});
