import type { Alert } from '@scanner/domain';

import { createEmitter, type Unsubscribe } from '../../utils/emitter';
import { newId } from '../device/ids';
import type { LazyRows } from '../storage/collection';
import { notifications } from './notifications';

export interface PushGateway {
  /** Asks for the permission; null when it is refused. */
  register: () => Promise<string | null>;
  /** May repeat an alert. */
  onAlert: (handler: (alert: Alert) => void) => Unsubscribe;
}

/** No push vendor: it passes on the alerts that the socket's frames and the polls of the API bring in. */
export function createServerGateway(alerts: LazyRows<Alert>): PushGateway {
  return {
    register: async () => ((await notifications.ask()) ? `direct:${newId()}` : null),
    onAlert: (handler) => alerts.rows.subscribe((rows) => rows?.forEach((alert) => handler(alert))),
  };
}

/** Emits the alerts that it is given, with no server. */
export function createScriptedGateway(token: string | null): PushGateway & { emit: (alert: Alert) => void } {
  const { emit, listen } = createEmitter<Alert>();
  return { register: () => Promise.resolve(token), onAlert: listen, emit };
}
