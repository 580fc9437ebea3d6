import { QueryClient } from '@tanstack/react-query';
import { findSeenText } from './seen-text';

const queryCache = new QueryClient();

beforeAll(() => {
  const conversationId = 'ana_pablo';
  queryCache.setQueryData(['messages'], {
    documents: [
      { id: 'third', conversationId, senderId: 'pablo', text: 'Now' },
      { id: 'second', conversationId, senderId: 'ana', text: 'No' },
      { id: 'first', conversationId, senderId: 'pablo', text: 'Pay me' },
    ],
  });
});

afterAll(() => queryCache.clear());

test.each([
  ['messages', 'first', 'Pay me'],
  ['conversations', 'ana_pablo', 'Now\nPay me'],
  ['posts', 'absent', ''],
])('the seen text of %s/%s is %j', (collectionPath, documentId, expected) => {
  expect(findSeenText(queryCache, { ownerId: 'pablo', collectionPath, documentId })).toBe(expected);
});
