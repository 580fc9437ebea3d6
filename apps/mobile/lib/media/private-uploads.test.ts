import { toLocated } from '@crosspaws/domain/geo/tiles';
import { NEW_REPORT_STATE, type LostReport } from '@crosspaws/domain/lost-dogs/lost-report';
import type { Post } from '@crosspaws/domain/posts/post';
import { buildMessageCreation } from '../chat/chat-writes';
import { buildSightingCreation, buildSightingUpdate } from '../lost-dogs/sighting-writes';
import { addEntry } from '../offline/entry-replacement';
import { buildEntries, markFailed } from '../offline/test-writes';
import { buildPostCreation, buildPostUpdate } from '../posts/post-writes';

const photoUrl = 'file:///cache/photo.jpg';
const POINT = { lat: 0, lng: 0 };
const LOCATED_FIELDS = { ...toLocated(POINT), districtName: 'Pocitos', createdAt: 0 };
const MESSAGE = {
  id: 'message',
  conversationId: 'ana_bruno',
  senderId: 'ana',
  text: '',
  sentAt: 0,
};
const SIGHTING = { id: 'sighting', point: POINT, seenAt: 0, note: '' };
const CIRCLE_POST: Post = {
  ...LOCATED_FIELDS,
  id: 'post',
  authorId: 'ana',
  circleId: 'circle',
  kind: 'news',
  text: 'Hello',
  photoUrl: null,
  commentCount: 0,
  isEdited: false,
};
const REPORT: LostReport = {
  ...NEW_REPORT_STATE,
  ...LOCATED_FIELDS,
  id: 'report',
  ownerId: 'bruno',
  dog: {
    id: 'pepper',
    name: 'Pepper',
    breed: '',
    size: 'small',
    sex: 'f',
    photoUrl: null,
    temperament: [],
  },
  description: 'Red collar',
  isChatEnabled: true,
  lastSeenAt: 0,
};

test.each([
  ['a message', () => buildMessageCreation({ ...MESSAGE, photoUrl })],
  ['a sighting', () => buildSightingCreation({ ...SIGHTING, photoUrl }, REPORT, 'ana').followUp],
  ['a new circle post', () => buildPostCreation({ ...CIRCLE_POST, photoUrl })],
  ['an edited circle post', () => buildPostUpdate(CIRCLE_POST, { ...CIRCLE_POST, photoUrl })],
])('the photo of %s is private', (_description, buildWrite) => {
  expect(buildWrite()?.uploads).toEqual([{ uri: photoUrl, kind: 'private-photo' }]);
});

test('the correction of a rejected sighting keeps its photo', () => {
  const [{ write }] = buildEntries([
    markFailed(buildSightingCreation({ ...SIGHTING, photoUrl }, REPORT, 'ana')),
    buildSightingUpdate(REPORT, SIGHTING.id, { seenAt: 1 }),
  ]).reduce(addEntry, []);

  expect(write.followUp?.uploads).toEqual([{ uri: photoUrl, kind: 'private-photo' }]);
});

test('the photo of a neighbourhood post is public', () => {
  const { uploads } = buildPostCreation({ ...CIRCLE_POST, circleId: null, photoUrl });

  expect(uploads).toEqual([{ uri: photoUrl, kind: 'photo' }]);
});
