import { useUnreadAlertCount } from './alerts';
import { useUnreadThreadCount } from './chat';

/** The number of unread items in each part of the Inbox. */
export function useUnreadCounts(): { recalls: number; messages: number } {
  return { recalls: useUnreadAlertCount(), messages: useUnreadThreadCount() };
}
