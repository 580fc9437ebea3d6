import type { StoredDocument } from '@crosspaws/domain/core/collection';
import type { ReportReceipt } from '@crosspaws/domain/moderation/abuse-report';
import { USER_CONTENT } from '@crosspaws/domain/moderation/user-content';
import { sortBy } from 'es-toolkit/array/sortBy';

const CONTENT_BY_PATH = new Map(USER_CONTENT.map((content) => [content.path, content]));

export interface HiddenContent {
  blockedUids: ReadonlySet<unknown>;
  /** The user's latest report of each document, by `<collectionPath>/<documentId>`. */
  reports: ReadonlyMap<string, ReportReceipt>;
}

export function indexReports(reports: ReportReceipt[]): HiddenContent['reports'] {
  return new Map(
    sortBy(reports, ['createdAt']).map((report) => [
      `${report.collectionPath}/${report.documentId}`,
      report,
    ]),
  );
}

export function findReport({ reports }: HiddenContent, collectionPath: string, documentId: string) {
  return reports.get(`${collectionPath}/${documentId}`);
}

/** True for a blocked owner's document and for one that the user reported. */
export function isHidden(
  hiddenContent: HiddenContent,
  collectionPath: string,
  document: StoredDocument,
): boolean {
  const content = CONTENT_BY_PATH.get(collectionPath);
  if (!content) return false;
  const { uidFields, reportPath, memberField } = content;
  const getField = (field: string): unknown => Reflect.get(document, field);
  if (uidFields.some((field) => hiddenContent.blockedUids.has(getField(field)))) return true;

  const report = reportPath && findReport(hiddenContent, reportPath, document.id);
  if (!report) return false;
  const memberIds = memberField && getField(memberField);
  return !(Array.isArray(memberIds) && memberIds.includes(report.reporterId));
}
