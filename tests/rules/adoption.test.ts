import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, getDoc } from 'firebase/firestore/lite';
import { setUpRulesEnvironment } from '../support/rules';
import { describeServerWrittenCollection } from './server-written-collection';

const rules = setUpRulesEnvironment();

describeServerWrittenCollection(rules, {
  path: 'adoptionListings',
  document: { id: 'listing', listerId: 'ana', status: 'available' },
  forgeries: [{ status: 'adopted' }, { listerId: 'carla' }],
});

describeServerWrittenCollection(rules, {
  path: 'applications',
  document: { id: 'listing_bruno', listerId: 'ana', applicantId: 'bruno', status: 'submitted' },
  forgeries: [{ status: 'accepted' }, { listerId: 'bruno' }],
  readerFields: ['listerId', 'applicantId'],
});

test('allows a user to read their own absent application', async () => {
  await assertSucceeds(getDoc(doc(rules.getDb('carla'), 'applications/listing_carla')));
});

test("hides the absence of another user's application", async () => {
  await assertFails(getDoc(doc(rules.getDb('carla'), 'applications/listing_diego')));
});
