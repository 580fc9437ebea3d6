import { renderHook } from '@testing-library/react-native';
import { range } from 'es-toolkit/math/range';
import { useAutoPaging } from './use-auto-paging';

const FILTERED_PAGE = { items: [], hasMore: true, isLoadingMore: false };

test('loads the next page when a filter has emptied this one', () => {
  const loadMore = jest.fn();

  renderHook(() => useAutoPaging({ ...FILTERED_PAGE, loadMore }));

  expect(loadMore).toHaveBeenCalledTimes(1);
});

test.each([
  ['is complete', { hasMore: false }],
  ['is loading', { isLoadingMore: true }],
  ['fills the screen', { items: range(20) }],
])('loads nothing when the list %s', (_state, overrides) => {
  const loadMore = jest.fn();

  renderHook(() => useAutoPaging({ ...FILTERED_PAGE, ...overrides, loadMore }));

  expect(loadMore).not.toHaveBeenCalled();
});
