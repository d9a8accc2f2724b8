import * as Notifications from 'expo-notifications';
import { z } from 'zod';

import { i18n } from '../../i18n';
import type { NotificationCentre } from '../../types/feedback';

const CHANNEL = 'recalls';
const target = z.object({ recallId: z.string(), barcode: z.string() });

Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

/** Android 13 shows its permission prompt only once a channel exists. iOS ignores this. */
const openChannel = (): Promise<unknown> =>
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name: i18n.t('settings.notifications'),
    importance: Notifications.AndroidImportance.HIGH,
  });

export const notifications: NotificationCentre = {
  async ask() {
    await openChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  async show({ title, body, ...data }) {
    await openChannel();
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data },
      trigger: { channelId: CHANNEL },
    });
  },

  // The system draws the banner.
  onBanner: () => () => undefined,

  onOpen(listener) {
    function open(response: Notifications.NotificationResponse | null): void {
      const { data } = target.safeParse(response?.notification.request.content.data);
      if (!data) return;
      Notifications.clearLastNotificationResponse();
      listener(data);
    }
    // The tap may be what started the app.
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },

  clear: () => Notifications.dismissAllNotificationsAsync(),
};
