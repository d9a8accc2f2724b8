import { api, type SubmissionFields } from '@scanner/domain';

import { inBackground } from '../../utils/tasks';
import { isPermanentError } from '../api/errors';
import { LONG_TIMEOUT_MS } from '../api/request';
import { newId } from '../device/ids';
import { photoFiles } from '../storage/photoFiles';
import type { ShopperContext } from './context';
import type { Sheets } from './sheets';

export type SubmitProduct = (
  barcode: string,
  fields: SubmissionFields,
  photoUri: string | null,
) => Promise<void>;

export function createSubmissions({ outbox, call }: ShopperContext, sheets: Sheets): SubmitProduct {
  outbox.route('product.submit', {
    lane: () => 'photos',
    async send({ barcode, name, maker, productKind, photoFile }) {
      const photo = photoFile === null ? undefined : await photoFiles.readQueued(photoFile);
      const body = { barcode, name, maker, kind: productKind, photo };
      try {
        await sheets.keep(await call(api.submitProduct, { body }, { timeoutMs: LONG_TIMEOUT_MS }));
      } catch (error) {
        if (!isPermanentError(error)) throw error;
        // Most often someone else got there first, and their sheet can be shown.
        inBackground(sheets.fetch(barcode));
        if (photoFile !== null) await photoFiles.dropQueued(photoFile);
        throw error;
      }
    },
  });
  outbox.onDelivered(async (change) => {
    if (change.kind === 'product.submit' && change.photoFile !== null)
      await photoFiles.dropQueued(change.photoFile);
  });

  return async (barcode, { name, maker, kind }, photoUri) => {
    const photoFile = photoUri && `${newId()}.jpg`;
    if (photoFile) await photoFiles.queue(photoFile, photoUri);
    try {
      await outbox.add(() => [
        { kind: 'product.submit', barcode, name, maker, productKind: kind, photoFile },
      ]);
    } catch (error) {
      if (photoFile) await photoFiles.dropQueued(photoFile);
      throw error;
    }
    inBackground(
      sheets.summaries.write([[barcode, { product: null, standInName: name, sheetSavedAt: null }]]),
    );
  };
}
