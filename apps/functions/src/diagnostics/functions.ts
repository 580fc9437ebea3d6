import { reportErrorContract } from '@crosspaws/domain/diagnostics/error-report';
import { createPublicCallable } from '../core/callable';
import type { ServicesProvider } from '../core/services';
import { reportError } from './report-error';

export function createDiagnosticFunctions(getServices: ServicesProvider) {
  return {
    reportError: createPublicCallable(getServices, reportErrorContract, (_context, report) =>
      reportError(report),
    ),
  };
}
