import { MAX_UPDATE_TOKEN_LENGTH } from '@crosspaws/domain/presence/sharing';
import { MAX_TRAIL_POINT_COUNT } from '@crosspaws/domain/presence/trail';
import { range } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import {
  createUpdateTokenKey,
  decodeUpdateToken,
  encodeUpdateToken,
  type PresenceVersion,
} from './update-token';

const NOW = 1_800_000_000_000;
/** Coordinates with the longest JSON form. */
const POINT = { lat: -0.0000012345678901234567, lng: -0.0000012345678901234567 };
const VERSION: PresenceVersion = {
  trail: range(MAX_TRAIL_POINT_COUNT).map((index) => ({ ...POINT, recordedAt: NOW + index })),
  fixAt: NOW,
  expiresAt: NOW,
  updateTime: new Timestamp(1_800_000_000, 123_456_000),
};
const key = createUpdateTokenKey();
const token = encodeUpdateToken(key, VERSION);

test('decodes the version that was encoded', () => {
  expect(decodeUpdateToken(key, token)).toEqual(VERSION);
});

test("fits the contract's limit with the longest trail", () => {
  expect(token.length).toBeLessThanOrEqual(MAX_UPDATE_TOKEN_LENGTH);
});

test('rejects a token that was signed with another key', () => {
  expect(decodeUpdateToken(createUpdateTokenKey(), token)).toBeUndefined();
});

test('rejects a token with a modified trail', () => {
  const bytes = Buffer.from(token, 'base64url');
  bytes.write('9', bytes.indexOf(String(NOW)));

  expect(decodeUpdateToken(key, bytes.toString('base64url'))).toBeUndefined();
});

test('rejects a token that is shorter than a signature', () => {
  expect(decodeUpdateToken(key, 'short')).toBeUndefined();
});
