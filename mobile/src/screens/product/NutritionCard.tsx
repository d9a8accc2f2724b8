import { NUTRIENTS, type Nutrition } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Txt } from '../../components/Txt';
import { useFormats } from '../../i18n/formats';
import { TableRow } from './TableRow';

const WHOLES = { saturates: 'fat', sugars: 'carbohydrate' } as const;

interface Props {
  nutrition: Nutrition | null;
}

export function NutritionCard({ nutrition }: Props): ReactElement | null {
  const { t } = useTranslation();
  const formats = useFormats();
  const rows = NUTRIENTS.flatMap((name) => {
    const value = nutrition?.values[name];
    if (value === undefined) return [];
    const amount =
      name === 'energyKcal' ? `${formats.amount(Math.round(value))} kcal` : `${formats.amount(value)} g`;
    if (name !== 'saturates' && name !== 'sugars')
      return { name: t(`nutrient.${name}`), amount, isPart: false };
    // Without its whole above it, "of which sugars" would seem a part of another row.
    const isPart = nutrition?.values[WHOLES[name]] !== undefined;
    return { name: t(isPart ? `nutrient.${name}` : `nutrient.${name}Alone`), amount, isPart };
  });
  if (!nutrition || rows.length === 0) return null;

  return (
    <Card title={t('sheet.nutrition')} aside={t(`sheet.per${nutrition.per}`)}>
      <View role="list">
        {rows.map(({ name, amount, isPart }, index) => (
          <TableRow key={name} isFirst={index === 0}>
            <Txt tone="muted" style={isPart && styles.indented}>
              {name}
            </Txt>
            <Txt variant="code" style={styles.amount}>
              {amount}
            </Txt>
          </TableRow>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ amount: { marginLeft: 'auto' }, indented: { paddingLeft: 12 } });
