import { APP_NAME, HANDS, LANGUAGES } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Choices } from '../../components/Choices';
import { Logo } from '../../components/Logo';
import { Page } from '../../components/Page';
import { Segments } from '../../components/Segments';
import { Txt } from '../../components/Txt';
import { usePhone, usePreferences } from '../../hooks/phone';
import { NATIVE_NAMES } from '../../i18n';
import { inBackground } from '../../utils/tasks';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const phone = usePhone();
  const { language, handedness, logo } = usePreferences();
  const start = (): void => inBackground(phone.prefer({ onboarded: true }).then(() => phone.camera.ask()));

  return (
    <Page footer={<Button label={t('welcome.start')} onPress={start} />}>
      <Logo variant={logo} size={84} />
      <Txt variant="title" role="heading">
        {APP_NAME}
      </Txt>
      <Txt tone="muted">{`${t('welcome.pitch')} ${t('welcome.privacy')}`}</Txt>
      <Choices
        label={t('settings.language')}
        values={LANGUAGES}
        selected={language}
        nameOf={(code) => NATIVE_NAMES[code]}
        onSelect={(code) => inBackground(phone.prefer({ language: code }))}
      />
      <Segments
        kind="choice"
        label={t('settings.hand')}
        values={HANDS}
        selected={handedness}
        nameOf={(hand) => t(`settings.${hand}`)}
        onSelect={(hand) => inBackground(phone.prefer({ handedness: hand }))}
      />
    </Page>
  );
}
