import { BEEPS, HANDS, LANGUAGES, LOGOS } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Choices } from '../../components/Choices';
import { GroupHeading } from '../../components/GroupHeading';
import { Logo } from '../../components/Logo';
import { Touchable } from '../../components/Touchable';
import { usePreference } from '../../hooks/appServices';
import { soundBeep } from '../../hooks/scanning';
import { NATIVE_NAMES } from '../../i18n';
import { RADIUS, type Theme, useStyles } from '../../theme';
import { THEME_CHOICES } from '../../types/preferences';

export function LanguageChoice(): ReactElement {
  const label = useTranslation().t('settings.language');
  const choice = usePreference('language');
  return (
    <>
      <GroupHeading title={label} />
      <Choices
        kind="pills"
        {...choice}
        label={label}
        values={LANGUAGES}
        nameOf={(code) => NATIVE_NAMES[code]}
      />
    </>
  );
}

export function HandChoice(): ReactElement {
  const { t } = useTranslation();
  const choice = usePreference('handedness');
  return (
    <>
      <GroupHeading title={t('settings.hand')} />
      <Choices
        {...choice}
        kind="segments"
        label={t('settings.hand')}
        values={HANDS}
        nameOf={(hand) => t(`settings.${hand}`)}
      />
    </>
  );
}

export function ThemeChoice(): ReactElement {
  const { t } = useTranslation();
  const choice = usePreference('theme');
  return (
    <>
      <GroupHeading title={t('settings.theme')} />
      <Choices
        {...choice}
        kind="segments"
        label={t('settings.theme')}
        values={THEME_CHOICES}
        nameOf={(theme) => t(`settings.${theme}`)}
      />
    </>
  );
}

export function BeepChoice(): ReactElement {
  const { t } = useTranslation();
  const { selected, onSelect } = usePreference('beep');
  return (
    <>
      <GroupHeading title={t('settings.beep')} />
      <Choices
        kind="pills"
        label={t('settings.beep')}
        values={BEEPS}
        selected={selected}
        nameOf={(beep) => t(`settings.${beep}`)}
        onSelect={(beep) => {
          soundBeep(beep);
          onSelect(beep);
        }}
      />
    </>
  );
}

export function LogoChoice(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(makeStyles);
  const { selected, onSelect } = usePreference('logo');
  return (
    <>
      <GroupHeading title={t('settings.logo')} />
      <View role="radiogroup" aria-label={t('settings.logo')} style={styles.logos}>
        {LOGOS.map((number) => (
          <Touchable
            key={number}
            role="radio"
            label={t('settings.logoNumber', { number })}
            aria-checked={number === selected}
            onPress={() => onSelect(number)}
            style={[styles.logo, number === selected && styles.chosen]}
          >
            <Logo variant={number} size={52} />
          </Touchable>
        ))}
      </View>
    </>
  );
}

function makeStyles({ colors }: Theme) {
  return StyleSheet.create({
    logos: { flexDirection: 'row', gap: 8 },
    logo: {
      flex: 1,
      alignItems: 'center',
      paddingVertical: 8,
      borderRadius: RADIUS.row,
      borderWidth: 2,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
    },
    chosen: { borderColor: colors.good },
  });
}
