import { CancelledError as QueryCancelledError } from '@tanstack/react-query';

import { createEmitter } from './emitter';

/** A failure that is no bug: the app retries it later, or has already shown it. */
export class ExpectedError extends Error {
  get isExpected(): boolean {
    return true;
  }
}

/** The work outlived what it was for, as after "Delete my data" or a sign-out. */
export class CancelledError extends ExpectedError {}

export const unexpectedErrors = createEmitter<unknown>();

/** For an error that is caught to keep the app running. Unless expected, it is logged and sent to crash reports. */
export function reportIfUnexpected(error: unknown): void {
  if (error instanceof QueryCancelledError || (error instanceof ExpectedError && error.isExpected)) return;
  console.error('Unexpected error:', error);
  unexpectedErrors.emit(error);
}
