import { File, Paths } from 'expo-file-system';

import { phone } from '../phone';

export async function getDocumentAsync() {
  const file = new File(Paths.cache, 'products.csv');
  file.write(phone.pickedDocument);
  return { canceled: false, assets: [{ uri: file.uri, name: file.name, size: phone.pickedDocument.length }] };
}
