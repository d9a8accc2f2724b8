import type { ErrorEvent, StackFrame } from '@sentry/react-native';
import Constants from 'expo-constants';

import { unexpectedErrors } from '../utils/errors';

/** Only where in our bundle it happened. A frame's address can be the page's, which holds a barcode or a token. */
function safeFrame({ filename, function: name, lineno, colno }: StackFrame): StackFrame {
  const script = filename?.match(/[\w.-]+\.(js|jsbundle|bundle)(?=$|\?)/)?.[0];
  return { filename: script && `app:///${script}`, function: name, lineno, colno };
}

/** Rebuilt from an allow-list. Even the message is left out, since it can quote what a shopper scanned or wrote. */
function anonymous({ event_id, timestamp, platform, level, release, exception }: ErrorEvent): ErrorEvent {
  const values = exception?.values?.map(({ type, stacktrace }) => ({
    type,
    stacktrace: { frames: stacktrace?.frames?.map(safeFrame) },
  }));
  return { type: undefined, event_id, timestamp, platform, level, release, exception: { values } };
}

/** Off, and not even loaded, without a DSN. */
export async function startCrashReports(dsn: string | undefined): Promise<void> {
  if (!dsn) return;
  const Sentry = await import('@sentry/react-native');
  unexpectedErrors.listen((error) => Sentry.captureException(error));
  Sentry.init({
    dsn,
    // Without the native side the SDK finds no release, and a trace cannot be matched with its source map.
    release: `${Constants.expoConfig?.slug}@${Constants.expoConfig?.version}`,
    // The native side adds an installation id, and its reports skip `beforeSend`.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    integrations: (defaults) => defaults.filter(({ name }) => !/Session|Breadcrumbs/.test(name)),
    beforeSend: anonymous,
  });
}
