import type { StoredDocument } from '@crosspaws/domain/core/collection';
import { createDocumentSet } from './document-set';
import type { QueryObserver } from './live-query';

function setUpDocumentSet(ids: string[]) {
  const listeners: Record<string, QueryObserver<StoredDocument>> = {};
  const observer = { onSnapshot: jest.fn(), onError: jest.fn() };
  const listenToDocument = jest.fn((id: string, listener: QueryObserver<StoredDocument>) => {
    listeners[id] = listener;
    return () => delete listeners[id];
  });
  const documentSet = createDocumentSet(listenToDocument, observer);
  documentSet.setIds(ids);
  return { ...documentSet, listeners, observer, listenToDocument };
}

test('reports nothing until every document has answered', () => {
  const { listeners, observer } = setUpDocumentSet(['a', 'b']);

  listeners.a.onSnapshot([{ id: 'a' }], false);

  expect(observer.onSnapshot).not.toHaveBeenCalled();
});

test('counts a denied document instead of failing the list', () => {
  const { listeners, observer } = setUpDocumentSet(['a', 'b']);

  listeners.a.onSnapshot([{ id: 'a' }], false);
  listeners.b.onError({ code: 'permission-denied' });

  expect(observer.onSnapshot).toHaveBeenLastCalledWith([{ id: 'a' }], false, 1);
});

test('starts a listener only for a new id', () => {
  const { setIds, listenToDocument } = setUpDocumentSet(['a']);

  setIds(['a', 'b']);

  expect(listenToDocument.mock.calls.map(([id]) => id)).toEqual(['a', 'b']);
});

test('stops the listener of a removed id', () => {
  const { setIds, listeners } = setUpDocumentSet(['a', 'b']);

  setIds(['b']);

  expect(Object.keys(listeners)).toEqual(['b']);
});

test('restarts a denied listener when its id is listed again', () => {
  const { setIds, listeners, listenToDocument } = setUpDocumentSet(['a']);
  listeners.a.onError({ code: 'permission-denied' });

  setIds(['a']);

  expect(listenToDocument).toHaveBeenCalledTimes(2);
});
