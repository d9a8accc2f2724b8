import { type Nutrient, NUTRIENTS, type Product } from '@scanner/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Choices } from '../../components/Choices';
import { Txt } from '../../components/Txt';
import { useFormats } from '../../i18n/formats';
import { amountText, standaloneName } from '../../utils/nutrition';
import { TableRow } from './TableRow';

const WHOLES: Partial<Record<Nutrient, Nutrient>> = { saturates: 'fat', sugars: 'carbohydrate' };
const BASES = ['hundred', 'serving'] as const;

interface Props {
  product: Product;
}

export function NutritionCard({ product: { nutrition, serving } }: Props): ReactElement | null {
  const { t } = useTranslation();
  const formats = useFormats();
  const [basis, setBasis] = useState<(typeof BASES)[number]>('hundred');
  const given = NUTRIENTS.filter((nutrient) => nutrition?.values[nutrient] !== undefined);
  if (!nutrition || given.length === 0) return null;

  // Turning grams into millilitres would need the product's density.
  const hasServing = serving !== null && nutrition.per === `100${serving.unit}`;
  const quantity = hasServing && basis === 'serving' ? serving.amount : 100;
  const perHundred = t(`sheet.per${nutrition.per}`);

  return (
    <Card title={t('sheet.nutrition')} aside={hasServing ? undefined : perHundred}>
      {hasServing && (
        <Choices
          kind="segments"
          label={t('sheet.nutrition')}
          values={BASES}
          selected={basis}
          onSelect={setBasis}
          nameOf={(value) =>
            value === 'hundred'
              ? perHundred
              : t('sheet.perServing', { size: `${formats.amount(serving.amount)} ${serving.unit}` })
          }
        />
      )}
      <View role="list">
        {given.map((nutrient, index) => {
          // Without the carbohydrate row above it, "of which sugars" would seem a part of another row.
          const isPart = given.some((other) => other === WHOLES[nutrient]);
          return (
            <TableRow key={nutrient} isFirst={index === 0}>
              <Txt tone="muted" style={isPart && styles.indented}>
                {t(isPart ? `nutrient.${nutrient}` : standaloneName(nutrient))}
              </Txt>
              <Txt variant="code" style={styles.amount}>
                {amountText(nutrition, nutrient, formats, quantity)}
              </Txt>
            </TableRow>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ amount: { marginLeft: 'auto' }, indented: { paddingLeft: 12 } });
