import { MAX_LIST_LIMIT } from '@crosspaws/domain/core/collection';
import {
  reportReceiptCollection,
  type ReportReceipt,
} from '@crosspaws/domain/moderation/abuse-report';
import type { ListQuery } from '../firebase/live-query';

export function getReportReceiptsQuery(uid: string): ListQuery<ReportReceipt> {
  return {
    collection: reportReceiptCollection,
    filters: [['reporterId', '==', uid]],
    limit: MAX_LIST_LIMIT,
    cacheKey: 'report-receipts',
  };
}
