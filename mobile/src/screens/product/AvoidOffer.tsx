import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { Txt } from '../../components/Txt';
import { useAvoidOffer } from '../../hooks/avoid';

export function AvoidOffer(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDue, dismiss } = useAvoidOffer();
  if (!isDue) return null;

  function accept(): void {
    dismiss();
    navigation.navigate('Avoid');
  }

  return (
    <Card style={styles.card}>
      <Touchable label={`${t('avoid.offer')} ${t('avoid.choose')}`} onPress={accept} style={styles.offer}>
        <Icon name="hand-left-outline" tone="good" />
        <View style={styles.texts}>
          <Txt variant="detail" tone="muted">
            {t('avoid.offer')}
          </Txt>
          <Txt variant="label" tone="good">
            {t('avoid.choose')}
          </Txt>
        </View>
      </Touchable>
      <IconButton label={t('avoid.noThanks')} icon="close" variant="bare" onPress={dismiss} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, paddingVertical: 10, paddingRight: 4 },
  offer: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1 },
});
