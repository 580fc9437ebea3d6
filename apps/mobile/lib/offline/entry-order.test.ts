import { findBlockers } from './entry-order';
import {
  buildCreation,
  buildEdit,
  buildEntries,
  buildMessage,
  markFailed,
  toCall,
} from './test-writes';
import type { Write } from './write';

const photoUrl = 'file:///photo.jpg';
const dogCreation = buildCreation('dogs', 'rex');
const lostReport = buildCreation('lostReports', 'report', { dogId: 'rex' });
const galleryPhoto = buildCreation('photos', 'first', { dogId: 'rex', photoUrl });
const dogPhotoEdit = buildEdit('dogs', 'rex', { photoUrl });
const photoMessage = buildMessage('ana_bruno', 'first', { photoUrl });
const textMessage = buildMessage('ana_bruno', 'second');
const homeArea = { ...toCall(dogCreation, 'setHomeArea', {}), optimisticUpdates: [] };

function isLastWriteBlocked(writes: Write[]): boolean {
  return findBlockers(buildEntries(writes), 'ana', 0).has(writes.length);
}

test.each<[string, Write[]]>([
  [
    'an edit waits for an earlier edit',
    [buildEdit('dogs', 'rex', { bio: 'a' }), buildEdit('dogs', 'rex', { bio: 'b' })],
  ],
  ["a message waits for its conversation's photo", [photoMessage, textMessage]],
  ['a record waits for the creation of its dog', [dogCreation, lostReport]],
  ['a record waits for the failed creation of its dog', [markFailed(dogCreation), lostReport]],
  [
    'a walk waits for a dog in its list',
    [dogCreation, buildCreation('walks', 'walk', { dogIds: ['rex'] })],
  ],
  [
    "a comment waits for its post's earlier comment",
    ['first', 'second'].map((id) => buildCreation('comments', id, { postId: 'post' })),
  ],
  [
    'a gallery uploads one photo at a time',
    [galleryPhoto, buildCreation('photos', 'second', { dogId: 'rex', photoUrl })],
  ],
  [
    'an invitation waits for the friendship',
    [
      buildEdit('friendships', 'ana_bruno', {}),
      toCall(buildEdit('walks', 'walk', {}), 'invite', { friendId: 'bruno' }),
    ],
  ],
  ['the home area waits for the profile', [buildCreation('profiles', 'ana'), homeArea]],
  ['any write waits for the home area', [homeArea, lostReport]],
])('%s', (_title, writes) => {
  expect(isLastWriteBlocked(writes)).toBe(true);
});

test.each<[string, Write[]]>([
  ["a lost report overtakes its dog's gallery", [galleryPhoto, lostReport]],
  ["a lost report overtakes its dog's photo", [dogPhotoEdit, lostReport]],
  ["a lost report overtakes its dog's rejected photo", [markFailed(dogPhotoEdit), lostReport]],
  [
    'an edit overtakes the upload of another field',
    [dogPhotoEdit, buildEdit('dogs', 'rex', { bio: 'a' })],
  ],
  ['a message overtakes another conversation', [textMessage, buildMessage('ana_carla', 'third')]],
  ['a message overtakes a rejected message', [markFailed(photoMessage), textMessage]],
  [
    'a message overtakes a rejected friend request',
    [markFailed(buildCreation('friendships', 'ana_bruno')), textMessage],
  ],
  [
    'a message overtakes a read receipt',
    [{ ...buildEdit('conversations', 'ana_bruno', {}), isSilent: true }, textMessage],
  ],
])('%s', (_title, writes) => {
  expect(isLastWriteBlocked(writes)).toBe(false);
});

test('the blocker is the failed entry at the head of the chain', () => {
  const entries = buildEntries([
    markFailed(dogCreation),
    lostReport,
    buildEdit('lostReports', 'report', {}),
  ]);

  expect(findBlockers(entries, 'ana', 0).get(3)).toBe(entries[0]);
});
