import { useNavigation } from '@react-navigation/native';
import type { Alternative, Product } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { MenuRow } from '../../components/MenuRow';
import { ProductRow } from '../../components/ProductRow';
import { Txt } from '../../components/Txt';
import { useAlternatives } from '../../hooks/alternatives';
import { useLineOf } from '../../hooks/productLine';
import { useOpenSheet } from '../../hooks/sheet';
import { SPACE } from '../../theme';
import { mainReduction } from '../../utils/nutrition';
import { joinDetails, makerOf } from '../../utils/productText';

interface Props {
  product: Product;
}

export function Alternatives({ product }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const alternatives = useAlternatives(product);
  const lineOf = useLineOf();
  const openSheet = useOpenSheet({ isOverSheet: true });
  const compare = (): void => navigation.navigate('Compare', { barcodes: [product.barcode] });

  function reasonFor({ nutrition }: Alternative): string {
    const reduction = mainReduction(product, nutrition);
    return reduction ? t(`alternatives.${reduction.nutrient}`, reduction) : t('alternatives.betterGrade');
  }

  if (alternatives.length === 0) {
    const isComparable = product.nutrition !== null || product.ingredients !== null;
    return isComparable ? (
      <MenuRow label={t('compare.withAnother')} icon="git-compare-outline" onPress={compare} />
    ) : null;
  }
  return (
    <View style={styles.rows}>
      <View style={styles.heading}>
        <Txt variant="label" role="heading" aria-level={2}>
          {t('alternatives.title')}
        </Txt>
        <Button label={t('compare.title')} variant="plain" onPress={compare} />
      </View>
      {alternatives.map((other) => (
        <ProductRow
          key={other.barcode}
          line={{ ...lineOf(other.barcode, other), detail: joinDetails(makerOf(other), reasonFor(other)) }}
          onPress={() => openSheet(other.barcode)}
        />
      ))}
      <Txt variant="detail" tone="muted">
        {t('alternatives.rule')}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACE.rows },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -6,
  },
});
