import { getPairId, joinIds } from '@crosspaws/domain/core/fields';
import { friendshipCollection } from '@crosspaws/domain/friends/friendship';
import {
  reportAbuseContract,
  reportReceiptCollection,
  type AbuseReportDetails,
  type ReportReceipt,
} from '@crosspaws/domain/moderation/abuse-report';
import { blockCollection, setBlockContract, type Block } from '@crosspaws/domain/moderation/block';
import { i18n } from '../i18n/i18n';
import { buildCallWrite, describeCreation, describeDeletion, type Write } from '../offline/write';

export function buildBlockCreation(block: Block, name: string): Write {
  return buildCallWrite(
    setBlockContract,
    { ownerId: block.blockedId, isBlocked: true },
    {
      title: i18n.t('block.action', { ns: 'moderation', name }),
      optimisticUpdates: [
        describeCreation(blockCollection, block),
        describeDeletion(friendshipCollection, getPairId(block.blockerId, block.blockedId)),
      ],
    },
  );
}

export function buildBlockDeletion(uid: string, ownerId: string, name: string): Write {
  return buildCallWrite(
    setBlockContract,
    { ownerId, isBlocked: false },
    {
      title: i18n.t('unblock.action', { ns: 'moderation', name }),
      optimisticUpdates: [describeDeletion(blockCollection, joinIds(uid, ownerId))],
    },
  );
}

export function buildAbuseReportCreation(
  receipt: ReportReceipt,
  details: AbuseReportDetails,
  seenText: string,
): Write {
  const { id, ownerId, collectionPath, documentId } = receipt;
  return buildCallWrite(
    reportAbuseContract,
    { id, ownerId, collectionPath, documentId, ...details, seenText },
    {
      title: i18n.t('report.write', { ns: 'moderation' }),
      text: details.note,
      optimisticUpdates: [describeCreation(reportReceiptCollection, receipt)],
      isKeptOnDeletion: true,
    },
  );
}
