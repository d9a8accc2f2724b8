import type { HouseholdMember } from '@scanner/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Confirmation } from '../../components/Confirmation';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Txt } from '../../components/Txt';
import { useHouseholdActions } from '../../hooks/household';
import { RADIUS } from '../../theme';
import { MEMBER_FILLS } from '../../theme/memberColors';

export function MemberRow({ colour, isMe }: HouseholdMember): ReactElement {
  const { t } = useTranslation();
  const { leave, removeMember } = useHouseholdActions();
  const [isAsking, setAsking] = useState(false);
  const name = t(`memberColours.${colour}`);
  const action = isMe ? t('household.leave') : t('household.remove', { name });

  return (
    <Card style={styles.row}>
      <View style={[styles.dot, { backgroundColor: MEMBER_FILLS[colour] }]}>
        <Icon name="phone-portrait-outline" size={20} tone="onFill" />
      </View>
      <View style={styles.texts}>
        <Txt variant="label">{name}</Txt>
        {isMe && (
          <Txt variant="detail" tone="muted">
            {t('household.thisPhone')}
          </Txt>
        )}
      </View>
      <IconButton
        label={action}
        icon={isMe ? 'exit-outline' : 'person-remove-outline'}
        variant="bare"
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Confirmation
          title={action}
          warning={t(isMe ? 'household.leaveWarning' : 'household.removeWarning')}
          confirmLabel={t(isMe ? 'household.confirmLeave' : 'common.remove')}
          onConfirm={() => (isMe ? leave() : removeMember(colour))}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 10, borderRadius: RADIUS.row },
  dot: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: 22 },
  texts: { flex: 1 },
});
