import { formatMedication } from '@crosspaws/domain/care/given-doses';
import type { Medication } from '@crosspaws/domain/care/medication';
import {
  addCalendarDays,
  getLocalInstant,
  listOpenDoses,
  type Dose,
} from '@crosspaws/domain/care/schedule';
import { toCalendarDate } from '@crosspaws/domain/core/calendar-date';
import { idSchema } from '@crosspaws/domain/core/fields';
import { groupBy } from 'es-toolkit/array/groupBy';
import { partition } from 'es-toolkit/array/partition';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniq } from 'es-toolkit/array/uniq';
import { range } from 'es-toolkit/math/range';
import { z } from 'zod';
import {
  MAX_PENDING_REMINDER_COUNT,
  type Reminder,
} from '../../services/notifications/notification-service';
import { i18n } from '../i18n/i18n';
import { isInCareOn, type CaredDog } from './cared-dog';

/** An interval dose reminds on this many days in a row, unless it is marked given. */
const INTERVAL_REMINDER_DAY_COUNT = 3;

/** The data of a reminder, as the app receives it with a tap. */
export const reminderDataSchema = z.object({ caredDogId: idSchema });

export interface DogMedications {
  dog: CaredDog;
  medications: Medication[];
}

function listRemindedDoses(medication: Medication, fromDate: string): Dose[] {
  const { schedule } = medication;
  // More days than the limit, so that the reminders of a longer course are recognised as cut.
  const doses = listOpenDoses(medication, fromDate, MAX_PENDING_REMINDER_COUNT + 3);
  if (!schedule || schedule.type === 'daily') return doses;

  const [dose] = doses;
  return range(INTERVAL_REMINDER_DAY_COUNT).map((dayIndex) => {
    const date = addCalendarDays(dose.date > fromDate ? dose.date : fromDate, dayIndex);
    return { ...dose, date, dueAt: getLocalInstant(date, schedule.time) };
  });
}

/** One reminder per time, which names every medication that is due then. */
function listDogReminders({ dog, medications }: DogMedications, now: number): Reminder[] {
  const yesterday = addCalendarDays(toCalendarDate(now), -1);
  const sittingDates = dog.grant?.sittings.map(({ fromDate }) => fromDate) ?? [];
  const doses = [yesterday, ...sittingDates.filter((date) => date > yesterday)]
    .flatMap((date) => medications.flatMap((medication) => listRemindedDoses(medication, date)))
    .filter(({ date }) => isInCareOn(dog, date));
  const title = i18n.t('reminder.title', { ns: 'care', name: dog.name });

  return Object.values(groupBy(doses, ({ dueAt }) => dueAt)).map((group) => ({
    id: `${dog.id}/${group[0].dueAt}`,
    fireAt: group[0].dueAt,
    title,
    body: uniq(group.map(({ medication }) => formatMedication(medication))).join('\n'),
    data: { caredDogId: dog.id },
  }));
}

/**
 * The reminders of the doses that are not given: those since yesterday, which stay on screen, and
 * as many later ones as the system keeps. The last of a cut list asks the user to open the app.
 */
export function listReminders(dogs: DogMedications[], now: number): Reminder[] {
  const reminders = dogs.flatMap((dog) => listDogReminders(dog, now));
  const [pastReminders, laterReminders] = partition(
    sortBy(reminders, ['fireAt']),
    ({ fireAt }) => fireAt <= now,
  );
  if (laterReminders.length <= MAX_PENDING_REMINDER_COUNT) {
    return [...pastReminders, ...laterReminders];
  }

  const lastIndex = MAX_PENDING_REMINDER_COUNT - 1;
  const lastReminder = laterReminders[lastIndex];
  const body = `${lastReminder.body}\n${i18n.t('reminder.last', { ns: 'care' })}`;
  return [...pastReminders, ...laterReminders.slice(0, lastIndex), { ...lastReminder, body }];
}
