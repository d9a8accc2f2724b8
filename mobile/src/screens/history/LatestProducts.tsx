import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { LoadStateView } from '../../components/LoadStateView';
import { ProductRow } from '../../components/ProductRow';
import { RowList } from '../../components/RowList';
import { useLatestProducts } from '../../hooks/history';
import { useLineOf } from '../../hooks/productLine';
import { useOpenSheet } from '../../hooks/sheet';

export function LatestProducts(): ReactElement {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const lineOf = useLineOf();
  const { products, waiting } = useLatestProducts(useIsFocused());
  if (!products) return <LoadStateView {...waiting} />;

  return (
    <RowList
      data={products}
      keyExtractor={(product) => product.barcode}
      renderItem={({ item }) => (
        <ProductRow line={lineOf(item.barcode, item)} onPress={() => openSheet(item.barcode)} />
      )}
      ListEmptyComponent={
        <EmptyState icon="map-outline" title={t('history.latestEmpty')} body={t('history.latestEmptyHint')} />
      }
    />
  );
}
