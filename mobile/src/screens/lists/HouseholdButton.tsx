import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { Txt } from '../../components/Txt';
import { useMembership } from '../../hooks/household';
import { useHasUnsentEdits } from '../../hooks/lists';
import { RADIUS, type Theme, useStyles } from '../../theme';

export function HouseholdButton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(makeStyles);
  const navigation = useNavigation();
  const { members, isShared } = useMembership();
  const hasUnsentEdits = useHasUnsentEdits();

  return (
    <View>
      <Touchable
        label={isShared ? t('household.titleWithSize', { number: members.length }) : t('household.title')}
        onPress={() => navigation.navigate('Household')}
        style={styles.pill}
      >
        <Icon
          name={isShared ? 'people' : 'people-outline'}
          size={isShared ? 18 : 22}
          tone={isShared ? 'good' : 'text'}
        />
        {isShared && <Txt variant="label">{members.length}</Txt>}
      </Touchable>
      {hasUnsentEdits && (
        <View accessible role="img" aria-label={t('lists.waiting')} style={styles.badge}>
          <Icon name="cloud-upload-outline" size={16} tone="muted" />
        </View>
      )}
    </View>
  );
}

function makeStyles({ colors }: Theme) {
  return StyleSheet.create({
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 4,
      paddingHorizontal: 10,
      borderRadius: RADIUS.pill,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
    },
    badge: {
      position: 'absolute',
      top: -6,
      right: -6,
      padding: 2,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.ground,
      pointerEvents: 'none',
    },
  });
}
