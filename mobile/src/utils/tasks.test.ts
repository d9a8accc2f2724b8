import { coalesce, createQueue, inBatches, onceUntilSuccess } from './tasks';

test('untilDone shares an attempt, repeats a failed one, and keeps a success', async () => {
  const task = jest.fn().mockRejectedValueOnce(new Error('locked')).mockResolvedValue('token');
  const once = onceUntilSuccess(task);
  const outcomes = await Promise.allSettled([once(), once()]);
  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
  expect([await once(), await once()]).toEqual(['token', 'token']);
  expect(task).toHaveBeenCalledTimes(2);
});

test('a queue runs tasks one at a time, also after a failure', async () => {
  const enqueue = createQueue();
  const steps = [];
  const failing = enqueue(async () => {
    await new Promise(setImmediate);
    steps.push('first');
    throw new Error('full');
  });
  await enqueue(async () => steps.push('second'));
  await expect(failing).rejects.toThrow('full');
  expect(steps).toEqual(['first', 'second']);
});

test('calls made during a coalesced run share one more run after it', async () => {
  let later;
  const task = jest.fn(async () => void (later ??= [run(), run(), run()]));
  const run = coalesce(task);
  await run();
  await Promise.all(later);
  expect(task).toHaveBeenCalledTimes(2);
});

test('batches keep order, and there is no empty one', () => {
  expect([inBatches([1, 2, 3], 2), inBatches([1, 2], 2), inBatches([], 2)]).toEqual([
    [[1, 2], [3]],
    [[1, 2]],
    [],
  ]);
});
