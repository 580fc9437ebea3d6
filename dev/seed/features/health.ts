import { toCalendarDate } from '@crosspaws/domain/core/calendar-date';
import { healthRecordCollection, type HealthRecord } from '@crosspaws/domain/health/health-record';
import { vaccinationCollection } from '@crosspaws/domain/health/vaccination';
import { getCollection } from '@crosspaws/functions/core/firestore';
import { addDays } from 'date-fns/addDays';
import { subYears } from 'date-fns/subYears';
import { drawSeedDog } from '../dog-portraits';
import type { SeedContext } from '../seed-context';

interface SeedRecord extends Pick<HealthRecord, 'dogId' | 'kind'> {
  daysAgo: number;
  note?: string;
  weightKg?: number;
  hasPhoto?: boolean;
}

const OWNER_ID = 'ana';

const RECORDS: SeedRecord[] = [
  { dogId: 'biscuit', kind: 'weight', daysAgo: 4, weightKg: 28.4 },
  {
    dogId: 'biscuit',
    kind: 'medication',
    daysAgo: 12,
    note: 'Flea and tick tablet, with dinner. Repeat every month.',
  },
  { dogId: 'biscuit', kind: 'medication', daysAgo: 56, note: 'Ear drops, twice a day for a week.' },
  {
    dogId: 'biscuit',
    kind: 'visit',
    daysAgo: 57,
    hasPhoto: true,
    note: 'Itchy left ear after swimming at Playa Ramírez. Mild infection.',
  },
  { dogId: 'biscuit', kind: 'weight', daysAgo: 58, weightKg: 28.1 },
  { dogId: 'biscuit', kind: 'weight', daysAgo: 120, weightKg: 27.9 },
  { dogId: 'biscuit', kind: 'weight', daysAgo: 185, weightKg: 27, note: 'Changed to a new food.' },
  { dogId: 'biscuit', kind: 'weight', daysAgo: 250, weightKg: 27.2 },
  { dogId: 'biscuit', kind: 'weight', daysAgo: 320, weightKg: 26.6 },
  { dogId: 'luna', kind: 'visit', daysAgo: 30, note: 'Senior check-up. Teeth cleaned.' },
  { dogId: 'luna', kind: 'weight', daysAgo: 30, weightKg: 17.2 },
];

/** Each dose was given one year before it is due. */
const DOSES = [
  { dogId: 'biscuit', vaccine: 'Leptospirosis', daysUntilDue: 7 },
  { dogId: 'biscuit', vaccine: 'Rabies', daysUntilDue: 180 },
  { dogId: 'biscuit', vaccine: 'DHPP', daysUntilDue: 245 },
  { dogId: 'biscuit', vaccine: 'Rabies', daysUntilDue: -190 },
  { dogId: 'luna', vaccine: 'Kennel cough', daysUntilDue: -12 },
  { dogId: 'luna', vaccine: 'Rabies', daysUntilDue: 335 },
];

async function seedRecords({ db, now, uploadPhoto }: SeedContext): Promise<void> {
  for (const [index, { daysAgo, hasPhoto, ...details }] of RECORDS.entries()) {
    const id = `health-record-${index}`;
    const attachmentUrl = hasPhoto
      ? await uploadPhoto(OWNER_ID, await drawSeedDog(details.dogId), 'attachment')
      : null;
    const date = toCalendarDate(addDays(now, -daysAgo));
    await getCollection(db, healthRecordCollection)
      .doc(id)
      .set({
        id,
        ownerId: OWNER_ID,
        createdAt: now,
        date,
        attachmentUrl,
        note: '',
        weightKg: null,
        ...details,
      });
  }
}

async function seedDoses({ db, now }: SeedContext): Promise<void> {
  for (const [index, { daysUntilDue, ...details }] of DOSES.entries()) {
    const id = `vaccination-${index}`;
    const dueDate = addDays(now, daysUntilDue);
    await getCollection(db, vaccinationCollection)
      .doc(id)
      .set({
        ...details,
        id,
        ownerId: OWNER_ID,
        createdAt: now,
        givenAt: toCalendarDate(subYears(dueDate, 1)),
        dueAt: toCalendarDate(dueDate),
      });
  }
}

export async function seedFeature(seed: SeedContext): Promise<void> {
  await Promise.all([seedRecords(seed), seedDoses(seed)]);
}
