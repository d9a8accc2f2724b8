import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { KeepAwake } from '../../components/KeepAwake';
import { TitleBar } from '../../components/TitleBar';
import { useBasket } from '../../hooks/lists';
import { useScanToTick } from '../../hooks/scanToTick';
import type { ScreenProps } from '../../types/routes';
import { ScanningPage } from '../scanner/ScanningPage';
import { TickOutcome } from './TickOutcome';
import { TickWarning } from './TickWarning';

export function ScanToTickScreen({ route, navigation }: ScreenProps<'ScanToTick'>): ReactElement {
  const { t } = useTranslation();
  const { list } = route.params;
  const basket = useBasket(list);
  const { last, warning, scan, addLot, answerWarning, addAndTick, tickLine, undo } = useScanToTick(list);

  const header = (
    <TitleBar title={t('lists.scanToTick')} subtitle={t('lists.progress', basket)}>
      <Button label={t('lists.done')} variant="outline" onPress={() => navigation.goBack()} />
    </TitleBar>
  );
  return (
    <ScanningPage header={header} onScan={scan} onScanCompleted={addLot} isPaused={warning !== undefined}>
      <KeepAwake />
      {last && <TickOutcome list={list} scan={last} onAdd={addAndTick} onTickLine={tickLine} onUndo={undo} />}
      {warning && <TickWarning pack={warning} onAnswer={answerWarning} />}
    </ScanningPage>
  );
}
