import { defineCollection } from '@crosspaws/domain/core/collection';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHookAsync } from '@testing-library/react-native';
import { z } from 'zod';
import { listenToQuery } from '../../lib/firebase/read-documents';
import { createTestFeeds } from '../../lib/offline/test-support/test-feeds';
import { useListener } from './use-listener';

const outboxState = { entries: [], sentEntries: [], blockers: new Map() };
const mockSession = {
  ...createTestFeeds(),
  outbox: { store: { subscribe: () => jest.fn(), getState: () => outboxState } },
};

jest.mock('./use-session', () => ({ useSession: () => mockSession }));
jest.mock('../../lib/firebase/read-documents', () => ({ listenToQuery: jest.fn() }));

const collection = defineCollection('dogs', z.object({ id: z.string(), ownerId: z.string() }));
const biscuit = { id: 'biscuit', ownerId: 'ana' };
const initialProps = { ownerId: 'ana', limit: 10 };

async function renderLoadedListener() {
  const view = await renderHookAsync(
    ({ ownerId, limit }: typeof initialProps) =>
      useListener({ collection, filters: [['ownerId', '==', ownerId]], limit }),
    {
      initialProps,
      wrapper: ({ children }) => (
        <QueryClientProvider client={mockSession.queryCache}>{children}</QueryClientProvider>
      ),
    },
  );
  await act(async () => {
    jest.mocked(listenToQuery).mock.lastCall?.[2].onSnapshot([biscuit], false);
    await jest.advanceTimersByTimeAsync(0);
  });
  return view;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(listenToQuery).mockClear();
  mockSession.queryCache.clear();
});
afterEach(() => jest.useRealTimers());

test('an equal query keeps its listener', async () => {
  const { rerenderAsync } = await renderLoadedListener();

  await rerenderAsync({ ...initialProps });

  expect(listenToQuery).toHaveBeenCalledTimes(1);
});

test('the previous result stays while a larger limit loads', async () => {
  const { result, rerenderAsync } = await renderLoadedListener();

  await rerenderAsync({ ownerId: 'ana', limit: 20 });

  expect(result.current).toMatchObject({ documents: [biscuit], isReloading: true });
});

test('another list does not show the previous result', async () => {
  const { result, rerenderAsync } = await renderLoadedListener();

  await rerenderAsync({ ownerId: 'bruno', limit: 10 });

  expect(result.current).toMatchObject({ documents: [], loadState: { status: 'loading' } });
});

test('retryLoad starts a new listener', async () => {
  const { result } = await renderLoadedListener();

  await act(async () => result.current.loadState.retryLoad());

  expect(listenToQuery).toHaveBeenCalledTimes(2);
});
