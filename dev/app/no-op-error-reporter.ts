import type { ErrorReporter } from '@crosspaws/mobile/services/error-reporter/error-reporter';

export const noOpErrorReporter: ErrorReporter = { report: () => {} };
