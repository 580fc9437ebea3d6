import type { GivenDose, Medication } from './medication';
import { getLocalInstant } from './schedule';

/** Twice a day from 1 March 2027, with no end. */
export function buildMedication(overrides?: Partial<Medication>): Medication {
  return {
    id: 'medication',
    ownerId: 'owner',
    dogId: 'dog',
    createdAt: 0,
    name: 'Ear drops',
    dose: '3 drops',
    schedule: { type: 'daily', times: ['08:00', '20:00'], startDate: '2027-03-01', endDate: null },
    givenDoses: [],
    ...overrides,
  };
}

export function buildGivenDose(date: string, time: string | null): GivenDose {
  const givenAt = getLocalInstant(date, time ?? '12:00');
  return { id: `dose-${givenAt}`, date, time, givenAt, isBySitter: false };
}
