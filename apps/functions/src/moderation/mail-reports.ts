import type { RateLimit } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import { MINUTE_MS } from '@crosspaws/domain/core/time';
import type { ServerContext } from '../core/context';
import { listData, queryByField } from '../core/firestore';
import { enforceRateLimit } from '../core/rate-limit';
import { abuseReportCollection, type AbuseReport } from './abuse-report';

const MAIL_RATE_LIMIT: RateLimit = { maxCount: 1, windowMs: 15 * MINUTE_MS };
const MAX_REPORTS_PER_MAIL = 200;

/** Quotes nothing that a user wrote, because a mailbox outlasts the deletion of an account. */
function formatMail(reports: AbuseReport[]) {
  const lines = reports.map(
    ({ id, reason, collectionPath }) => `${id}  ${reason}  ${collectionPath}`,
  );
  return {
    subject: `New Crosspaws abuse reports: ${reports.length}`,
    text: [...lines, '', 'Read them with: npm run operator -- <project id> reports'].join('\n'),
  };
}

/** Reports that arrive past the rate limit or during a mail outage are in the next mail. */
export async function mailNewReports(context: ServerContext): Promise<void> {
  const { db, mailSender, operatorEmail } = context;
  const snapshot = await queryByField(db, abuseReportCollection, 'isMailPending', true)
    .limit(MAX_REPORTS_PER_MAIL)
    .get();
  if (snapshot.empty) return;
  try {
    await enforceRateLimit(context, 'operator-mail', MAIL_RATE_LIMIT);
  } catch (error) {
    if (error instanceof CallableError && error.code === 'rate-limited') return;
    throw error;
  }

  await mailSender.send({ to: operatorEmail, ...formatMail(listData(snapshot)) });
  const batch = db.batch();
  for (const { ref } of snapshot.docs) batch.update(ref, { isMailPending: false });
  await batch.commit();
}
