import { useTranslation } from 'react-i18next';
import { useOutboxActions } from '../../hooks/core/use-outbox-actions';
import type { GalleryViewModel } from '../../hooks/gallery/use-gallery-view-model';
import { PhotoSourceSheet } from '../media/PhotoSourceSheet';
import { ActionSheet, type MenuItem } from '../ui/ActionSheet';
import { PhotoViewer } from '../ui/PhotoViewer';

interface GalleryOverlayProps {
  gallery: GalleryViewModel;
}

export function GalleryOverlay({ gallery }: GalleryOverlayProps) {
  const { t } = useTranslation(['gallery', 'errors', 'common']);
  const { retryEntry, confirmDiscard } = useOutboxActions();
  const { overlay, viewablePhotos, isOwnDog, closeOverlay } = gallery;

  if (!overlay) return null;
  if (overlay.type === 'source-sheet') {
    return <PhotoSourceSheet isVisible onClose={closeOverlay} onSelect={gallery.addPhotos} />;
  }
  if (overlay.type === 'failed-upload') {
    const { entry } = overlay;
    const items: MenuItem[] = [
      { label: t('common:actions.retry'), icon: 'refresh', onPress: () => retryEntry(entry) },
      {
        label: t('common:actions.discard'),
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: () => confirmDiscard(entry),
      },
    ];
    return (
      <ActionSheet
        title={t(`errors:${entry.errorCode ?? 'unexpected'}`)}
        items={items}
        onClose={closeOverlay}
      />
    );
  }

  const handleAction = isOwnDog ? gallery.confirmDeletion : gallery.reportPhoto;
  return (
    <PhotoViewer
      urls={viewablePhotos.map(({ url }) => url)}
      initialIndex={overlay.initialIndex}
      hasMore={gallery.photos.hasMore || gallery.photos.isLoadingMore}
      onLoadMore={gallery.photos.loadMore}
      onClose={closeOverlay}
      action={{
        icon: isOwnDog ? 'trash-can-outline' : 'flag-outline',
        label: isOwnDog ? t('delete') : t('report'),
        onPress: (index) => handleAction(viewablePhotos[index]),
      }}
    />
  );
}
