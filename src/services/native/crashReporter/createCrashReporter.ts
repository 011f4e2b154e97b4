import {makeFetchTransport} from '@sentry/react';
import {captureException, init} from '@sentry/react-native';
import type {CrashReporter} from '../../types';
import {redactEvent} from './redactEvent';

/**
 * Reports nothing when `dsn` is empty. Replay and tracing rates are omitted
 * because even a rate of 0 installs their integrations.
 */
export function createCrashReporter(dsn: string): CrashReporter {
  if (!dsn) {
    return {captureError: () => {}};
  }

  init({
    dsn,
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    // Native crashes bypass `beforeSend`, so no breadcrumb is recorded in the first place.
    maxBreadcrumbs: 0,
    beforeSend: redactEvent,
    // Only an error causes a request.
    enableAutoSessionTracking: false,
    sendClientReports: false,
    // The native transport would keep events while offline; the fetch transport drops them.
    transport: makeFetchTransport,
    // A native crash is sent from this cache on the next launch. 0 breaks the cache on Android.
    maxCacheItems: 1,
  });

  return {
    captureError(error) {
      captureException(error);
    },
  };
}
