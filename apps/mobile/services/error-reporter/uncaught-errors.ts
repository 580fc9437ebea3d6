import { SECOND_MS } from '@crosspaws/domain/core/time';
import type { ErrorReporter } from './error-reporter';

const FATAL_REPORT_DELAY_MS = 2 * SECOND_MS;

// React Native types this global as an empty object.
declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled: (rejectionId: number, reason: unknown) => void;
  }): void;
};

/** Sends uncaught exceptions and unhandled promise rejections to `errorReporter`. */
export function reportUncaughtErrors(errorReporter: ErrorReporter): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    errorReporter.report(error);
    // The default handler ends the process on a fatal error, which would abort the request.
    setTimeout(() => defaultHandler(error, isFatal), isFatal ? FATAL_REPORT_DELAY_MS : 0);
  });

  // React Native enables this tracker only in development builds.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, reason) => errorReporter.report(reason),
  });
}
