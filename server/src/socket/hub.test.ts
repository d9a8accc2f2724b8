import { setImmediate } from 'node:timers/promises';

import { expect, test, vi } from 'vitest';

import { times } from '../../test/fixtures';
import { Hub } from './hub';

test('a burst of events leaves room for other work, and arrives whole and in order', async () => {
  const hub = new Hub();
  const heard = [];
  hub.join({ userId: 'anne' }, { deliver: (frame) => heard.push(frame) });
  const frames = times(1000, (id) => ({ type: 'alert.new', id }));
  for (const frame of frames) hub.onNotification(JSON.stringify({ to: { userId: 'anne' }, frame }));

  await setImmediate();
  expect(heard.length).toBeLessThan(frames.length);
  await vi.waitFor(() => expect(heard).toEqual(frames), { timeout: 30_000 });
});
