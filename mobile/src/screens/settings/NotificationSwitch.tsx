import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Switch, View } from 'react-native';

import { Card } from '../../components/Card';
import { Txt } from '../../components/Txt';
import { usePreferences } from '../../hooks/appServices';
import { openSystemSettings } from '../../hooks/scanning';
import { useSetNotifications } from '../../hooks/settings';
import { useToast } from '../../hooks/toast';
import { type Theme, useStyles, useTheme } from '../../theme';
import { inBackground } from '../../utils/tasks';

export function NotificationSwitch(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(makeStyles);
  const { colors } = useTheme();
  const setNotifications = useSetNotifications();
  const { notificationsOn } = usePreferences();
  const toast = useToast();

  async function set(isWanted: boolean): Promise<void> {
    if (await setNotifications(isWanted)) return;
    toast({
      text: t('settings.notificationsRefused'),
      action: { label: t('scanner.openSettings'), onPress: () => inBackground(openSystemSettings()) },
    });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <Txt variant="label" style={styles.name}>
          {t('settings.notifications')}
        </Txt>
        <Switch
          accessibilityLabel={t('settings.notifications')}
          value={notificationsOn}
          trackColor={{ true: colors.selected, false: colors.muted }}
          hitSlop={12}
          onValueChange={(isWanted) => inBackground(set(isWanted))}
        />
      </View>
      <Txt variant="detail" tone="muted">
        {t('settings.notificationsHint')}
      </Txt>
    </Card>
  );
}

function makeStyles({ handedRow }: Theme) {
  return StyleSheet.create({
    card: { marginTop: 8 },
    line: { flexDirection: handedRow, alignItems: 'center', gap: 14 },
    name: { flex: 1 },
  });
}
