import { profileCollection } from '@crosspaws/domain/account/profile';
import { settingsCollection } from '@crosspaws/domain/account/settings';
import { DAY_MS, HOUR_MS } from '@crosspaws/domain/core/time';
import { vaccinationCollection } from '@crosspaws/domain/health/vaccination';
import { getDocumentRef } from '@crosspaws/functions/core/firestore';
import { fromLocalTime } from '@crosspaws/functions/core/time-zone';
import {
  sendVaccinationReminders,
  vaccinationReminderCollection,
} from '@crosspaws/functions/health/vaccination-reminders';
import { readDocument, writeDocument, getAdminDb } from '../../support/admin';
import { buildProfile, buildSettings } from '../../support/documents';
import { createVaccination } from '../../support/fixtures/health';
import { listNotifications, listNotifiedUids } from '../../support/fixtures/notifications';
import { createId } from '../../support/ids';
import { createDog } from '../../support/owners';
import { createTestContext } from '../../support/server-context';
import { waitUntil } from '../../support/wait-until';

/** In the past, but recent enough that no reminder has expired from the inbox. */
const DUE_AT = toUtcDate(Date.now() - 3 * DAY_MS);
const BOOSTER = { vaccine: 'rabies', givenAt: '2025-03-01' };

function toUtcDate(instant: number): string {
  return new Date(instant).toISOString().slice(0, 10);
}

async function createDueDose(timeZone = 'UTC', dueAt = DUE_AT) {
  const uid = createId();
  await writeDocument(profileCollection, buildProfile(uid));
  await writeDocument(settingsCollection, buildSettings(uid, { timeZone }));
  const dog = await createDog({ uid });
  return {
    uid,
    dog,
    dose: await createVaccination(dog, { dueAt }),
    listRecipients: () => listNotifiedUids(dog.id, 'vaccination-due'),
    runJob(daysBeforeDue: number, localHour: number) {
      const localTime = Date.parse(dueAt) - daysBeforeDue * DAY_MS + localHour * HOUR_MS;
      return sendVaccinationReminders(
        createTestContext({ now: fromLocalTime(localTime, timeZone) }),
      );
    },
  };
}

describe.each(['Pacific/Honolulu', 'Pacific/Tongatapu'])('in %s', (timeZone) => {
  test.each([
    ['at 09:00, 7 days before', 7, 9],
    ['the next day after missed runs', 6, 12],
    ['at 19:00 on the due date after missed runs', 0, 19],
  ])('reminds the owner %s', async (_description, daysBeforeDue, localHour) => {
    const { uid, runJob, listRecipients } = await createDueDose(timeZone);

    await runJob(daysBeforeDue, localHour);

    expect(await listRecipients()).toEqual([uid]);
  });

  test.each([
    ['8 days before', 8, 19],
    ['before 09:00', 7, 8],
    ['from 20:00', 7, 20],
    ['after the due date', -1, 9],
  ])('sends nothing %s', async (_description, daysBeforeDue, localHour) => {
    const { runJob, listRecipients } = await createDueDose(timeZone);

    await runJob(daysBeforeDue, localHour);

    expect(await listRecipients()).toEqual([]);
  });
});

test('reminds once when runs overlap', async () => {
  const { uid, runJob, listRecipients } = await createDueDose();

  await Promise.all([runJob(7, 9), runJob(7, 9)]);

  expect(await listRecipients()).toEqual([uid]);
});

test('does not queue a sent reminder again', async () => {
  const { uid, dose, runJob, listRecipients } = await createDueDose();
  await runJob(7, 9);
  const sentReminder = await readDocument(vaccinationReminderCollection, dose.id);

  await runJob(6, 9);

  expect(await readDocument(vaccinationReminderCollection, dose.id)).toEqual(sentReminder);
  expect(await listRecipients()).toEqual([uid]);
});

test('replaces the reminder of a changed due date', async () => {
  const { dog, dose, runJob } = await createDueDose();
  await runJob(7, 9);
  const dueAt = toUtcDate(Date.parse(DUE_AT) + DAY_MS);
  await createVaccination(dog, { ...dose, dueAt });

  await runJob(6, 9);

  expect(await listNotifications(dog.id)).toMatchObject([{ params: { dueAt } }]);
});

test('sends nothing for a superseded dose', async () => {
  const { dog, runJob, listRecipients } = await createDueDose();
  await createVaccination(dog, BOOSTER);

  await runJob(7, 9);

  expect(await listRecipients()).toEqual([]);
});

test("continues after another user's impossible due date", async () => {
  await createDueDose('UTC', '2025-02-31');
  const { dose, runJob } = await createDueDose('UTC', '2025-03-04');

  await runJob(7, 9);

  expect(await readDocument(vaccinationReminderCollection, dose.id)).toBeDefined();
});

describe('a sent reminder', () => {
  async function createRemindedDose() {
    const dueDose = await createDueDose();
    await dueDose.runJob(7, 9);
    expect(await dueDose.listRecipients()).toEqual([dueDose.uid]);
    const doseRef = getDocumentRef(getAdminDb(), vaccinationCollection, dueDose.dose.id);
    return { ...dueDose, doseRef };
  }

  test('leaves the inbox when a booster is recorded', async () => {
    const { dog, listRecipients } = await createRemindedDose();

    await createVaccination(dog, BOOSTER);

    await waitUntil(async () => expect(await listRecipients()).toEqual([]));
  });

  test('leaves the inbox when a booster is recorded after the due date', async () => {
    const { dog, runJob, listRecipients } = await createRemindedDose();
    await runJob(-2, 9);

    await createVaccination(dog, BOOSTER);

    await waitUntil(async () => expect(await listRecipients()).toEqual([]));
  });

  test('leaves the inbox when its vaccination is deleted', async () => {
    const { doseRef, listRecipients } = await createRemindedDose();

    await doseRef.delete();

    await waitUntil(async () => expect(await listRecipients()).toEqual([]));
  });

  test.each(['2124-03-01', null])('leaves the inbox when dueAt becomes %s', async (dueAt) => {
    const { doseRef, listRecipients } = await createRemindedDose();

    await doseRef.update({ dueAt });

    await waitUntil(async () => expect(await listRecipients()).toEqual([]));
  });

  test("stays after another vaccine's booster", async () => {
    const { dog, runJob } = await createRemindedDose();
    await createVaccination(dog, { vaccine: 'Lepto', dueAt: DUE_AT });
    await runJob(7, 10);

    await createVaccination(dog, BOOSTER);

    await waitUntil(async () =>
      expect(await listNotifications(dog.id)).toMatchObject([{ params: { vaccine: 'Lepto' } }]),
    );
  });

  test("quotes a renamed vaccine's new name", async () => {
    const { dog, doseRef } = await createRemindedDose();

    await doseRef.update({ vaccine: 'Lepto' });

    await waitUntil(async () =>
      expect(await listNotifications(dog.id)).toMatchObject([{ params: { vaccine: 'Lepto' } }]),
    );
  });
});
