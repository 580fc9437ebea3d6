import type { ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { useAutoPaging } from '../../hooks/core/use-auto-paging';
import type { LiveList } from '../../hooks/core/use-live-list';
import { LIST_WINDOW_SIZE } from '../ui/list-window';
import { useContentStyle } from '../ui/use-content-style';
import { LoadMoreButton } from './LoadMoreButton';
import { LoadStateView } from './LoadStateView';

interface LiveFlatListProps<Item> extends Pick<
  FlatListProps<Item>,
  | 'renderItem'
  | 'ListHeaderComponent'
  | 'ItemSeparatorComponent'
  | 'numColumns'
  | 'columnWrapperStyle'
> {
  /** To filter or regroup rows, pass `{ ...list, items }`. */
  list: LiveList<Item>;
  emptyState: ReactElement;
  /** True when the rows are `ListGroupItem`s, which have no gap between them. */
  isGrouped?: boolean;
}

/** A virtualised, paged list with its loading, offline, error and empty states. */
export function LiveFlatList<Item extends { id: string }>({
  list,
  emptyState,
  isGrouped,
  ...listProps
}: LiveFlatListProps<Item>) {
  const contentStyle = useContentStyle({ isGrouped });
  const canPage = list.hasMore || list.isLoadingMore;
  useAutoPaging(list);

  function renderEmptyContent() {
    if (list.status !== 'ready') return <LoadStateView state={list} />;
    // A client-side filter can empty a page that is not the last.
    return canPage ? null : emptyState;
  }

  return (
    <FlatList
      {...listProps}
      data={list.status === 'ready' ? list.items : []}
      keyExtractor={(item) => item.id}
      contentContainerStyle={contentStyle}
      keyboardShouldPersistTaps="handled"
      windowSize={LIST_WINDOW_SIZE}
      onEndReached={list.loadMore}
      onEndReachedThreshold={0.5}
      ListEmptyComponent={renderEmptyContent()}
      ListFooterComponent={canPage ? <LoadMoreButton list={list} /> : null}
    />
  );
}
