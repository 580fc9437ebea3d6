import { CATEGORY_BY_TYPE, notificationContentSchema } from './content';
import { formatNotification } from './notification-text';

const formatters = { formatDateTime: () => '18:00', formatCalendarDate: () => '5/3' };
const ALL_PARAMS = {
  text: 'Hola',
  placeName: 'Prado',
  startAt: 0,
  title: 'Picnic',
  dogName: 'Luna',
  areaName: 'Pocitos',
  circleName: 'Rambla',
  name: 'Nube',
  vaccine: 'DHPP',
  dueAt: '2027-03-05',
};
// A direct message shows only the sender's name and their own words.
const TRANSLATED_TYPES = Object.keys(CATEGORY_BY_TYPE).filter((type) => type !== 'direct-message');

test.each(TRANSLATED_TYPES)('%s is translated into Spanish', (type) => {
  const content = notificationContentSchema.parse({ type, params: ALL_PARAMS });
  const notification = { ...content, actorName: 'Ana' };

  expect(formatNotification(notification, 'es', formatters)).not.toEqual(
    formatNotification(notification, 'en', formatters),
  );
});

test('a walk at an unnamed place shows only its time', () => {
  const params = { placeName: null, startAt: 0 };

  const text = formatNotification(
    { type: 'walk-invited', params, actorName: 'Ana' },
    'en',
    formatters,
  );

  expect(text).toEqual({ title: 'Ana invited you to a walk', body: '18:00' });
});

test('a missing actor is shown as someone', () => {
  const params = { dogName: 'Luna' };

  const text = formatNotification({ type: 'sit-offer', params, actorName: null }, 'es', formatters);

  expect(text.body).toBe('Alguien puede cuidar a Luna.');
});
