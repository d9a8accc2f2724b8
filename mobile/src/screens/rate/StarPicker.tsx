import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { STAR_VALUES } from '../../components/Stars';
import { Touchable } from '../../components/Touchable';
import { Txt } from '../../components/Txt';

interface Props {
  criterion: string;
  stars: number | undefined;
  onChange: (stars: number | undefined) => void;
}

export function StarPicker({ criterion, stars = 0, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Txt variant="label" style={styles.name}>
        {criterion}
      </Txt>
      <View style={styles.row}>
        <View role="radiogroup" aria-label={criterion} style={styles.row}>
          {STAR_VALUES.map((count) => (
            <Touchable
              key={count}
              role="radio"
              label={t('rate.stars', { criterion, count })}
              aria-checked={count === stars}
              onPress={() => onChange(count)}
              style={styles.star}
            >
              <Icon
                name={count <= stars ? 'star' : 'star-outline'}
                size={28}
                tone={count <= stars ? 'caution' : 'muted'}
              />
            </Touchable>
          ))}
        </View>
        {stars > 0 && (
          <IconButton
            label={t('rate.skip', { criterion })}
            icon="close"
            variant="bare"
            onPress={() => onChange(undefined)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 6, paddingTop: 12, paddingBottom: 4 },
  name: { paddingHorizontal: 10 },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  star: { alignItems: 'center', justifyContent: 'center' },
});
