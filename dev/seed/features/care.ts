import type { CareCardDetails } from '@crosspaws/domain/care/care-card';
import { medicationCollection, type Medication } from '@crosspaws/domain/care/medication';
import { addCalendarDays, listOpenDoses } from '@crosspaws/domain/care/schedule';
import { toCalendarDate } from '@crosspaws/domain/core/calendar-date';
import { MINUTE_MS } from '@crosspaws/domain/core/time';
import { markDoseGiven } from '@crosspaws/functions/care/given-doses';
import { updateCareCard } from '@crosspaws/functions/care/update-care-card';
import { getDocumentRef } from '@crosspaws/functions/core/firestore';
import type { SeedContext } from '../seed-context';

type SeedMedication = Omit<Medication, 'createdAt' | 'givenDoses'>;

const DOSE_DELAY_MS = 5 * MINUTE_MS;

const CARE_CARDS: { ownerId: string; dogId: string; changes: Partial<CareCardDetails> }[] = [
  {
    ownerId: 'ana',
    dogId: 'biscuit',
    changes: {
      food: 'One cup at 8 am and 6 pm. No chicken.',
      vetName: 'Veterinaria del Parque',
      vetPhone: '2000 0142',
      emergencyName: 'Gabriela',
      emergencyPhone: '090 000 117',
      microchip: '900 000 000 000 001',
    },
  },
  {
    ownerId: 'gabriela',
    dogId: 'pipa',
    changes: {
      food: 'Half a cup, morning and evening. She will ask for more.',
      vetName: 'Dra. Pereira',
      vetPhone: '2000 0178',
      notes: 'Carry her on stairs, and don’t let her jump off the sofa.',
    },
  },
];

function listMedications(today: string): SeedMedication[] {
  return [
    {
      id: 'biscuit-ear-drops',
      ownerId: 'ana',
      dogId: 'biscuit',
      name: 'Ear drops',
      dose: '3 drops',
      schedule: {
        type: 'daily',
        times: ['08:00', '20:00'],
        startDate: today,
        endDate: addCalendarDays(today, 21),
      },
    },
    {
      id: 'biscuit-flea-tablet',
      ownerId: 'ana',
      dogId: 'biscuit',
      name: 'Flea and tick tablet',
      dose: 'One, with dinner',
      schedule: {
        type: 'months',
        intervalCount: 1,
        time: '18:00',
        startDate: addCalendarDays(today, 19),
      },
    },
    {
      id: 'pipa-back-tablet',
      ownerId: 'gabriela',
      dogId: 'pipa',
      name: 'Joint tablet',
      dose: 'With breakfast',
      schedule: { type: 'daily', times: ['07:30'], startDate: today, endDate: null },
    },
  ];
}

/** Also marks those of today's doses whose time has passed. */
async function seedMedication(seed: SeedContext, details: SeedMedication): Promise<void> {
  const medicationRef = getDocumentRef(seed.db, medicationCollection, details.id);
  if ((await medicationRef.get()).exists) return;
  const medication = { ...details, createdAt: seed.now, givenDoses: [] };
  await medicationRef.set(medication);

  for (const { date, time, dueAt } of listOpenDoses(medication, toCalendarDate(seed.now), 1)) {
    const givenAt = dueAt + DOSE_DELAY_MS;
    if (givenAt > seed.now) return;
    await markDoseGiven(seed.getCallerContext(details.ownerId, givenAt), {
      id: `${details.id}-${dueAt}`,
      medicationId: details.id,
      date,
      time,
      givenAt,
    });
  }
}

export async function seedFeature(seed: SeedContext): Promise<void> {
  for (const medication of listMedications(toCalendarDate(seed.now))) {
    await seedMedication(seed, medication);
  }
  for (const { ownerId, ...input } of CARE_CARDS) {
    await updateCareCard(seed.getCallerContext(ownerId, seed.now), input);
  }
}
