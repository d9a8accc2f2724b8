import type { Product } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Txt } from '../../components/Txt';
import { markedRuns, splitIngredients } from '../../utils/ingredients';
import { unbroken } from '../../utils/productText';
import { TableRow } from './TableRow';

interface Props {
  product: Product;
}

export function IngredientCard({ product: { kind, ingredients, ingredientMarks } }: Props): ReactElement {
  const { t } = useTranslation();
  const items = kind === 'beauty' ? splitIngredients(ingredients ?? '') : [];

  if (items.length > 1) {
    return (
      <Card title={t('sheet.inLabelOrder')}>
        <View role="list">
          {items.map((item, index) => (
            <TableRow key={index} isFirst={index === 0}>
              <Txt variant="code" tone="muted" style={styles.position}>
                {index + 1}
              </Txt>
              <Txt style={styles.item}>{item}</Txt>
            </TableRow>
          ))}
        </View>
      </Card>
    );
  }
  return (
    <Card title={t('sheet.ingredients')}>
      {ingredients ? (
        <Txt selectable>
          {markedRuns(unbroken(ingredients), ingredientMarks).map(({ text, isMarked }, index) =>
            isMarked ? (
              <Txt key={index} style={styles.allergen}>
                {text}
              </Txt>
            ) : (
              text
            ),
          )}
        </Txt>
      ) : (
        <Txt tone="muted">{t('sheet.readThePack')}</Txt>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  position: { minWidth: 18, flexShrink: 0 },
  item: { flex: 1 },
  allergen: { fontWeight: '700' },
});
