import type { InputOf } from '@crosspaws/domain/core/contract';
import type { reportErrorContract } from '@crosspaws/domain/diagnostics/error-report';
import { redactPersonalData } from '@crosspaws/domain/diagnostics/redact-personal-data';
import { write, type LogEntry } from 'firebase-functions/logger';

type ErrorReport = InputOf<typeof reportErrorContract>;

export function createLogEntry(report: ErrorReport): LogEntry {
  return {
    severity: 'ERROR',
    source: 'app',
    message: redactPersonalData(`${report.name}: ${report.message}`),
    stack: redactPersonalData(report.stack),
    platform: report.platform,
    appVersion: report.appVersion,
  };
}

/** Writes one line of JSON, so that line breaks in `report` cannot forge further log entries. */
export function reportError(report: ErrorReport): void {
  write(createLogEntry(report));
}
