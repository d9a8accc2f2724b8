import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Drawer } from '../../components/Drawer';
import { useSheetLine } from '../../hooks/productLine';
import { useSheet } from '../../hooks/sheet';
import { RecallNotices } from '../product/RecallNotices';

interface Props {
  barcode: string;
  onAnswer: (isTaken?: boolean) => void;
}

export function RecallInterruption({ barcode, onAnswer }: Props): ReactElement {
  const { t } = useTranslation();
  const { sheet, recalls, waiting } = useSheet(barcode);
  const { name } = useSheetLine(barcode, sheet);

  return (
    <Drawer title={name} onClose={() => onAnswer()}>
      <RecallNotices
        showsAllLots
        barcode={barcode}
        recalls={{ ...recalls, past: [] }}
        onRetry={waiting.retry}
      />
      <ButtonRow>
        <Button label={t('lists.tickAnyway')} variant="outline" onPress={() => onAnswer(true)} />
        <Button label={t('lists.leaveIt')} onPress={() => onAnswer(false)} />
      </ButtonRow>
    </Drawer>
  );
}
