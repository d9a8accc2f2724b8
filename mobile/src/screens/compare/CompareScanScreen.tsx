import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TitleBar } from '../../components/TitleBar';
import type { ScreenProps } from '../../types/routes';
import type { PackCode } from '../../utils/packCode';
import { ScanningPage } from '../scanner/ScanningPage';

export function CompareScanScreen({ route, navigation }: ScreenProps<'CompareScan'>): ReactElement {
  const { t } = useTranslation();
  const { barcodes } = route.params;

  function add({ barcode }: PackCode): void {
    // The first product is often still in front of the camera.
    if (!barcodes.includes(barcode)) navigation.popTo('Compare', { barcodes: [...barcodes, barcode] });
  }

  return (
    <ScanningPage
      header={<TitleBar hasBack title={t('compare.scan')} subtitle={t('compare.scanHint')} />}
      onScan={add}
    />
  );
}
