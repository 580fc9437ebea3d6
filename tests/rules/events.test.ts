import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { setUpRulesEnvironment } from '../support/rules';

const EVENT = {
  id: 'picnic',
  hostId: 'host',
  status: 'full',
  capacity: 1,
  attendeeIds: ['attendee'],
};

const rules = setUpRulesEnvironment();

beforeAll(() => rules.seedDocument('events/picnic', EVENT));

it('allows any signed-in user to list events', async () => {
  await assertSucceeds(getDocs(collection(rules.getDb('stranger'), 'events')));
});

it('denies a read when signed out', async () => {
  await assertFails(getDoc(doc(rules.getSignedOutDb(), 'events/picnic')));
});

describe.each(['host', 'attendee', 'stranger'])('a write by the %s', (uid) => {
  it('cannot create an event', async () => {
    await assertFails(
      setDoc(doc(rules.getDb(uid), 'events/new'), { ...EVENT, id: 'new', hostId: uid }),
    );
  });

  it.each([{ attendeeIds: ['attendee', uid] }, { status: 'open' }, { hostId: uid }])(
    'cannot set %j',
    async (fields) => {
      await assertFails(updateDoc(doc(rules.getDb(uid), 'events/picnic'), fields));
    },
  );

  it('cannot delete an event', async () => {
    await assertFails(deleteDoc(doc(rules.getDb(uid), 'events/picnic')));
  });
});
