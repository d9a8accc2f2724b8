import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Drawer } from './Drawer';
import { Txt } from './Txt';

interface Props {
  title: string;
  warning: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function Confirmation({ title, warning, confirmLabel, onConfirm, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  function confirm(): void {
    onClose();
    onConfirm();
  }
  return (
    <Drawer title={title} onClose={onClose}>
      <Txt tone="muted">{warning}</Txt>
      <ButtonRow>
        <Button label={t('common.cancel')} variant="outline" onPress={onClose} />
        <Button label={confirmLabel} variant="danger" onPress={confirm} />
      </ButtonRow>
    </Drawer>
  );
}
