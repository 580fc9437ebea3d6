import { healthRecordCollection } from '@crosspaws/domain/health/health-record';
import { createScheduledJob, createWriteTrigger } from '../core/background';
import type { ServicesProvider } from '../core/services';
import { removeReplacedMedia } from '../dogs/owned-documents';
import { sendVaccinationReminders } from './vaccination-reminders';

export function createHealthFunctions(getServices: ServicesProvider) {
  return {
    removeAttachmentFile: createWriteTrigger(
      getServices,
      healthRecordCollection,
      (context, change) =>
        removeReplacedMedia(
          context,
          healthRecordCollection,
          change,
          (record) => record.attachmentUrl,
        ),
    ),
    sendVaccinationReminders: createScheduledJob(
      getServices,
      'every 60 minutes',
      sendVaccinationReminders,
    ),
  };
}
