import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { KeepAwake } from '../../components/KeepAwake';
import { TitleBar } from '../../components/TitleBar';
import { useBasket } from '../../hooks/lists';
import { useScanToTick } from '../../hooks/scanToTick';
import type { ScreenProps } from '../../types/routes';
import { ScanningPage } from '../scanner/ScanningPage';
import { RecallInterruption } from './RecallInterruption';
import { TickOutcome } from './TickOutcome';

export function ScanToTickScreen({ route, navigation }: ScreenProps<'ScanToTick'>): ReactElement {
  const { t } = useTranslation();
  const { list } = route.params;
  const basket = useBasket(list);
  const { barcode, isWarning, scan, answerWarning, addAndTick } = useScanToTick(list);

  const header = (
    <TitleBar title={t('lists.scanToTick')} subtitle={t('lists.progress', basket)}>
      <Button label={t('lists.done')} variant="outline" onPress={() => navigation.goBack()} />
    </TitleBar>
  );
  return (
    <ScanningPage header={header} onScan={scan} isPaused={isWarning}>
      <KeepAwake />
      {barcode && <TickOutcome list={list} barcode={barcode} onAdd={addAndTick} />}
      {barcode && isWarning && <RecallInterruption barcode={barcode} onAnswer={answerWarning} />}
    </ScanningPage>
  );
}
