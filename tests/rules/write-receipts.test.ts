import { buildWriteReceipt } from '@crosspaws/domain/core/write-receipt';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, setDoc } from 'firebase/firestore/lite';
import { createId } from '../support/ids';
import { setUpRulesEnvironment } from '../support/rules';

const OWNER_UID = 'owner';
const OTHER_UID = 'other';

const rules = setUpRulesEnvironment();
let receipt: ReturnType<typeof buildWriteReceipt>;

function getReceiptRef(uid: string) {
  return doc(rules.getDb(uid), 'writeReceipts', receipt.id);
}

beforeEach(() => {
  receipt = buildWriteReceipt(OWNER_UID, createId(), Date.now());
});

test('its owner looks up an absent receipt', () =>
  assertSucceeds(getDoc(getReceiptRef(OWNER_UID))));

test('its owner creates a receipt', () =>
  assertSucceeds(setDoc(getReceiptRef(OWNER_UID), receipt)));

test('another user cannot look up a receipt', () => assertFails(getDoc(getReceiptRef(OTHER_UID))));

test("another user cannot suppress the owner's write with a receipt", () =>
  assertFails(setDoc(getReceiptRef(OTHER_UID), { ...receipt, ownerId: OTHER_UID })));

test('a receipt holds no other field', () =>
  assertFails(setDoc(getReceiptRef(OWNER_UID), { ...receipt, note: 'text' })));

test('its owner cannot delete a receipt to restore removed content', async () => {
  await setDoc(getReceiptRef(OWNER_UID), receipt);

  await assertFails(deleteDoc(getReceiptRef(OWNER_UID)));
});
