import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Drawer } from './Drawer';
import { Txt } from './Txt';

interface QuestionProps {
  warning: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

interface Props extends Omit<QuestionProps, 'onCancel'> {
  title: string;
  onClose: () => void;
}

export function Confirmation({ title, onConfirm, onClose, ...question }: Props): ReactElement {
  function confirm(): void {
    onClose();
    onConfirm();
  }
  return (
    <Drawer title={title} onClose={onClose}>
      <Question {...question} onConfirm={confirm} onCancel={onClose} />
    </Drawer>
  );
}

/** A confirmation's content, for a drawer that is already open. */
export function Question({ warning, confirmLabel, onConfirm, onCancel }: QuestionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Txt tone="muted">{warning}</Txt>
      <ButtonRow>
        <Button label={t('common.cancel')} variant="outline" onPress={onCancel} />
        <Button label={confirmLabel} variant="danger" onPress={onConfirm} />
      </ButtonRow>
    </>
  );
}
