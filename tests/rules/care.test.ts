import { buildBlankCareCard } from '@crosspaws/domain/care/care-card';
import { buildGivenDose, buildMedication } from '@crosspaws/domain/care/test-medications';
import { joinIds } from '@crosspaws/domain/core/fields';
import { DAY_MS } from '@crosspaws/domain/core/time';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  query,
  setDoc,
  updateDoc,
  where,
  type Firestore,
} from 'firebase/firestore/lite';
import { buildDog } from '../support/documents';
import { createId } from '../support/ids';
import { fetchPage, setUpRulesEnvironment, UNTRUSTED_ACCOUNT_KINDS } from '../support/rules';

// tests/functions/care/care-access.test.ts reads under these rules after each way a grant ends.

const rules = setUpRulesEnvironment();
const dog = buildDog('owner');
const card = buildBlankCareCard('owner', dog.id);
const medication = buildMedication({ dogId: dog.id });
const DAILY = { type: 'daily', times: ['08:00'], startDate: '2027-03-01', endDate: '2027-03-08' };
const INTERVAL = { type: 'weeks', intervalCount: 12, time: '08:00', startDate: '2027-03-01' };

function getGrantPath(sitterId: string): string {
  return `careGrants/${joinIds(card.id, sitterId)}`;
}

function buildGrant(sitterId: string, endAt = Date.now() + DAY_MS) {
  return { ownerId: 'owner', sitterId, endAt };
}

function readCard(db: Firestore, dogId = dog.id) {
  return getDoc(doc(db, 'careCards', joinIds('owner', dogId)));
}

function listMedications(db: Firestore, dogId = dog.id) {
  const medications = collection(db, 'medications');
  return fetchPage(
    query(medications, where('ownerId', '==', 'owner'), where('dogId', '==', dogId)),
  );
}

function createMedication(uid: string, overrides?: object) {
  const id = createId();
  return setDoc(doc(rules.getDb(uid), 'medications', id), { ...medication, id, ...overrides });
}

beforeAll(async () => {
  await rules.seedDocument(`dogs/${dog.id}`, dog);
  await rules.seedDocument(`careCards/${card.id}`, card);
  await rules.seedDocument(`medications/${medication.id}`, medication);
  await rules.seedDocument(getGrantPath('sitter'), buildGrant('sitter'));
  await rules.seedDocument(getGrantPath('past'), buildGrant('past', Date.now() - 1));
});

describe.each<[string, (db: Firestore, dogId?: string) => Promise<unknown>]>([
  ['the care card', readCard],
  ['the medication list', listMedications],
])('%s', (_name, readData) => {
  test.each(['owner', 'sitter'])('is readable by the %s', async (uid) => {
    await assertSucceeds(readData(rules.getDb(uid)));
  });

  test('is not readable by a past sitter', async () => {
    await assertFails(readData(rules.getDb('past')));
  });

  test("of the owner's other dog is not readable by the sitter", async () => {
    await assertFails(readData(rules.getDb('sitter'), 'other-dog'));
  });

  test.each(UNTRUSTED_ACCOUNT_KINDS)('is not readable by an account that is %s', async (kind) => {
    await assertFails(readData(await rules.getUntrustedDb(kind, 'owner')));
  });
});

describe('a grant', () => {
  test.each(['owner', 'past'])('cannot be written by the account "%s"', async (uid) => {
    await assertFails(setDoc(doc(rules.getDb(uid), getGrantPath('past')), buildGrant('past')));
  });

  test('is not readable by another sitter', async () => {
    await assertFails(getDoc(doc(rules.getDb('past'), getGrantPath('sitter'))));
  });
});

test('a sitter cannot write the care card', async () => {
  await assertFails(updateDoc(doc(rules.getDb('sitter'), 'careCards', card.id), { food: 'Cake' }));
});

describe('a medication', () => {
  function getMedicationRef(uid: string) {
    return doc(rules.getDb(uid), 'medications', medication.id);
  }

  test.each([null, DAILY, INTERVAL])('is created with the schedule %j', async (schedule) => {
    await assertSucceeds(createMedication('owner', { schedule }));
  });

  test.each([
    { name: ' ' },
    { givenDoses: [buildGivenDose('2027-03-01', '08:00')] },
    { schedule: { ...DAILY, times: [] } },
    { schedule: { ...DAILY, times: ['24:00'] } },
    { schedule: { ...DAILY, times: ['08:00,09:00'] } },
    { schedule: { ...DAILY, times: Array(7).fill('08:00') } },
    { schedule: { ...DAILY, endDate: '2027-02-28' } },
    { schedule: { ...INTERVAL, intervalCount: 0 } },
  ])('is not created with %j', async (overrides) => {
    await assertFails(createMedication('owner', overrides));
  });

  test.each(['owner', 'sitter'])(
    'is not created by a sitter with ownerId "%s"',
    async (ownerId) => {
      await assertFails(createMedication('sitter', { ownerId }));
    },
  );

  test('is edited by its owner', async () => {
    await assertSucceeds(updateDoc(getMedicationRef('owner'), { dose: '2 drops' }));
  });

  test('is not edited by a sitter', async () => {
    await assertFails(updateDoc(getMedicationRef('sitter'), { dose: '9 drops' }));
  });

  test('is not deleted by a sitter', async () => {
    await assertFails(deleteDoc(getMedicationRef('sitter')));
  });

  test('has givenDoses that its owner cannot write', async () => {
    const givenDoses = [buildGivenDose('2027-03-01', '08:00')];

    await assertFails(updateDoc(getMedicationRef('owner'), { givenDoses }));
  });
});
