import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { type CameraAccess, openSystemSettings, useAskForCamera } from '../../hooks/scanning';
import { useToast } from '../../hooks/toast';
import { inBackground } from '../../utils/tasks';

const TEXTS = { unasked: 'ask', denied: 'denied', blocked: 'denied', broken: 'broken' } as const;

interface Props {
  access: Exclude<CameraAccess, 'granted' | 'checking'>;
  onRetry: () => void;
}

/** Says why the camera is unavailable, and how to enable it. */
export function CameraUnavailable({ access, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const askForCamera = useAskForCamera();
  const toast = useToast();
  const texts = TEXTS[access];

  function ask(): void {
    onRetry();
    inBackground(askForCamera());
  }

  async function showSettings(): Promise<void> {
    if (!(await openSystemSettings())) toast({ text: t('scanner.browserSettings'), isWarning: true });
  }

  return (
    <EmptyState icon="camera-outline" title={t(`scanner.${texts}Title`)} body={t(`scanner.${texts}Body`)}>
      {texts === 'denied' && (
        <Button label={t('scanner.openSettings')} onPress={() => inBackground(showSettings())} />
      )}
      {access !== 'blocked' && (
        <Button
          label={t(access === 'broken' ? 'common.retry' : 'scanner.allow')}
          variant={access === 'denied' ? 'plain' : 'action'}
          onPress={ask}
        />
      )}
    </EmptyState>
  );
}
