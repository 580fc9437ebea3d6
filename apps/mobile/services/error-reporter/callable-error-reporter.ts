import type { ErrorCode } from '@crosspaws/domain/core/errors';
import { reportErrorContract } from '@crosspaws/domain/diagnostics/error-report';
import { callFunction } from '../../lib/firebase/call-function';
import type { FirebaseClient } from '../../lib/firebase/client';
import { toCallableError } from '../../lib/firebase/errors';
import { describeError } from './error-description';
import type { ErrorReporter } from './error-reporter';

/** A lost connection or GPS signal is not a defect. */
const SIGNAL_LOSS_CODES: ErrorCode[] = ['unavailable', 'location-unavailable'];
const MAX_REPORTS_PER_LAUNCH = 20;

interface BuildInfo {
  platform: string;
  appVersion: string;
}

/** Sends each distinct error once per launch. */
export function createErrorReporter(firebase: FirebaseClient, buildInfo: BuildInfo): ErrorReporter {
  const reportedKeys = new Set<string>();

  async function sendReport(error: unknown): Promise<void> {
    if (SIGNAL_LOSS_CODES.includes(toCallableError(error).code)) return;
    const description = describeError(error);
    const key = JSON.stringify(description);
    if (reportedKeys.has(key) || reportedKeys.size >= MAX_REPORTS_PER_LAUNCH) return;
    reportedKeys.add(key);
    await callFunction(firebase, reportErrorContract, { ...description, ...buildInfo });
  }

  return {
    report(error) {
      // An unhandled rejection here would itself be reported, without end.
      sendReport(error).catch((sendError: unknown) => {
        console.warn(`reportError failed with code ${toCallableError(sendError).code}`);
      });
    },
  };
}
