import { careCardCollection } from '@crosspaws/domain/care/care-card';
import { medicationCollection, type Medication } from '@crosspaws/domain/care/medication';
import { joinIds } from '@crosspaws/domain/core/fields';
import { DAY_MS } from '@crosspaws/domain/core/time';
import { healthRecordCollection } from '@crosspaws/domain/health/health-record';
import { deleteGivenDose, markDoseGiven } from '@crosspaws/functions/care/given-doses';
import { updateCareCard } from '@crosspaws/functions/care/update-care-card';
import { getAdminDb, readDocument } from '../../support/admin';
import { buildDoseInput, createCareData, markDose } from '../../support/fixtures/care';
import { acceptSitter, offerSitting, requestSitter } from '../../support/fixtures/sit-requests';
import { createOwner, type TestOwner } from '../../support/owners';
import { createCallerContext } from '../../support/server-context';
import { waitUntil } from '../../support/wait-until';

const AFTER_SITTING = Date.now() + 7 * DAY_MS;

let owner: TestOwner;
let sitter: TestOwner;
let medication: Medication;

async function readGivenDoses() {
  return (await readDocument(medicationCollection, medication.id))?.givenDoses;
}

beforeAll(async () => {
  [owner, sitter] = await Promise.all([createOwner(), createOwner()]);
});

beforeEach(async () => {
  ({ medication } = await createCareData(owner));
});

describe('a dose', () => {
  test('is stored once when its call is retried', async () => {
    const input = await markDose(owner, medication.id);

    await markDoseGiven(createCallerContext(owner.uid), input);

    expect(await readGivenDoses()).toHaveLength(1);
  });

  test('cannot be marked without a grant', async () => {
    await expect(markDose(sitter, medication.id)).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('cannot be dated far from its givenAt', async () => {
    const input = { ...buildDoseInput(medication.id), date: '2127-01-01' };

    await expect(markDoseGiven(createCallerContext(owner.uid), input)).rejects.toMatchObject({
      code: 'invalid-input',
    });
  });

  test('is removed with its health record', async () => {
    const { id } = await markDose(owner, medication.id);

    await getAdminDb().doc(`healthRecords/${id}`).delete();

    await waitUntil(async () => expect(await readGivenDoses()).toEqual([]));
  });
});

test('the care card merges the edits of two phones', async () => {
  const { dogId } = medication;

  await updateCareCard(createCallerContext(owner.uid), { dogId, changes: { vetName: 'Dr Sosa' } });

  expect(await readDocument(careCardCollection, joinIds(owner.uid, dogId))).toMatchObject({
    food: 'No chicken.',
    vetName: 'Dr Sosa',
  });
});

describe('the sitter', () => {
  beforeEach(async () => {
    const { id } = await requestSitter(owner, { dogIds: [medication.dogId] });
    await offerSitting(sitter, id);
    await acceptSitter(owner, id, sitter);
  });

  test("writes a dose to the owner's health records", async () => {
    const { id } = await markDose(sitter, medication.id);

    expect(await readDocument(healthRecordCollection, id)).toMatchObject({
      ownerId: owner.uid,
      kind: 'medication',
      note: 'Ear drops · 3 drops',
    });
  });

  test('delivers a dose of the sitting after its end', async () => {
    await markDoseGiven(
      createCallerContext(sitter.uid, { now: AFTER_SITTING }),
      buildDoseInput(medication.id),
    );

    expect(await readGivenDoses()).toHaveLength(1);
  });

  test('cannot mark a dose given after the sitting', async () => {
    const context = createCallerContext(sitter.uid, { now: AFTER_SITTING });

    await expect(
      markDoseGiven(context, buildDoseInput(medication.id, AFTER_SITTING)),
    ).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('deletes their own dose with its record', async () => {
    const input = await markDose(sitter, medication.id);

    await deleteGivenDose(createCallerContext(sitter.uid), input);

    expect(await readGivenDoses()).toEqual([]);
    expect(await readDocument(healthRecordCollection, input.id)).toBeUndefined();
  });

  test("cannot delete the owner's dose", async () => {
    const deletion = deleteGivenDose(
      createCallerContext(sitter.uid),
      await markDose(owner, medication.id),
    );

    await expect(deletion).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('cannot edit the care card', async () => {
    const input = { dogId: medication.dogId, changes: { food: 'Cake' } };

    await expect(updateCareCard(createCallerContext(sitter.uid), input)).rejects.toMatchObject({
      code: 'dog-not-found',
    });
  });
});
