import { updateListingContract } from '@crosspaws/domain/adoption/listing';
import { createPostContract, updatePostContract } from '@crosspaws/domain/posts/post';
import { migrateWrite } from './migrate-write';

const post = { id: 'a', circleId: null, kind: 'news', text: 'Hello', photoUrl: null };

function migrateSave(name: string, input: object, previewType: 'create' | 'update') {
  const previews = [{ type: previewType, path: 'records', id: 'a', fields: {} }];
  const operation = { type: 'call', name, input };
  return migrateWrite({ title: '', text: '', uploads: [], operation, previews }).operation;
}

test('converts the save of a new record to a creation', () => {
  expect(migrateSave('savePost', post, 'create')).toMatchObject({
    name: createPostContract.name,
    input: post,
  });
});

test('converts the save of an existing record to an edit of its editable fields', () => {
  expect(migrateSave('savePost', post, 'update')).toEqual({
    type: 'call',
    name: updatePostContract.name,
    input: { id: 'a', changes: { kind: 'news', text: 'Hello', photoUrl: null } },
  });
});

test('removes no photo from a listing that is not cached', () => {
  const photoUrls = ['https://media.example/a.jpg'];

  expect(migrateSave('saveListing', { id: 'a', photoUrls }, 'update')).toMatchObject({
    name: updateListingContract.name,
    input: { changes: { photoUrls: { added: photoUrls, removed: [] } } },
  });
});
