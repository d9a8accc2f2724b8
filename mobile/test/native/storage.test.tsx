import { screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { aRecall, B, backend } from '../backend';
import { launchApp, settle } from '../launchApp';
import { names, openList, tick, typedLines } from '../lists';
import { phone } from '../phone';
import { killApp } from '../process';
import { launchAt, press } from '../touch';

const filesIn = (folder) =>
  folder.list().flatMap((entry) => (entry instanceof Directory ? filesIn(entry) : entry));
const savedFiles = () => filesIn(new Directory(Paths.document, 'files'));
const itemsOnServer = () => [...backend.user.items.values()];

async function openOffline(barcode) {
  await settle(backend.goOffline);
  await launchAt(`product/${barcode}`);
}

describe('the keychain', () => {
  test('is the only place that holds the shopper’s token', async () => {
    await openList();
    const files = await Promise.all(savedFiles().map((file) => file.text()));
    expect([...phone.keychain.values()].join()).toContain(backend.user.token);
    expect([...phone.storage, ...files].join()).not.toContain(backend.user.token);
  });

  test('may be unreadable at a start: the list works, and is sent under the same identity later', async () => {
    await openList(typedLines('sel'));
    phone.keychainLocked = true;
    await launchApp();
    await tick('sel');

    await settle(() => phone.setAppState('background'));
    phone.keychainLocked = false;
    await settle(() => phone.setAppState('active'));
    expect(backend.store.users.size).toBe(1);
    expect(itemsOnServer()).toMatchObject([{ text: 'sel', ticked: true }]);
  });

  test('brings the list back when it alone remains, as on a restored iPhone, and new changes count', async () => {
    await openList(typedLines('sel'));
    await tick('sel');
    await killApp();
    phone.storage.clear();

    await launchApp();
    expect(names({ checked: true })).toEqual(['sel']);
    await tick('sel');
    expect(itemsOnServer()).toMatchObject([{ text: 'sel', ticked: false }]);
  });
});

test('a full key-value store refuses a tick and keeps the list, which opens again once there is room', async () => {
  await openList(typedLines('sel', 'riz'));
  await settle(backend.goOffline);
  await tick('riz');
  phone.storageFull = true;
  await launchApp();
  await tick('sel');

  phone.storageFull = false;
  await launchApp();
  expect([names({ checked: true }), names({ checked: false })]).toEqual([['riz'], ['sel']]);
});

describe('files', () => {
  const { text } = File.prototype;

  beforeEach(() => {
    backend.addRecall(aRecall(B));
    // FileSystemFile.swift throws on bytes that are not text. Kotlin's reader replaces them.
    jest.spyOn(File.prototype, 'text').mockImplementation(async function () {
      const content = await text.call(this);
      if (Platform.OS === 'ios' && content.includes('\ufffd')) throw new Error('Unknown text encoding');
      return content;
    });
  });
  afterEach(() => File.prototype.text.mockRestore());

  test.each([
    ['lost', (file) => file.delete()],
    ['damaged', (file) => file.write(Uint8Array.of(0xc3, 0x28))],
  ])('of recalls that are %s are downloaded again', async (_, spoil) => {
    await launchApp();
    await killApp();
    savedFiles().forEach(spoil);
    await launchApp();
    await openOffline(B);
    expect(screen.getByText('Recalled: check your lot')).toBeVisible();
  });

  test('of the offline catalogue are found again when its index is damaged', async () => {
    await launchAt('offline');
    await press('Download');
    await killApp();
    new File(Paths.document, 'files/catalogue/state.json').write(Uint8Array.of(0xc3, 0x28));
    await launchApp();
    await openOffline(B);
    expect(screen.getByRole('heading', { name: 'Sablés au beurre' })).toBeVisible();
  });

  test('that cannot be written still warn of a recall until the app closes', async () => {
    const write = jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('No space left on device');
    });
    await launchApp();
    await settle(backend.goOffline);
    write.mockRestore();
    await settle(() => phone.showBarcode('9521234000020'));
    expect(screen.getByText('Recalled: check your lot')).toBeVisible();
  });
});
