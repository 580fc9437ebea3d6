import type { ServerContext } from '../core/context';
import { fetchByIds, getCollection, getDocumentRef, listData } from '../core/firestore';
import { removeEvidencePhotos, signEvidencePhotos } from '../media/evidence-photos';
import { abuseReportCollection, type AbuseReport } from '../moderation/abuse-report';
import { formatReport } from './format-report';
import { OperatorError } from './operator-error';
import { removeContent } from './remove-content';

function queryOpenReports({ db }: ServerContext) {
  return getCollection(db, abuseReportCollection).where('status', '==', 'open');
}

async function requireReport({ db }: ServerContext, reportId: string): Promise<AbuseReport> {
  const [report] = await fetchByIds(db, abuseReportCollection, [reportId]);
  if (!report) throw new OperatorError(`No abuse report has the id ${reportId}`);
  return report;
}

async function resolveReport(context: ServerContext, report: AbuseReport): Promise<void> {
  await removeEvidencePhotos(context, report);
  await getDocumentRef(context.db, abuseReportCollection, report.id).update({ status: 'resolved' });
}

export async function listOpenReports(context: ServerContext): Promise<string> {
  const reports = listData(await queryOpenReports(context).orderBy('createdAt').get());
  const sections = await Promise.all(
    reports.map(async (report) => formatReport(await signEvidencePhotos(context, report))),
  );
  return [...sections, `Open reports: ${reports.length}`].join('\n\n');
}

export async function dismissReport(context: ServerContext, reportId: string): Promise<string> {
  await resolveReport(context, await requireReport(context, reportId));
  return `Dismissed report ${reportId}`;
}

/** Resolves the content's reports last, so that an interrupted removal stays listed. */
export async function removeReportedContent(
  context: ServerContext,
  reportId: string,
): Promise<string> {
  const { collectionPath, documentId, evidence } = await requireReport(context, reportId);
  if (!evidence) throw new OperatorError(`Report ${reportId} has no evidence; dismiss it instead`);
  await removeContent(context, { collectionPath, documentId, ownerId: evidence.authorId });

  const { docs } = await queryOpenReports(context).where('documentId', '==', documentId).get();
  // Each member of a conversation can report the other.
  const contentReports = docs.filter((snapshot) => {
    const report = snapshot.data();
    return (
      report.collectionPath === collectionPath && report.evidence?.authorId === evidence.authorId
    );
  });
  for (const snapshot of contentReports) await resolveReport(context, snapshot.data());
  return `Removed the reported content of ${collectionPath}/${documentId}. Resolved reports: ${contentReports.length}`;
}
