import { defineCollection } from '@crosspaws/domain/core/collection';
import { z } from 'zod';
import { listenToQuery } from '../firebase/read-documents';
import { createTestFeeds } from './test-support/test-feeds';

jest.mock('../firebase/read-documents', () => ({ listenToQuery: jest.fn() }));

const biscuit = { id: 'biscuit' };
const query = { collection: defineCollection('dogs', z.object({ id: z.string() })), ...biscuit };
const stopListener = jest.fn();
let testFeeds: ReturnType<typeof createTestFeeds>;

/** Resolves once the feed has checked the disk and started its listener. */
async function addSubscriber() {
  const onResult = jest.fn();
  const unsubscribe = testFeeds.feeds.subscribeToQuery(query, onResult);
  await new Promise(setImmediate);
  return { onResult, unsubscribe };
}

function getLatestObserver() {
  return jest.mocked(listenToQuery).mock.lastCall?.[2];
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(listenToQuery).mockReturnValue(stopListener);
  testFeeds = createTestFeeds();
});

test('subscribers of one query share a listener', async () => {
  await addSubscriber();

  await addSubscriber();

  expect(listenToQuery).toHaveBeenCalledTimes(1);
});

test('a later subscriber gets the current result', async () => {
  await addSubscriber();
  getLatestObserver()?.onSnapshot([biscuit], false);

  const { onResult } = await addSubscriber();

  expect(onResult).toHaveBeenCalledWith(expect.objectContaining({ documents: [biscuit] }));
});

test('the listener outlives the subscriber that started it', async () => {
  const { unsubscribe } = await addSubscriber();
  await addSubscriber();

  unsubscribe();

  expect(stopListener).not.toHaveBeenCalled();
});

test('the listener stops with its last subscriber', async () => {
  const subscribers = [await addSubscriber(), await addSubscriber()];

  for (const { unsubscribe } of subscribers) unsubscribe();

  expect(stopListener).toHaveBeenCalledTimes(1);
});

test('a new subscriber restarts a failed listener for the earlier ones too', async () => {
  const { onResult } = await addSubscriber();
  getLatestObserver()?.onError(new Error('The listener failed'));

  await addSubscriber();
  getLatestObserver()?.onSnapshot([biscuit], false);

  expect(listenToQuery).toHaveBeenCalledTimes(2);
  expect(onResult).toHaveBeenCalledWith(expect.objectContaining({ documents: [biscuit] }));
});
