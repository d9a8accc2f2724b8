import { api, type SubmissionFields } from '@scanner/domain';

import type { Change } from '../../types/change';
import { inBackground } from '../../utils/tasks';
import { isPermanentError } from '../api/errors';
import { LONG_TIMEOUT_MS } from '../api/request';
import { newId } from '../device/ids';
import { photoFiles } from '../storage/photoFiles';
import type { ShopperContext } from './context';
import type { Sheets } from './sheets';

/** What a shopper sends for review. Each waits in the outbox until there is a network. */
export interface Submissions {
  submitProduct: (barcode: string, fields: SubmissionFields, photoUri: string | null) => Promise<void>;
  submitPhoto: (barcode: string, photoUri: string) => Promise<void>;
  reportMistake: (barcode: string, text: string) => Promise<void>;
}

const UPLOAD = { timeoutMs: LONG_TIMEOUT_MS };

export function createSubmissions({ outbox, call }: ShopperContext, sheets: Sheets): Submissions {
  async function sendWithPhoto(
    { barcode, photoFile }: { barcode: string; photoFile: string | null },
    send: (photo: string | undefined) => Promise<void>,
  ): Promise<void> {
    try {
      await send(photoFile === null ? undefined : await photoFiles.readQueued(photoFile));
    } catch (error) {
      if (!isPermanentError(error)) throw error;
      // Most often the catalogue got the product or a photo meanwhile, which can be shown.
      inBackground(sheets.fetch(barcode));
      if (photoFile !== null) await photoFiles.dropQueued(photoFile);
      throw error;
    }
  }

  async function addWithPhoto(photoUri: string, changeFor: (photoFile: string) => Change): Promise<void> {
    const photoFile = `${newId()}.jpg`;
    await photoFiles.queue(photoFile, photoUri);
    try {
      await outbox.add(() => [changeFor(photoFile)]);
    } catch (error) {
      await photoFiles.dropQueued(photoFile);
      throw error;
    }
  }

  outbox.route('product.submit', {
    lane: () => 'photos',
    send: (change) =>
      sendWithPhoto(change, async (photo) => {
        const { barcode, name, maker, productKind: kind } = change;
        await sheets.keep(
          await call(api.submitProduct, { body: { barcode, name, maker, kind, photo } }, UPLOAD),
        );
      }),
  });
  outbox.route('photo.submit', {
    lane: () => 'photos',
    send: (change) =>
      sendWithPhoto(change, (photo = '') =>
        call(api.submitPhoto, { params: { barcode: change.barcode }, body: { photo } }, UPLOAD),
      ),
  });
  outbox.route('report.submit', {
    lane: () => 'reports',
    send: ({ barcode, id, text }) => call(api.reportMistake, { params: { barcode }, body: { id, text } }),
  });
  outbox.onDelivered(async (change) => {
    if ('photoFile' in change && change.photoFile !== null) await photoFiles.dropQueued(change.photoFile);
  });

  return {
    async submitProduct(barcode, { name, maker, kind }, photoUri) {
      const changeFor = (photoFile: string | null): Change => ({
        kind: 'product.submit',
        barcode,
        name,
        maker,
        productKind: kind,
        photoFile,
      });
      await (photoUri ? addWithPhoto(photoUri, changeFor) : outbox.add(() => [changeFor(null)]));
      inBackground(
        sheets.summaries.write([[barcode, { product: null, standInName: name, sheetSavedAt: null }]]),
      );
    },
    submitPhoto: (barcode, photoUri) =>
      addWithPhoto(photoUri, (photoFile) => ({ kind: 'photo.submit', barcode, photoFile })),
    reportMistake: (barcode, text) =>
      outbox.add(() => [{ kind: 'report.submit', barcode, id: newId(), text }]),
  };
}
