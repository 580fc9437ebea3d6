import { defineCollection } from '@crosspaws/domain/core/collection';
import { act, renderHook } from '@testing-library/react-native';
import { z } from 'zod';
import { useListener } from './use-listener';
import { useLiveList } from './use-live-list';

jest.mock('../../lib/firebase/read-documents', () => ({}));
jest.mock('./use-listener', () => ({
  useListener: jest.fn(({ limit }) => ({ loadState: {}, documents: [], storedCount: limit })),
}));

const collection = defineCollection(
  'posts',
  z.object({ id: z.string(), circleId: z.string(), createdAt: z.number() }),
);

function renderGrownList() {
  const view = renderHook(
    ({ circleId, since }: { circleId: string; since: number }) =>
      useLiveList({
        collection,
        filters: [
          ['circleId', '==', circleId],
          ['createdAt', '>=', since],
        ],
        limit: 10,
      }),
    { initialProps: { circleId: 'park', since: 1 } },
  );
  act(() => view.result.current.loadMore());
  return view;
}

function getCurrentQuery() {
  return jest.mocked(useListener).mock.lastCall?.[0];
}

test('loadMore doubles the limit', () => {
  renderGrownList();

  expect(getCurrentQuery()).toMatchObject({ limit: 20 });
});

test('another list starts with one page', () => {
  renderGrownList().rerender({ circleId: 'beach', since: 1 });

  expect(getCurrentQuery()).toMatchObject({ limit: 10 });
});

test('a range bound that follows the clock keeps the loaded pages', () => {
  renderGrownList().rerender({ circleId: 'park', since: 2 });

  expect(getCurrentQuery()).toMatchObject({ limit: 20 });
});
