import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { BoundField } from '../../components/BoundField';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { LoadStateView } from '../../components/LoadStateView';
import { Txt } from '../../components/Txt';
import { useIsOnline } from '../../hooks/appServices';
import { useMakerServices, useKeyState } from '../../hooks/maker';
import { useOneFieldForm } from '../../hooks/oneFieldForm';
import { useCopy } from '../../hooks/toast';
import { RADIUS, type Theme, useStyles } from '../../theme';
import { inBackground } from '../../utils/tasks';

/** Shown in place of the maker's messages until this device's chat key is ready. */
export function KeyStep(): ReactElement {
  const { keyring } = useMakerServices();
  const key = useKeyState();
  const failure = useIsOnline() ? 'failed' : 'offline';
  if (key.kind === 'new') return <RecoveryCode code={key.recoveryCode} />;
  if (key.kind === 'locked') return <Unlock />;
  return (
    <LoadStateView
      state={key.kind === 'unavailable' ? failure : 'loading'}
      retry={() => inBackground(keyring.inspect())}
    />
  );
}

function RecoveryCode({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(makeStyles);
  const { keyring } = useMakerServices();
  const copy = useCopy();
  return (
    <Card title={t('maker.recoveryTitle')}>
      <Txt tone="muted">{t('maker.recoveryBody')}</Txt>
      <Txt selectable centered variant="code" style={styles.code}>
        {code}
      </Txt>
      <ButtonRow>
        <Button
          label={t('maker.copyCode')}
          icon="copy-outline"
          variant="outline"
          onPress={() => copy(code)}
        />
        <Button label={t('maker.recoveryKept')} onPress={() => inBackground(keyring.acknowledge())} />
      </ButtonRow>
    </Card>
  );
}

function Unlock(): ReactElement {
  const { t } = useTranslation();
  const { field, isBusy, submit } = useOneFieldForm({
    schema: z.string(),
    explain: () => t('maker.recoveryInvalid'),
    submit: useMakerServices().keyring.unlock,
  });
  return (
    <Card>
      <Txt tone="muted">{t('maker.lockedBody')}</Txt>
      <BoundField
        {...field}
        label={t('maker.recoveryCode')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Button label={t('maker.unlock')} icon="key-outline" busy={isBusy} onPress={submit} />
    </Card>
  );
}

function makeStyles({ colors }: Theme) {
  return StyleSheet.create({
    code: {
      padding: 16,
      fontSize: 17,
      lineHeight: 28,
      borderRadius: RADIUS.input,
      backgroundColor: colors.raised,
    },
  });
}
