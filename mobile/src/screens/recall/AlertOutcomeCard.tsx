import { type AlertOutcome, alertOutcome } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Txt } from '../../components/Txt';

interface Props {
  outcome: AlertOutcome | null;
  onSettle: (outcome: AlertOutcome | null) => void;
}

export function AlertOutcomeCard({ outcome, onSettle }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={outcome ? t('alert.settledAs', { outcome: t(`alert.${outcome}`) }) : t('alert.question')}>
      <Txt variant="detail" tone="muted">
        {t('alert.bannerStays')}
      </Txt>
      <ButtonRow>
        {(outcome ? [null] : alertOutcome.options).map((choice) => (
          <Button
            key={choice}
            label={t(`alert.${choice ?? 'reopen'}`)}
            variant="outline"
            onPress={() => onSettle(choice)}
          />
        ))}
      </ButtonRow>
    </Card>
  );
}
