import { healthRecordCollection, type HealthRecord } from '@crosspaws/domain/health/health-record';
import { vaccinationCollection, type Vaccination } from '@crosspaws/domain/health/vaccination';
import { syncGivenDose } from '../care/given-doses';
import { createScheduledJob, createWriteTrigger, type DocumentChange } from '../core/background';
import type { ServerContext } from '../core/context';
import type { ServicesProvider } from '../core/services';
import { removeReplacedMedia } from '../media/document-media';
import { sendVaccinationReminders, syncSentReminders } from './vaccination-reminders';

async function syncHealthRecord(
  context: ServerContext,
  change: DocumentChange<HealthRecord>,
): Promise<void> {
  await syncGivenDose(context, change);
  await removeReplacedMedia(context, healthRecordCollection, change, (record) => ({
    ownerId: record.ownerId,
    urls: [record.attachmentUrl],
  }));
}

async function syncVaccination(
  context: ServerContext,
  { before, after }: DocumentChange<Vaccination>,
): Promise<void> {
  const dose = after ?? before;
  if (dose) await syncSentReminders(context, dose);
}

export function createHealthFunctions(getServices: ServicesProvider) {
  return {
    syncHealthRecord: createWriteTrigger(getServices, healthRecordCollection, syncHealthRecord),
    syncVaccination: createWriteTrigger(getServices, vaccinationCollection, syncVaccination),
    sendVaccinationReminders: createScheduledJob(
      getServices,
      'every 60 minutes',
      sendVaccinationReminders,
    ),
  };
}
