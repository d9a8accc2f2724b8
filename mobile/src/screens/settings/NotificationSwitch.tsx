import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchCard } from '../../components/SwitchCard';
import { usePreferences } from '../../hooks/appServices';
import { openSystemSettings } from '../../hooks/scanning';
import { useSetNotifications } from '../../hooks/settings';
import { useToast } from '../../hooks/toast';
import { inBackground } from '../../utils/tasks';

export function NotificationSwitch(): ReactElement {
  const { t } = useTranslation();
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
    <SwitchCard
      label={t('settings.notifications')}
      hint={t('settings.notificationsHint')}
      isOn={notificationsOn}
      onChange={(isWanted) => inBackground(set(isWanted))}
    />
  );
}
