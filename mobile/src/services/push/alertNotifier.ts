import { type Alert } from '@scanner/domain';
import { z } from 'zod';

import { i18n } from '../../i18n';
import { productName } from '../../utils/productText';
import { createQueue, inBackground } from '../../utils/tasks';
import { createCollection } from '../storage/collection';
import type { KeyValueStore } from '../storage/keyValueStore';
import type { PushGateway } from './gateway';
import { notifications } from './notifications';

export interface AlertNotifier {
  /** Resolves once the alerts received so far have been shown. */
  settled: () => Promise<void>;
  stop: () => void;
}

/** Shows each edition of each alert once. One that comes while notifications are off is never shown later. */
export function startAlertNotifier(
  gateway: PushGateway,
  storage: KeyValueStore,
  isWanted: () => boolean,
): AlertNotifier {
  const announced = createCollection(storage, 'announced', z.number());
  const enqueue = createQueue();

  async function announce({ id, edition, recallId, barcode, recall, product }: Alert): Promise<void> {
    if ((await announced.load()).get(id) === edition) return;
    if (isWanted()) {
      const name = productName(barcode, product, recall.title || undefined);
      const title = i18n.t('recall.notification', { name });
      await notifications.show({ title, body: recall.risk || recall.reason, recallId, barcode });
    }
    await announced.write([[id, edition]]);
  }

  return {
    stop: gateway.onAlert((alert) => {
      if (!alert.read && alert.recall.active) inBackground(enqueue(() => announce(alert)));
    }),
    settled: () => enqueue(() => Promise.resolve()),
  };
}
