import type { NotificationCentre, RecallNotification } from '../../types/notice';
import { createSignal } from '../../utils/signal';

const banners = createSignal<RecallNotification>();

/** In a browser the app draws its own banner, which needs no permission. */
export const notifications: NotificationCentre = {
  ask: () => Promise.resolve(true),
  show: (notification) => Promise.resolve(banners.emit(notification)),
  onBanner: banners.listen,
  onOpen: () => () => undefined,
  clear: () => Promise.resolve(),
};
