import { Directory, File, Paths } from 'expo-file-system';

import { aProduct, backend, barcodeNumber } from '../../../test/backend';
import { phone } from '../../../test/phone';
import { pass, startServices, waitingKinds } from '../../../test/startServices';
import { pickPhoto } from '../device/photoPicker';

const NEW = barcodeNumber(1);
const FIELDS = { name: 'Thé fumé', maker: 'Maison Lune' };
const queuedPhotos = () => new Directory(Paths.document, 'photos/queued').list();

async function submitWithPhoto(shopper) {
  const { uri } = await pickPhoto('library');
  await shopper.submissions.submitProduct(NEW, { ...FIELDS, kind: 'food' }, uri);
  // As the system does with caches.
  new File(uri).delete();
}

test('a submission waits offline with its photo, through a restart and a lost reply', async () => {
  backend.goOffline();
  await submitWithPhoto((await startServices()).shopper);
  backend.loseReply('submitProduct');
  backend.goOnline();
  const { shopper, problems } = await startServices();
  await pass(1000);

  expect(backend.store.submissions).toEqual([
    { ...FIELDS, kind: 'food', barcode: NEW, photo: btoa('a photo') },
  ]);
  expect((await shopper.sheets.read(NEW)).product).toMatchObject({ name: 'Thé fumé', status: 'pending' });
  expect([waitingKinds(shopper), queuedPhotos(), problems]).toEqual([[], [], []]);
});

test('when the catalogue got the product meanwhile, the shopper is told and gets its sheet', async () => {
  const { shopper, problems } = await startServices();
  backend.addProducts(aProduct(NEW, { name: 'Lapsang' }));
  await submitWithPhoto(shopper);
  await pass();

  expect(problems).toMatchObject([{ kind: 'refused', error: 'product_known', change: FIELDS }]);
  expect((await shopper.sheets.read(NEW)).product.name).toBe('Lapsang');
  expect(queuedPhotos()).toEqual([]);
});

test('a submission that cannot be stored fails, and leaves no photo behind', async () => {
  const { shopper } = await startServices();
  phone.storageFull = true;
  await expect(submitWithPhoto(shopper)).rejects.toThrow('full');
  expect(queuedPhotos()).toEqual([]);
});
