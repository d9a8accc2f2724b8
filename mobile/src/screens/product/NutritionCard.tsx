import { NUTRIENTS, type Nutrition } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Txt } from '../../components/Txt';
import { useFormats } from '../../i18n/formats';
import { TableRow } from './TableRow';

const PARTS_OF_ANOTHER = ['saturates', 'sugars'];

interface Props {
  nutrition: Nutrition | null;
}

export function NutritionCard({ nutrition }: Props): ReactElement | null {
  const { t } = useTranslation();
  const formats = useFormats();
  const rows = NUTRIENTS.flatMap((name) => {
    const value = nutrition?.values[name];
    if (value === undefined) return [];
    const isEnergy = name === 'energyKcal';
    return {
      name,
      amount: isEnergy ? `${formats.amount(Math.round(value))} kcal` : `${formats.amount(value)} g`,
    };
  });
  if (!nutrition || rows.length === 0) return null;

  return (
    <Card title={t('sheet.nutrition')} aside={t(`sheet.per${nutrition.per}`)}>
      <View role="list">
        {rows.map(({ name, amount }, index) => (
          <TableRow key={name} isFirst={index === 0}>
            <Txt tone="muted" style={[styles.name, PARTS_OF_ANOTHER.includes(name) && styles.indented]}>
              {t(`nutrient.${name}`)}
            </Txt>
            <Txt variant="code">{amount}</Txt>
          </TableRow>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 }, indented: { paddingLeft: 12 } });
