import { hasMailboxProof } from './mailbox-proof';

const TOKEN = { email: 'ana@example.com', email_verified: true, auth_time: 100 };
const PROOF = { provedEmail: 'ana@example.com', provedAt: 100_000 };

test('accepts a session that began in the second of the proof', () => {
  expect(hasMailboxProof({ ...TOKEN, ...PROOF })).toBe(true);
});

test("rejects a token with only Firebase's email_verified flag", () => {
  expect(hasMailboxProof(TOKEN)).toBe(false);
});

test('rejects a refreshed token of a session that began before the proof', () => {
  expect(hasMailboxProof({ ...TOKEN, ...PROOF, auth_time: 99 })).toBe(false);
});

test('rejects a token whose address changed after the proof', () => {
  expect(hasMailboxProof({ ...TOKEN, ...PROOF, email: 'bruno@example.com' })).toBe(false);
});
