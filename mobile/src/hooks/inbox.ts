import { useUnreadAlertCount } from './alerts';

/** What waits in each part of the Inbox. */
export function useUnreadCounts(): { recalls: number; messages: number } {
  return { recalls: useUnreadAlertCount(), messages: 0 };
}
