import type { Unsubscribe } from '../utils/emitter';
import type { RefusedChange } from './change';

/** A problem in background work that must be shown to the user. */
export type AppProblem =
  { kind: 'storageFull' } | { kind: 'unreadable' } | ({ kind: 'refused' } & RefusedChange);

export interface RecallNotification {
  title: string;
  body: string;
  recallId: string;
  barcode: string;
}

export interface NotificationCentre {
  /** Whether notifications are allowed, asking if the system still can. */
  ask: () => Promise<boolean>;
  show: (notification: RecallNotification) => Promise<void>;
  /** For notifications that the app must draw itself. */
  onBanner: (listener: (notification: RecallNotification) => void) => Unsubscribe;
  /** For taps on those that the system drew. */
  onOpen: (listener: (target: Pick<RecallNotification, 'recallId' | 'barcode'>) => void) => Unsubscribe;
  clear: () => Promise<void>;
}

export interface ToastMessage {
  text: string;
  action?: { label: string; onPress: () => void };
  isWarning?: boolean;
  /** Of warnings on one topic, only the latest is shown. */
  topic?: string;
  /** Adds this confirmation to the one on its topic that is still shown. Their action then does both. */
  tally?: { count: number; describe: (count: number) => string };
}
