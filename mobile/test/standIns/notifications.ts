import { phone } from '../phone';
import { askPermission, readPermission } from './permissions';

export const { AndroidImportance } = jest.requireActual(
  'expo-notifications/build/NotificationChannelManager.types',
);

const tapOn = (request) => request && { actionIdentifier: 'default', notification: { request } };

export const getPermissionsAsync = () => readPermission('notifications');
export const requestPermissionsAsync = () => askPermission('notifications');
export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = async (id, channel) =>
  void phone.notificationChannels.set(id, channel);

export async function scheduleNotificationAsync({ identifier = crypto.randomUUID(), ...request }) {
  if (phone.permissions.notifications === 'granted') {
    const others = phone.notifications.filter((shown) => shown.identifier !== identifier);
    phone.notifications = [...others, { identifier, ...request }];
  }
  return identifier;
}

export const dismissAllNotificationsAsync = async () => void (phone.notifications = []);

export const addNotificationResponseReceivedListener = (listener) =>
  phone.subscribe('notificationTap', (request) => listener(tapOn(request)));
export const getLastNotificationResponse = () => tapOn(phone.launchNotification);
export const clearLastNotificationResponse = () => void (phone.launchNotification = null);
