import { APP_NAME } from '@scanner/domain';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Logo } from '../../components/Logo';
import { Page } from '../../components/Page';
import { Txt } from '../../components/Txt';
import { usePreferences } from '../../hooks/appServices';
import { useFinishOnboarding } from '../../hooks/settings';
import { inBackground } from '../../utils/tasks';
import { HandChoice, LanguageChoice } from '../settings/PreferenceChoices';

interface Props {
  /** Someone who came by a link is asked for the camera only when they want to scan. */
  leadsToScanner: boolean;
}

export function WelcomeScreen({ leadsToScanner }: Props): ReactElement {
  const { t } = useTranslation();
  const finishOnboarding = useFinishOnboarding();
  const { logo } = usePreferences();

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    // By default, Android's back button would close the screen that a link opened behind onboarding.
    const leaving = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => leaving.remove();
  }, []);

  const start = (): void => inBackground(finishOnboarding({ asksForCamera: leadsToScanner }));

  return (
    <Page footer={<Button label={t('welcome.start')} onPress={start} />}>
      <View style={styles.pitch}>
        <Logo variant={logo} size={96} />
        <Txt variant="title" role="heading" aria-level={1} centered>
          {APP_NAME}
        </Txt>
        <Txt centered>{t('welcome.pitch')}</Txt>
        <Txt variant="label" tone="good" centered>
          {t('welcome.privacy')}
        </Txt>
      </View>
      <LanguageChoice />
      <HandChoice />
      {leadsToScanner && (
        <Txt variant="detail" tone="muted" centered>
          {t('welcome.permissions')}
        </Txt>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  pitch: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 10 },
});
