import { settingsCollection, type Settings } from '@crosspaws/domain/account/settings';
import { defineCollection } from '@crosspaws/domain/core/collection';
import { calendarDateSchema } from '@crosspaws/domain/core/fields';
import { DAY_MS } from '@crosspaws/domain/core/time';
import { dogRecordSchema } from '@crosspaws/domain/dogs/dog-record';
import {
  getDueStatus,
  partitionDoses,
  REMINDER_LEAD_DAYS,
} from '@crosspaws/domain/health/dose-status';
import { vaccinationCollection, type Vaccination } from '@crosspaws/domain/health/vaccination';
import { differenceBy, uniq } from 'es-toolkit';
import type { ServerContext } from '../core/context';
import {
  fetchByIds,
  getCollection,
  getDocumentRef,
  iteratePages,
  listData,
} from '../core/firestore';
import { toLocalTime } from '../core/time-zone';
import { queryDogRecords, readDog, type DogKey } from '../dogs/dog-queries';
import { queueNotification } from '../notifications/queue-notification';
import { reviseNotifications, withdrawNotifications } from '../notifications/sync-notifications';

const DAYTIME_START_HOUR = 9;
const DAYTIME_END_HOUR = 20;

/** Marks the reminder of `dueAt` as sent, until it is withdrawn. `id` is the vaccination's id. */
export const vaccinationReminderCollection = defineCollection(
  'vaccinationReminders',
  dogRecordSchema.extend({ dueAt: calendarDateSchema }),
);

type DatedDose = Vaccination & { dueAt: string };

function toUtcDate(instant: number): string {
  return new Date(instant).toISOString().split('T')[0];
}

/** The rules accept a date such as 31 February, which `queueNotification` would throw on. */
function hasValidDueDate(dose: Vaccination): dose is DatedDose {
  return calendarDateSchema.safeParse(dose.dueAt).success;
}

function getCauseId({ id, dueAt }: Pick<Vaccination, 'id' | 'dueAt'>): string {
  return `${id}/${dueAt}`;
}

/** True on every day up to `dueAt`, so that a later run sends the reminder of a missed run. */
function isReminderTime(dueAt: string, { timeZone }: Settings, now: number): boolean {
  const localTime = toLocalTime(now, timeZone);
  const localHour = new Date(localTime).getUTCHours();
  if (localHour < DAYTIME_START_HOUR || localHour >= DAYTIME_END_HOUR) return false;
  const { type, dayCount } = getDueStatus(dueAt, toUtcDate(localTime));
  return type === 'due' && dayCount <= REMINDER_LEAD_DAYS;
}

async function selectDosesToRemind(
  { db, now }: ServerContext,
  doses: DatedDose[],
): Promise<DatedDose[]> {
  const doseIds = doses.map(({ id }) => id);
  const sentReminders = await fetchByIds(db, vaccinationReminderCollection, doseIds);
  const pendingDoses = differenceBy(doses, sentReminders, getCauseId);
  const ownerIds = uniq(pendingDoses.map(({ ownerId }) => ownerId));
  const ownerSettings = await fetchByIds(db, settingsCollection, ownerIds);
  return pendingDoses.filter(({ ownerId, dueAt }) => {
    const settings = ownerSettings.find(({ id }) => id === ownerId);
    return settings !== undefined && isReminderTime(dueAt, settings, now);
  });
}

/** Overlapping runs can both queue it; the notification pipeline delivers a `causeId` once. */
function queueReminder(context: ServerContext, dose: DatedDose): Promise<void> {
  const { db, now } = context;
  const { id, ownerId, dogId, vaccine, dueAt } = dose;
  const causeId = getCauseId(dose);
  return db.runTransaction(async (transaction) => {
    const dog = await readDog(db, dose, transaction);
    const doses = listData(await transaction.get(queryDogRecords(db, vaccinationCollection, dose)));
    const isCurrent = partitionDoses(doses).currentDoses.map(getCauseId).includes(causeId);
    if (!dog || !isCurrent) return;

    const reminderRef = getDocumentRef(db, vaccinationReminderCollection, id);
    transaction.set(reminderRef, { id, ownerId, dogId, dueAt, createdAt: now });
    queueNotification(context, transaction, {
      type: 'vaccination-due',
      params: { dogName: dog.name, vaccine, dueAt },
      causeId,
      actorId: null,
      target: { type: 'vaccination-card', id: dogId },
      audience: { uids: [ownerId] },
    });
  });
}

/** Withdraws the reminders of `dog` whose dose was deleted, superseded or given another `dueAt`. */
export async function syncSentReminders(context: ServerContext, dog: DogKey): Promise<void> {
  const { db } = context;
  const reminders = await queryDogRecords(db, vaccinationReminderCollection, dog).get();
  if (reminders.empty) return;

  const doses = listData(await queryDogRecords(db, vaccinationCollection, dog).get());
  const { currentDoses } = partitionDoses(doses);
  const target = { type: 'vaccination-card', id: dog.dogId } as const;
  for (const reminder of listData(reminders)) {
    const causeId = getCauseId(reminder);
    const currentDose = currentDoses.find((dose) => getCauseId(dose) === causeId);
    if (currentDose) {
      await reviseNotifications(context, { target, causeId }, { vaccine: currentDose.vaccine });
    } else {
      await withdrawNotifications(context, { target, causeId });
      await getDocumentRef(db, vaccinationReminderCollection, reminder.id).delete();
    }
  }
}

export async function sendVaccinationReminders(context: ServerContext): Promise<void> {
  const { db, now } = context;
  // An owner's calendar date is at most one day from the UTC date.
  const firstDueAt = toUtcDate(now - DAY_MS);
  const lastDueAt = toUtcDate(now + (REMINDER_LEAD_DAYS + 1) * DAY_MS);
  const upcomingDoses = getCollection(db, vaccinationCollection)
    .where('dueAt', '>=', firstDueAt)
    .where('dueAt', '<=', lastDueAt)
    .orderBy('dueAt');

  for await (const page of iteratePages(upcomingDoses)) {
    const doses = page.map((snapshot) => snapshot.data()).filter(hasValidDueDate);
    for (const dose of await selectDosesToRemind(context, doses)) {
      // The reminder of a new `dueAt` overwrites a marker that a delayed trigger would still need.
      await syncSentReminders(context, dose);
      await queueReminder(context, dose);
    }
  }
}
