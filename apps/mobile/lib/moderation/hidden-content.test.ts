import { indexReports, isHidden, type HiddenContent } from './hidden-content';

function buildHiddenContent(collectionPath = 'posts'): HiddenContent {
  const target = { ownerId: 'carla', collectionPath, documentId: 'reported' };
  return {
    blockedUids: new Set(['pablo']),
    reports: indexReports([{ ...target, id: 'report', reporterId: 'ana', createdAt: 1 }]),
  };
}

test.each([
  ["a blocked owner's post", true, { id: 'post', authorId: 'pablo' }],
  ['a reported post', true, { id: 'reported', authorId: 'carla' }],
  ['another post of a reported owner', false, { id: 'post', authorId: 'carla' }],
])('isHidden of %s is %s', (_description, expected, post) => {
  expect(isHidden(buildHiddenContent(), 'posts', post)).toBe(expected);
});

test('a report hides no document with the same id in another collection', () => {
  expect(isHidden(buildHiddenContent(), 'comments', { id: 'reported' })).toBe(false);
});

test('the report of an event hides its summary', () => {
  expect(isHidden(buildHiddenContent('events'), 'eventSummaries', { id: 'reported' })).toBe(true);
});

test('a reported event stays visible while its reporter attends', () => {
  const event = { id: 'reported', hostId: 'carla', memberIds: ['carla', 'ana'] };

  expect(isHidden(buildHiddenContent('events'), 'events', event)).toBe(false);
});
