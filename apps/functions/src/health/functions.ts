import { healthRecordCollection, type HealthRecord } from '@crosspaws/domain/health/health-record';
import { createScheduledJob, createWriteTrigger, type DocumentChange } from '../core/background';
import type { ServerContext } from '../core/context';
import type { ServicesProvider } from '../core/services';
import { removeReplacedMedia } from '../media/document-media';
import { sendVaccinationReminders } from './vaccination-reminders';

function removeAttachmentFile(
  context: ServerContext,
  change: DocumentChange<HealthRecord>,
): Promise<void> {
  return removeReplacedMedia(context, healthRecordCollection, change, (record) => ({
    ownerId: record.ownerId,
    urls: [record.attachmentUrl],
  }));
}

export function createHealthFunctions(getServices: ServicesProvider) {
  return {
    removeAttachmentFile: createWriteTrigger(
      getServices,
      healthRecordCollection,
      removeAttachmentFile,
    ),
    sendVaccinationReminders: createScheduledJob(
      getServices,
      'every 60 minutes',
      sendVaccinationReminders,
    ),
  };
}
