import { useTranslation } from 'react-i18next';
import type { LiveList } from '../../hooks/core/use-live-list';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

interface LoadMoreButtonProps {
  list: LiveList<unknown>;
}

/** Renders nothing when `list` is complete. */
export function LoadMoreButton({ list }: LoadMoreButtonProps) {
  const { t } = useTranslation('offline');
  if (!list.hasMore && !list.isLoadingMore) return null;
  if (list.isAtMaxLimit && !list.isLoadingMore) {
    return <AppText variant="caption">{t('load.truncated')}</AppText>;
  }

  return (
    <Button
      variant="plain"
      label={t('load.more')}
      isLoading={list.isLoadingMore}
      onPress={list.loadMore}
    />
  );
}
