import { careGrantCollection, type CareGrant } from '@crosspaws/domain/care/care-grant';
import { addGivenDose, buildDoseRecord, removeGivenDose } from '@crosspaws/domain/care/given-doses';
import {
  medicationCollection,
  type deleteGivenDoseContract,
  type markDoseGivenContract,
  type Medication,
} from '@crosspaws/domain/care/medication';
import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import { joinIds } from '@crosspaws/domain/core/fields';
import { DAY_MS } from '@crosspaws/domain/core/time';
import { healthRecordCollection, type HealthRecord } from '@crosspaws/domain/health/health-record';
import type { Transaction } from 'firebase-admin/firestore';
import type { DocumentChange } from '../core/background';
import type { CallerContext, ServerContext } from '../core/context';
import { getDocumentRef, listData, requireData } from '../core/firestore';
import { queryDogRecords } from '../dogs/dog-queries';

/** Between `givenAt` and UTC midnight of `date`: a day, a late dose and any time zone's offset. */
const MAX_DOSE_DATE_DISTANCE_MS = 2 * DAY_MS;

/** The caller's grant, or null for the owner. Throws `forbidden` unless it is valid at `instant`. */
async function requireCareAccess(
  { db, uid }: CallerContext,
  transaction: Transaction,
  { ownerId, dogId }: Medication,
  instant: number,
): Promise<CareGrant | null> {
  if (uid === ownerId) return null;
  const grantRef = getDocumentRef(db, careGrantCollection, joinIds(ownerId, dogId, uid));
  const grant = (await transaction.get(grantRef)).data();
  if (!grant || grant.endAt <= instant) throw new CallableError('forbidden');
  return grant;
}

export async function markDoseGiven(
  context: CallerContext,
  { medicationId, ...input }: InputOf<typeof markDoseGivenContract>,
): Promise<void> {
  const { db, now } = context;
  const medicationRef = getDocumentRef(db, medicationCollection, medicationId);
  const recordRef = getDocumentRef(db, healthRecordCollection, input.id);
  const givenAt = Math.min(input.givenAt, now);
  if (Math.abs(givenAt - Date.parse(input.date)) > MAX_DOSE_DATE_DISTANCE_MS) {
    throw new CallableError('invalid-input');
  }

  await db.runTransaction(async (transaction) => {
    if ((await transaction.get(recordRef)).exists) return;
    const medication = requireData(await transaction.get(medicationRef));
    const grant = await requireCareAccess(context, transaction, medication, givenAt);
    const dose = { ...input, givenAt, isBySitter: grant !== null };

    transaction.create(recordRef, buildDoseRecord(medication, dose));
    transaction.update(medicationRef, { givenDoses: addGivenDose(medication, dose) });
  });
}

/** A sitter can delete only a dose that a sitter marked since their own grant began. */
export async function deleteGivenDose(
  context: CallerContext,
  { id, medicationId }: InputOf<typeof deleteGivenDoseContract>,
): Promise<void> {
  const { db, now } = context;
  const medicationRef = getDocumentRef(db, medicationCollection, medicationId);

  await db.runTransaction(async (transaction) => {
    const medication = (await transaction.get(medicationRef)).data();
    const dose = medication?.givenDoses.find((givenDose) => givenDose.id === id);
    if (!medication || !dose) return;
    const grant = await requireCareAccess(context, transaction, medication, now);
    if (grant && (!dose.isBySitter || dose.givenAt < grant.createdAt)) {
      throw new CallableError('forbidden');
    }

    transaction.delete(getDocumentRef(db, healthRecordCollection, id));
    transaction.update(medicationRef, { givenDoses: removeGivenDose(medication, id) });
  });
}

/** A dose follows its health record when the owner deletes that record or corrects its date. */
export async function syncGivenDose(
  { db }: ServerContext,
  { before, after }: DocumentChange<HealthRecord>,
): Promise<void> {
  if (before?.kind !== 'medication' || before.date === after?.date) return;
  const doseId = before.id;

  await db.runTransaction(async (transaction) => {
    const medication = listData(
      await transaction.get(queryDogRecords(db, medicationCollection, before)),
    ).find(({ givenDoses }) => givenDoses.some(({ id }) => id === doseId));
    if (!medication) return;
    const recordRef = getDocumentRef(db, healthRecordCollection, doseId);
    const date = (await transaction.get(recordRef)).data()?.date;
    const givenDoses = date
      ? medication.givenDoses.map((dose) => (dose.id === doseId ? { ...dose, date } : dose))
      : removeGivenDose(medication, doseId);
    transaction.update(getDocumentRef(db, medicationCollection, medication.id), { givenDoses });
  });
}
