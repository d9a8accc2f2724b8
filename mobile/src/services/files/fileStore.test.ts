import { File } from 'expo-file-system';

import { ExpectedError } from '../../utils/errors';
import { fileStore } from './fileStore';

test('keeps text and bytes, lists them and removes them', async () => {
  await fileStore.write('shop/name.txt', 'old');
  await fileStore.write('shop/name.txt', 'Crèmerie');
  await fileStore.write('shop/2027/hours.txt', '9–19');
  expect(await fileStore.readText('shop/name.txt')).toBe('Crèmerie');
  expect(await fileStore.readText('shop/2027/hours.txt')).toBe('9–19');
  expect((await fileStore.list('shop')).sort()).toEqual(['2027', 'name.txt']);

  await fileStore.remove('shop/name.txt');
  expect(await fileStore.readText('shop/name.txt')).toBeUndefined();
  await fileStore.removeFolder('shop');
  await fileStore.removeFolder('shop');
  expect(await fileStore.list('shop')).toEqual([]);
});

test('a write that fails leaves the older file', async () => {
  await fileStore.write('shop/name.txt', 'old');
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });
  await expect(fileStore.write('shop/name.txt', 'new')).rejects.toBeInstanceOf(ExpectedError);
  expect(await fileStore.readText('shop/name.txt')).toBe('old');
});
