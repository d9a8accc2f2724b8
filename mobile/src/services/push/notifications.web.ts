import type { NotificationCentre, RecallNotification } from '../../types/feedback';
import { createEmitter } from '../../utils/emitter';

const banners = createEmitter<RecallNotification>();

/** In a browser the app draws its own banner, which needs no permission. */
export const notifications: NotificationCentre = {
  ask: () => Promise.resolve(true),
  show: (notification) => Promise.resolve(banners.emit(notification)),
  onBanner: banners.listen,
  onOpen: () => () => undefined,
  clear: () => Promise.resolve(),
};
