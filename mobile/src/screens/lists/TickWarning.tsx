import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AvoidWarning } from '../../components/AvoidWarning';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Drawer } from '../../components/Drawer';
import { useAvoidHaptic, useAvoidVerdict } from '../../hooks/avoid';
import { useSheetLine } from '../../hooks/productLine';
import { useSheet } from '../../hooks/sheet';
import type { PackCode } from '../../utils/packCode';
import { RecallNotices } from '../product/RecallNotices';

interface Props {
  pack: PackCode;
  onAnswer: (isTaken?: boolean) => void;
}

/** Stops a tick of a product that is recalled, or that holds something that the shopper avoids. */
export function TickWarning({ pack, onAnswer }: Props): ReactElement {
  const { t } = useTranslation();
  const { barcode } = pack;
  const { sheet, recalls, waiting } = useSheet(barcode);
  const { name, recalled } = useSheetLine(barcode, sheet);
  const verdict = useAvoidVerdict(sheet?.product);
  useAvoidHaptic(recalled ? null : verdict);

  return (
    <Drawer title={name} onClose={() => onAnswer()}>
      <RecallNotices
        showsAllLots
        barcode={barcode}
        pack={pack}
        recalls={{ ...recalls, past: [] }}
        onRetry={waiting.retry}
      />
      <AvoidWarning verdict={verdict} />
      <ButtonRow>
        <Button
          label={t(recalled ? 'lists.tickAnyway' : 'lists.takeAnyway')}
          variant="outline"
          onPress={() => onAnswer(true)}
        />
        <Button label={t('lists.leaveIt')} onPress={() => onAnswer(false)} />
      </ButtonRow>
    </Drawer>
  );
}
