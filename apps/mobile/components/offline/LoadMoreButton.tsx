import { useTranslation } from 'react-i18next';
import type { LiveList } from '../../hooks/core/use-live-list';
import { Button } from '../ui/Button';

interface LoadMoreButtonProps {
  list: LiveList<unknown>;
}

/** Renders nothing when `list` is complete. */
export function LoadMoreButton({ list }: LoadMoreButtonProps) {
  const { t } = useTranslation('offline');
  if (!list.hasMore && !list.isLoadingMore) return null;

  return (
    <Button
      variant="plain"
      label={t('load.more')}
      isLoading={list.isLoadingMore}
      onPress={list.loadMore}
    />
  );
}
