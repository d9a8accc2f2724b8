import { toBarcodeKey } from '@scanner/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Drawer } from '../../components/Drawer';
import { Page } from '../../components/Page';
import { TitleBar } from '../../components/TitleBar';
import { useComparedProducts } from '../../hooks/compare';
import type { ScreenProps } from '../../types/routes';
import { Candidates } from './Candidates';
import { ColumnHeads } from './ColumnHeads';
import { ComparisonTable } from './ComparisonTable';

const MAX_COMPARED = 3;

export function CompareScreen({ route, navigation }: ScreenProps<'Compare'>): ReactElement {
  const { t } = useTranslation();
  // A link can hold anything.
  const barcodes = [...new Set(route.params.barcodes.flatMap((code) => toBarcodeKey(code) ?? []))].slice(
    0,
    MAX_COMPARED,
  );
  const products = useComparedProducts(barcodes);
  const first = products[0]?.product;
  const [isPicking, setPicking] = useState(false);

  function show(chosen: string[]): void {
    setPicking(false);
    navigation.setParams({ barcodes: chosen });
  }

  function scan(): void {
    setPicking(false);
    navigation.navigate('CompareScan', { barcodes });
  }

  const candidates = (
    <Candidates product={first} taken={barcodes} onPick={(barcode) => show([...barcodes, barcode])} />
  );
  const scanButton = <Button label={t('compare.scan')} icon="scan" onPress={scan} />;

  if (barcodes.length < 2) {
    return (
      <Page
        header={<TitleBar hasBack title={t('compare.with')} subtitle={first?.name} />}
        footer={scanButton}
      >
        {candidates}
      </Page>
    );
  }
  return (
    <Page
      header={<TitleBar hasBack title={t('compare.title')} />}
      footer={
        barcodes.length < MAX_COMPARED && (
          <Button label={t('compare.add')} icon="add" onPress={() => setPicking(true)} />
        )
      }
    >
      <ColumnHeads
        barcodes={barcodes}
        onRemove={(removed) => show(barcodes.filter((code) => code !== removed))}
      />
      <ComparisonTable products={products} />
      {isPicking && (
        <Drawer title={t('compare.add')} onClose={() => setPicking(false)}>
          {scanButton}
          {candidates}
        </Drawer>
      )}
    </Page>
  );
}
