import { migrateWrite } from './migrate-write';

const PUBLIC_URL = 'https://media.test/ana/photo.jpg';
const PRIVATE_URL = 'https://media.test/private/ana/photo.jpg';
const POST = { id: 'post', kind: 'news', text: 'Hello', photoUrl: PUBLIC_URL };

function migrateOperation(operation: object, uploads: object[] = []) {
  return migrateWrite({ title: '', text: '', operation, uploads, previews: [] });
}

test.each([
  ['a message', { type: 'call', name: 'sendMessage', input: { photoUrl: PUBLIC_URL } }],
  ['a sighting', { type: 'call', name: 'reportSighting', input: { photoUrl: PUBLIC_URL } }],
  ['a circle post', { type: 'call', name: 'savePost', input: { ...POST, circleId: 'circle' } }],
  [
    'a health record',
    { type: 'update', path: 'healthRecords', id: 'visit', fields: { attachmentUrl: PUBLIC_URL } },
  ],
])('the uploaded file of %s gets its private URL', (_description, operation) => {
  expect(JSON.stringify(migrateOperation(operation))).toContain(PRIVATE_URL);
});

test('the uploaded photo of a public post keeps its URL', () => {
  const operation = { type: 'call', name: 'savePost', input: { ...POST, circleId: null } };

  expect(JSON.stringify(migrateOperation(operation))).toContain(PUBLIC_URL);
});

test('a chat photo that is not yet uploaded becomes a private upload', () => {
  const uri = 'file:///pending-uploads/photo.jpg';
  const operation = { type: 'call', name: 'sendMessage', input: { photoUrl: uri } };

  const { uploads } = migrateOperation(operation, [
    { uri, contentType: 'image/jpeg', kind: 'photo' },
  ]);

  expect(uploads).toMatchObject([{ uri, kind: 'private-photo' }]);
});
