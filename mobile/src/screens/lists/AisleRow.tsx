import type { Aisle } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AisleIcon } from '../../components/AisleIcon';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { Txt } from '../../components/Txt';
import { RADIUS, SPACE, type Theme, useStyles } from '../../theme';

interface Props {
  aisle: Aisle;
  role: 'radio' | 'checkbox';
  isChosen: boolean;
  /** Shown instead of a tick. */
  place?: number;
  onPress: () => void;
}

export function AisleRow({ aisle, role, isChosen, place, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(makeStyles);
  const name = t(`aisles.${aisle}`);
  return (
    <Touchable
      role={role}
      label={place ? `${name}, ${place}` : name}
      aria-checked={isChosen}
      onPress={onPress}
      style={styles.row}
    >
      <AisleIcon aisle={aisle} tone="muted" />
      <Txt variant="label" style={styles.name}>
        {name}
      </Txt>
      <View style={[styles.mark, isChosen && styles.chosen]}>
        {isChosen &&
          (place ? (
            <Txt variant="label" tone="onFill">
              {place}
            </Txt>
          ) : (
            <Icon name="checkmark" size={20} tone="onFill" />
          ))}
      </View>
    </Touchable>
  );
}

function makeStyles({ colors }: Theme) {
  return StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 14,
      paddingHorizontal: SPACE.inCard,
      paddingVertical: 8,
      borderRadius: RADIUS.row,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
    },
    name: { flex: 1 },
    mark: {
      minWidth: 30,
      minHeight: 30,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.raised,
    },
    chosen: { backgroundColor: colors.selected },
  });
}
