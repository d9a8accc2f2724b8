import type { Language } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, useTheme } from '../theme';
import type { AvoidVerdict } from '../types/avoid';
import { avoidedName, evidenceOf, isCertain } from '../utils/avoidText';
import { joinDetails } from '../utils/productText';
import { Icon } from './Icon';
import { Note } from './Note';
import { Txt } from './Txt';

interface Props {
  verdict: AvoidVerdict | null;
}

/** Each match with its evidence, and what could not be checked. With neither it draws nothing, never an all-clear. */
export function AvoidWarning({ verdict }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!verdict) return null;
  return (
    <>
      {verdict.matches.length > 0 && <Matches {...verdict} />}
      {verdict.missing && <Note icon="help-circle-outline" text={t(`avoidMissing.${verdict.missing}`)} />}
    </>
  );
}

function Matches({ matches, plainNameOf }: AvoidVerdict): ReactElement {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const tone = matches.some(isCertain) ? 'danger' : 'caution';
  const names = matches.map((match) => {
    const keepsCapital = i18n.language === 'de' || match.kind === 'additive' || match.kind === 'word';
    return keepsCapital ? avoidedName(match, t) : avoidedName(match, t).toLowerCase();
  });

  return (
    <View
      accessible
      role="alert"
      style={[styles.card, { borderColor: colors[tone], backgroundColor: colors.card }]}
    >
      <Icon name="hand-left" size={26} tone={tone} />
      <View style={styles.texts}>
        <Txt variant="label" tone={tone}>
          {t('avoid.youAvoid', { names: names.join(', ') })}
        </Txt>
        {matches.map((match) => (
          <Txt key={match.kind + match.key} variant="detail" tone="muted">
            {joinDetails(
              matches.length > 1 && avoidedName(match, t),
              evidenceOf(match, t, (word) => plainNameOf?.(word, i18n.language as Language)),
            )}
          </Txt>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: SPACE.inCard,
    paddingVertical: 13,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
  },
  texts: { flex: 1, gap: 2 },
});
