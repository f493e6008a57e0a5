import * as Sentry from '@sentry/react-native';
import type { CrashReports } from './deviceServices';

/**
 * A report names the user by id and carries nothing that they typed or read. That is why the app
 * is not wrapped in `Sentry.wrap`, which records the text of whatever is tapped.
 */
export function createCrashReports(dsn: string | undefined): CrashReports {
  if (!dsn) {
    return { setUserId() {}, report() {} };
  }

  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold URLs, and so searches and positions. This limit binds the native SDKs too.
    maxBreadcrumbs: 0,
    enableCaptureFailedRequests: false,
    enableAutoSessionTracking: false,
  });

  return {
    setUserId: id => Sentry.setUser(id === null ? null : { id }),
    report: error => Sentry.captureException(withoutAttachedData(error)),
  };
}

/** An axios error holds its request, with the token and the body. */
function withoutAttachedData(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(`A value of type ${typeof error} was thrown.`);
  }
  const bare = new Error(error.message);
  bare.name = error.name;
  bare.stack = error.stack;
  return bare;
}
