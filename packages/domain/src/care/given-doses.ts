import { compact } from 'es-toolkit/array/compact';
import { sortBy } from 'es-toolkit/array/sortBy';
import type { HealthRecord } from '../health/health-record';
import { MAX_DAILY_TIME_COUNT, type GivenDose, type Medication } from './medication';

/** Three days of the fullest schedule. The health records hold the whole history. */
const MAX_GIVEN_DOSE_COUNT = 3 * MAX_DAILY_TIME_COUNT;

export function addGivenDose({ givenDoses }: Medication, dose: GivenDose): GivenDose[] {
  return sortBy([...givenDoses, dose], ['givenAt']).slice(-MAX_GIVEN_DOSE_COUNT);
}

export function removeGivenDose({ givenDoses }: Medication, doseId: string): GivenDose[] {
  return givenDoses.filter(({ id }) => id !== doseId);
}

/** For example "Ear drops · 3 drops". */
export function formatMedication({ name, dose }: Medication): string {
  return compact([name, dose]).join(' · ');
}

export function buildDoseRecord(medication: Medication, dose: GivenDose): HealthRecord {
  return {
    id: dose.id,
    ownerId: medication.ownerId,
    dogId: medication.dogId,
    createdAt: dose.givenAt,
    kind: 'medication',
    date: dose.date,
    note: formatMedication(medication),
    weightKg: null,
    attachmentUrl: null,
  };
}
