import { earnedMedal, nextMedal } from '@scanner/domain';
import { memo, type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Txt } from '../../components/Txt';
import { useScanCount } from '../../hooks/history';
import { MEDAL_COLORS, SPACE, useTheme } from '../../theme';
import { joinDetails } from '../../utils/productText';

export function MedalCard(): ReactElement {
  // Deferred, so that counting a scan does not delay its sheet.
  return <Medal count={useDeferredValue(useScanCount())} />;
}

const Medal = memo(function Medal({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [medal, next] = [earnedMedal(count), nextMedal(count)];

  return (
    <Card style={styles.card}>
      <View style={[styles.disc, { backgroundColor: medal ? MEDAL_COLORS[medal.level] : colors.raised }]}>
        <Icon name={medal ? 'medal' : 'medal-outline'} size={30} tone={medal ? 'onFill' : 'muted'} />
      </View>
      <View style={styles.texts}>
        <Txt variant="heading">{t(`history.${medal?.level ?? 'noMedal'}`)}</Txt>
        <Txt variant="detail" tone="muted">
          {joinDetails(
            t('history.scans', { count }),
            next && t('history.toNext', { count: next.threshold - count }),
          )}
        </Txt>
        {next && <ProgressBar fraction={count / next.threshold} />}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14, marginBottom: SPACE.rows },
  disc: { width: 56, height: 56, alignItems: 'center', justifyContent: 'center', borderRadius: 28 },
  texts: { flex: 1, gap: 5 },
});
