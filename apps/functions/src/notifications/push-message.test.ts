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

  const { body } = createPushMessage(record, {
    language: 'es',
    timeZone: 'America/Montevideo',
    dateLocale: null,
  });

  expect(body).toBe('Parque Rodó · vie, 5 mar, 22:30');
});

test('a start time after a clock change is shown in the new offset', () => {
  const params = { placeName: 'Vondelpark', startAt: Date.parse('2027-03-28T10:00+02:00') };
  const record = {
    ...buildRecord({ type: 'walk-nearby', params }),
    createdAt: Date.parse('2027-03-26'),
  };

  const { body } = createPushMessage(record, {
    language: 'en',
    timeZone: 'Europe/Amsterdam',
    dateLocale: 'en-GB-u-hc-h23',
  });

  expect(body).toMatch(/28 Mar, 10:00$/);
});

test.each(['Pacific/Honolulu', 'Pacific/Tongatapu'])(
  'a due date keeps its day in %s',
  (timeZone) => {
    const params = { dogName: 'Luna', vaccine: 'Rabies', dueAt: '2027-03-05' };
    const record = buildRecord({ type: 'vaccination-due', params });

    const { body } = createPushMessage(record, { language: 'en', timeZone, dateLocale: null });

    expect(body).toBe('Rabies · due Fri, Mar 5');
  },
);

test('a long message is truncated to whole characters within the payload limit', () => {
  const record = buildRecord({ type: 'direct-message', params: { text: `a${'🐕'.repeat(2000)}` } });

  const message = createPushMessage(record, { language: 'en', timeZone: 'UTC', dateLocale: null });

  expect(message.body).toMatch(/^a🐕+…$/u);
  expect(Buffer.byteLength(JSON.stringify(message))).toBeLessThan(PAYLOAD_LIMIT_BYTES);
});
