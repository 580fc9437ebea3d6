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
import { z } from 'zod';
import type { ServerContext } from '../core/context';
import {
  deleteMatches,
  fetchByIds,
  getCollection,
  getDocumentRef,
  iteratePages,
  listData,
} from '../core/firestore';
import { toLocalTime } from '../core/time-zone';
import { queryDogRecords, readDog } from '../dogs/dog-queries';
import { queueNotification } from '../notifications/queue-notification';
import { reviseNotifications, withdrawNotifications } from '../notifications/sync-notifications';

const DAYTIME_START_HOUR = 9;
const DAYTIME_END_HOUR = 20;

/** Marks the reminder that quotes `vaccine` and `dueAt` as sent. `id` is the vaccination's id. */
export const vaccinationReminderCollection = defineCollection(
  'vaccinationReminders',
  dogRecordSchema.extend({
    dueAt: calendarDateSchema,
    vaccine: z.string().nullable().default(null),
  }),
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
    transaction.set(reminderRef, { id, ownerId, dogId, vaccine, dueAt, createdAt: now });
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

/** A vaccination has no trigger, so each run looks for those that were deleted or edited. */
async function syncSentReminders(context: ServerContext): Promise<void> {
  const reminders = getCollection(context.db, vaccinationReminderCollection);
  for await (const page of iteratePages(reminders)) {
    const doses = await fetchByIds(
      context.db,
      vaccinationCollection,
      page.map(({ id }) => id),
    );
    for (const snapshot of page) {
      const reminder = snapshot.data();
      const causeId = getCauseId(reminder);
      const target = { type: 'vaccination-card', id: reminder.dogId } as const;
      const vaccine = doses.find((dose) => getCauseId(dose) === causeId)?.vaccine;
      if (vaccine === undefined) {
        await withdrawNotifications(context, { target, causeId });
        await snapshot.ref.delete();
      } else if (vaccine !== reminder.vaccine) {
        await reviseNotifications(context, { target, causeId }, { vaccine });
        await snapshot.ref.update({ vaccine });
      }
    }
  }
}

export async function sendVaccinationReminders(context: ServerContext): Promise<void> {
  const { db, now } = context;
  // Runs first, because the reminder for a new `dueAt` overwrites the marker of the previous one.
  await syncSentReminders(context);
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
      await queueReminder(context, dose);
    }
  }
  await deleteMatches(
    getCollection(db, vaccinationReminderCollection).where('dueAt', '<', firstDueAt),
  );
}
