import { indexReports, type HiddenContent } from '../moderation/hidden-content';
import { isConversationHidden, isMessageHidden } from './hidden-messages';

const REPORTED_AT = 100;
const message = { id: 'message', senderId: 'pablo', text: 'Hello', sentAt: 50 };

function buildReportedContent(collectionPath: string, documentId: string): HiddenContent {
  const target = { ownerId: 'pablo', collectionPath, documentId };
  return {
    blockedUids: new Set(),
    reports: indexReports([{ ...target, id: 'report', reporterId: 'ana', createdAt: REPORTED_AT }]),
  };
}

test.each([
  ['ana_pablo', false],
  ['walk_sunset', true],
])("a blocked owner's message in %s is hidden: %s", (conversationId, expected) => {
  const hiddenContent = { blockedUids: new Set(['pablo']), reports: new Map() };

  expect(isMessageHidden(hiddenContent, conversationId, message)).toBe(expected);
});

test('a reported message is hidden', () => {
  const hiddenContent = buildReportedContent('messages', message.id);

  expect(isMessageHidden(hiddenContent, 'ana_pablo', message)).toBe(true);
});

describe('a reported conversation', () => {
  const hiddenContent = buildReportedContent('conversations', 'ana_pablo');

  test.each([
    ['an earlier message', true, {}],
    ['a later message', false, { sentAt: REPORTED_AT + 1 }],
    ["the reporter's message", false, { senderId: 'ana' }],
  ])('hides %s: %s', (_description, expected, fields) => {
    expect(isMessageHidden(hiddenContent, 'ana_pablo', { ...message, ...fields })).toBe(expected);
  });

  test.each([
    [REPORTED_AT - 1, true],
    [REPORTED_AT + 1, false],
  ])('that was updated at %d is hidden: %s', (updatedAt, expected) => {
    expect(isConversationHidden(hiddenContent, { id: 'ana_pablo', updatedAt })).toBe(expected);
  });
});
