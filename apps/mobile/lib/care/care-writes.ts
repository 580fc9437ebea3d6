import {
  careCardCollection,
  updateCareCardContract,
  type CareCard,
  type CareCardDetails,
} from '@crosspaws/domain/care/care-card';
import { addGivenDose, buildDoseRecord, removeGivenDose } from '@crosspaws/domain/care/given-doses';
import {
  deleteGivenDoseContract,
  markDoseGivenContract,
  medicationCollection,
  type GivenDose,
  type Medication,
  type MedicationDetails,
} from '@crosspaws/domain/care/medication';
import { toCalendarDate } from '@crosspaws/domain/core/calendar-date';
import { getChanges } from '@crosspaws/domain/core/changes';
import { healthRecordCollection } from '@crosspaws/domain/health/health-record';
import { randomUUID } from 'expo-crypto';
import { getServerNow } from '../clock/server-clock';
import { createDogRecord, type DogKey } from '../dogs/dog-records';
import { i18n } from '../i18n/i18n';
import {
  buildCallWrite,
  buildDocumentWrite,
  describeCreation,
  describeDeletion,
  describeUpdate,
  type Write,
} from '../offline/write';

/** Creates a medication when `initialMedication` is null. */
export function buildMedicationSave(
  dog: DogKey,
  initialMedication: Medication | null,
  details: MedicationDetails,
): Write {
  const change = initialMedication
    ? describeUpdate(
        medicationCollection,
        initialMedication.id,
        getChanges(initialMedication, details),
      )
    : describeCreation(medicationCollection, {
        ...createDogRecord(dog),
        ...details,
        givenDoses: [],
      });
  return buildDocumentWrite(change, {
    title: i18n.t('writes.saveMedication', { ns: 'care', name: details.name }),
    text: details.dose,
  });
}

export function buildMedicationDeletion({ id, name }: Medication): Write {
  return buildDocumentWrite(describeDeletion(medicationCollection, id), {
    title: i18n.t('writes.deleteMedication', { ns: 'care', name }),
  });
}

/** Only a daily dose keeps the date of its `slot`; any other dose is dated today. */
export function buildGivenDoseCreation(
  uid: string,
  medication: Medication,
  slot?: Pick<GivenDose, 'date' | 'time'>,
): Write {
  const givenAt = getServerNow();
  const { date, time } = slot?.time ? slot : { date: toCalendarDate(givenAt), time: null };
  const input = { id: randomUUID(), date, time, givenAt };
  const dose = { ...input, isBySitter: uid !== medication.ownerId };
  return buildCallWrite(
    markDoseGivenContract,
    { ...input, medicationId: medication.id },
    {
      title: i18n.t('writes.markGiven', { ns: 'care', name: medication.name }),
      isKeptOnDeletion: true,
      optimisticUpdates: [
        describeCreation(healthRecordCollection, buildDoseRecord(medication, dose)),
        describeUpdate(medicationCollection, medication.id, {
          givenDoses: addGivenDose(medication, dose),
        }),
      ],
    },
  );
}

export function buildGivenDoseDeletion(medication: Medication, { id }: GivenDose): Write {
  return buildCallWrite(
    deleteGivenDoseContract,
    { id, medicationId: medication.id },
    {
      title: i18n.t('writes.markNotGiven', { ns: 'care', name: medication.name }),
      isKeptOnDeletion: true,
      optimisticUpdates: [
        describeDeletion(healthRecordCollection, id),
        describeUpdate(medicationCollection, medication.id, {
          givenDoses: removeGivenDose(medication, id),
        }),
      ],
    },
  );
}

export function buildCareCardUpdate(
  initialCard: CareCard,
  details: CareCardDetails,
  dogName: string,
): Write {
  const changes = getChanges(initialCard, details);
  return buildCallWrite(
    updateCareCardContract,
    { dogId: initialCard.dogId, changes },
    {
      title: i18n.t('writes.saveCard', { ns: 'care', name: dogName }),
      text: Object.values(changes).join('\n'),
      optimisticUpdates: [
        describeUpdate(careCardCollection, initialCard.id, changes),
        // Applies only while the dog has no stored card.
        describeCreation(careCardCollection, { ...initialCard, ...details }),
      ],
    },
  );
}
