import type { Alert } from '@scanner/domain';

import { createSignal, type Unsubscribe } from '../../utils/signal';
import { inBackground } from '../../utils/tasks';
import type { Socket } from '../api/socket';
import { newId } from '../device/ids';
import type { Alerts } from '../shopper/alerts';
import { notifications } from './notifications';

export interface PushGateway {
  /** Asks for the permission; null when it is refused. */
  register: () => Promise<string | null>;
  /** May repeat an alert. */
  onAlert: (handler: (alert: Alert) => void) => Unsubscribe;
}

/** No push vendor: alerts come over the socket while the app is open, and from each poll of the API. */
export function createServerGateway(socket: Socket, alerts: Alerts): PushGateway {
  socket.frames.listen(({ type }) => {
    if (type === 'alert.new' || type === 'ready') inBackground(alerts.refresh());
  });

  return {
    register: async () => ((await notifications.ask()) ? `direct:${newId()}` : null),
    onAlert: (handler) => alerts.rows.subscribe((rows) => rows?.forEach((alert) => handler(alert))),
  };
}

/** Emits the alerts that it is given, with no server. */
export function createScriptedGateway(token: string | null): PushGateway & { emit: (alert: Alert) => void } {
  const { emit, listen } = createSignal<Alert>();
  return { register: () => Promise.resolve(token), onAlert: listen, emit };
}
