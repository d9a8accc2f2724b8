import { ApiError, NetworkError } from '../services/api/errors';
import { CancelledError, unexpectedErrors } from './errors';
import { inBackground } from './tasks';

async function reportsOf(error) {
  const reports = [];
  const stop = unexpectedErrors.listen((one) => reports.push(one));
  inBackground(Promise.reject(error));
  await Promise.resolve();
  stop();
  expect(globalThis.takeUnexpectedErrors()).toEqual(reports);
  return reports;
}

test.each([
  new NetworkError('offline'),
  new CancelledError('signed out'),
  new ApiError(503, 'database_unavailable'),
  new ApiError(429, 'limit_reached'),
])('background work stays quiet about %s', async (error) => expect(await reportsOf(error)).toEqual([]));

test.each([new TypeError('a bug'), new ApiError(400, 'request_invalid')])(
  'background work reports %s',
  async (error) => expect(await reportsOf(error)).toEqual([error]),
);
