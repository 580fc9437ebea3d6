import type { NotificationContent } from '@crosspaws/domain/notifications/content';
import type { NotificationRecord } from '@crosspaws/domain/notifications/notification';
import { createPushMessage } from './push-message';

const PAYLOAD_LIMIT_BYTES = 4096;

function buildRecord(content: NotificationContent): NotificationRecord {
  return {
    id: 'record-1',
    recipientId: 'bruno',
    actorId: 'ana',
    actorName: 'Ana',
    target: { type: 'planned-walk', id: 'walk-1' },
    isInInbox: true,
    isRead: false,
    createdAt: 0,
    ...content,
  };
}

test("a start time is shown on the recipient's clock", () => {
  const params = { placeName: 'Parque Rodó', startAt: Date.parse('2027-03-06T01:30Z') };
  const record = buildRecord({ type: 'walk-nearby', params });

  const { body } = createPushMessage(record, { language: 'es', utcOffsetMin: -180 });

  expect(body).toBe('Parque Rodó · vie, 5 mar, 22:30');
});

test.each([-600, 780])('a due date keeps its day at a UTC offset of %d min', (utcOffsetMin) => {
  const params = { dogName: 'Luna', vaccine: 'Rabies', dueAt: '2027-03-05' };
  const record = buildRecord({ type: 'vaccination-due', params });

  const { body } = createPushMessage(record, { language: 'en', utcOffsetMin });

  expect(body).toBe('Rabies · due Fri, Mar 5');
});

test('a long message is truncated to whole characters within the payload limit', () => {
  const record = buildRecord({ type: 'direct-message', params: { text: `a${'🐕'.repeat(2000)}` } });

  const message = createPushMessage(record, { language: 'en', utcOffsetMin: 0 });

  expect(message.body).toMatch(/^a🐕+…$/u);
  expect(Buffer.byteLength(JSON.stringify(message))).toBeLessThan(PAYLOAD_LIMIT_BYTES);
});
