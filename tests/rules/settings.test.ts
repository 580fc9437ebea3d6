import { notificationCategorySchema } from '@crosspaws/domain/notifications/category';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, setDoc, updateDoc } from 'firebase/firestore/lite';
import { buildSettings } from '../support/documents';
import { createId } from '../support/ids';
import { fetchPage, setUpRulesEnvironment } from '../support/rules';

const HOME_AREA = { lat: -34.91, lng: -56.16 };

const rules = setUpRulesEnvironment();

describe('creating settings', () => {
  function createSettings(writerUid: string, uid: string, fields = {}) {
    return setDoc(doc(rules.getDb(writerUid), 'settings', uid), {
      ...buildSettings(uid),
      ...fields,
    });
  }

  test('is allowed for their owner', async () => {
    const uid = createId();

    await assertSucceeds(createSettings(uid, uid));
  });

  test('is denied to another user', async () => {
    await assertFails(createSettings(createId(), createId()));
  });

  test.each([
    { homeArea: HOME_AREA },
    { shareLocation: true },
    { isPremium: true },
    { id: 'another-uid' },
    { radiusKm: 50 },
    { mutedCategories: ['unknown'] },
    { language: 'fr' },
    { timeZone: 900 },
    { dateLocale: 'not a locale' },
    { termsAcceptedAt: null },
  ])('is denied with %j', async (fields) => {
    const uid = createId();

    await assertFails(createSettings(uid, uid, fields));
  });
});

describe('existing settings', () => {
  const uid = createId();
  const path = `settings/${uid}`;

  beforeEach(() => rules.seedDocument(path, buildSettings(uid, { homeArea: HOME_AREA })));

  test('are readable by their owner', async () => {
    await assertSucceeds(getDoc(doc(rules.getDb(uid), path)));
  });

  test('are not readable by another user', async () => {
    await assertFails(getDoc(doc(rules.getDb(createId()), path)));
  });

  test('are not readable when signed out', async () => {
    await assertFails(getDoc(doc(rules.getSignedOutDb(), path)));
  });

  test('cannot be listed', async () => {
    await assertFails(fetchPage(collection(rules.getDb(uid), 'settings')));
  });

  test.each([
    { radiusKm: 5 },
    { language: 'es' },
    { timeZone: 'America/Montevideo' },
    { dateLocale: 'es-u-hc-h12' },
    { mutedCategories: notificationCategorySchema.options },
  ])('let their owner set %j', async (fields) => {
    await assertSucceeds(updateDoc(doc(rules.getDb(uid), path), fields));
  });

  test.each([{ homeArea: null }, { shareLocation: true }, { termsAcceptedAt: 0 }])(
    'do not let their owner set %j',
    async (fields) => {
      await assertFails(updateDoc(doc(rules.getDb(uid), path), fields));
    },
  );

  test('cannot be updated by another user', async () => {
    await assertFails(updateDoc(doc(rules.getDb(createId()), path), { radiusKm: 5 }));
  });

  test('cannot be updated when signed out', async () => {
    await assertFails(updateDoc(doc(rules.getSignedOutDb(), path), { radiusKm: 5 }));
  });

  test('cannot be deleted by their owner', async () => {
    await assertFails(deleteDoc(doc(rules.getDb(uid), path)));
  });
});
