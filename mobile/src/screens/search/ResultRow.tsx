import type { ProductPreview } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { ProductRow } from '../../components/ProductRow';
import { Touchable } from '../../components/Touchable';
import { useListActions } from '../../hooks/listActions';
import { useListEntry } from '../../hooks/lists';
import { useLineOf, useProductLine } from '../../hooks/productLine';
import { useKeepSummary } from '../../hooks/productSearch';
import { useOpenSheet } from '../../hooks/sheet';
import type { ProductLine } from '../../types/sheet';

interface Props {
  barcode: string;
  line: ProductLine;
  onAdd?: () => void;
}

function ResultRow({ barcode, line, onAdd }: Props): ReactElement {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const actions = useListActions();
  const isListed = useListEntry('repurchase', barcode)?.ticked === false;
  const { name } = line;

  function open(): void {
    Keyboard.dismiss();
    openSheet(barcode);
  }

  function add(): void {
    onAdd?.();
    actions.add('repurchase', { barcode }, name);
  }

  return (
    <ProductRow line={line} onPress={open}>
      <Touchable
        label={t(isListed ? 'search.listed' : 'search.add', { name, list: t('lists.repurchase') })}
        onPress={add}
        style={styles.add}
      >
        <Icon name={isListed ? 'checkmark-circle' : 'add-circle-outline'} size={30} tone="good" />
      </Touchable>
    </ProductRow>
  );
}

export function SavedResult({ barcode }: { barcode: string }): ReactElement {
  return <ResultRow barcode={barcode} line={useProductLine(barcode)} />;
}

export function CatalogueResult({ product }: { product: ProductPreview }): ReactElement {
  const keepSummary = useKeepSummary();
  const line = useLineOf()(product.barcode, product);
  return <ResultRow barcode={product.barcode} line={line} onAdd={() => keepSummary(product)} />;
}

const styles = StyleSheet.create({ add: { width: 54, alignItems: 'center', justifyContent: 'center' } });
