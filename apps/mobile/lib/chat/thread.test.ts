import type { Message } from '@crosspaws/domain/chat/message';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@crosspaws/domain/core/time';
import type { Synced } from '../offline/pending-changes';
import { appendOptimisticMessages, buildThreadRows } from './thread';

const NOON = new Date(2027, 0, 8, 12).getTime();

function buildMessage(id: string, overrides?: Partial<Synced<Message>>): Synced<Message> {
  return {
    id,
    conversationId: 'ana_bruno',
    senderId: 'ana',
    text: id,
    photoUrl: null,
    sequence: 1,
    sentAt: NOON,
    readBy: [],
    ...overrides,
  };
}

describe('appendOptimisticMessages', () => {
  const stored = buildMessage('stored');

  test("keeps unsent messages last in outbox order when the phone's clock runs backwards", () => {
    const optimisticMessages = [
      buildMessage('first', { writeStatus: 'pending', sentAt: NOON - HOUR_MS }),
      buildMessage('second', { writeStatus: 'pending', sentAt: NOON - DAY_MS }),
    ];

    expect(appendOptimisticMessages([stored], optimisticMessages)).toEqual([
      stored,
      ...optimisticMessages,
    ]);
  });

  test('shows a message once while its lost reply is retried', () => {
    expect(appendOptimisticMessages([stored], [{ ...stored, writeStatus: 'pending' }])).toEqual([
      stored,
    ]);
  });

  test('keeps a confirmed message until the listener delivers it', () => {
    const confirmed = buildMessage('confirmed');

    expect(appendOptimisticMessages([stored], [stored, confirmed])).toEqual([stored, confirmed]);
  });

  test('drops a confirmed message that has left the newest page', () => {
    expect(appendOptimisticMessages([stored], [buildMessage('earlier'), stored])).toEqual([stored]);
  });
});

describe('buildThreadRows', () => {
  test.each([
    [MINUTE_MS, null],
    [HOUR_MS, 'time'],
    [DAY_MS, 'day'],
    [-DAY_MS, null],
  ])('gives a message %d ms after its predecessor the separator %s', (offsetMs, separator) => {
    const messages = [buildMessage('first'), buildMessage('second', { sentAt: NOON + offsetMs })];

    expect(buildThreadRows(messages)).toMatchObject([{ separator: 'day' }, { separator }]);
  });

  test('starts a group when the sender changes', () => {
    const messages = ['ana', 'ana', 'bruno'].map((senderId) =>
      buildMessage(senderId, { senderId }),
    );

    expect(buildThreadRows(messages).map((row) => row.isGroupStart)).toEqual([true, false, true]);
  });
});
