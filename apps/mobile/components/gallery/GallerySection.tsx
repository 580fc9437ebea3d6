import type { Dog } from '@crosspaws/domain/dogs/dog';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useGalleryViewModel } from '../../hooks/gallery/use-gallery-view-model';
import { LoadStateView } from '../offline/LoadStateView';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';
import { GalleryOverlay } from './GalleryOverlay';
import { COLUMN_COUNT, PhotoTile, TILE_ROW_STYLE } from './PhotoTile';
import { PreparingNotice } from './PreparingNotice';

interface GallerySectionProps {
  dog: Dog;
}

/** The first row of the gallery, for the dog's profile. */
export function GallerySection({ dog }: GallerySectionProps) {
  const { t } = useTranslation(['gallery', 'common']);
  const navigation = useAppNavigation();
  const gallery = useGalleryViewModel(dog);
  const { photos, isOwnDog, addAction } = gallery;
  const hasPhotos = photos.items.length > 0;
  const seeAllAction = {
    label: t('common:actions.seeAll'),
    onPress: () => navigation.navigate('Gallery', { dogId: dog.id }),
  };

  function renderContent() {
    if (photos.status !== 'ready') return <LoadStateView state={photos} />;
    if (hasPhotos) {
      return (
        <View style={TILE_ROW_STYLE}>
          {photos.items.slice(0, COLUMN_COUNT).map((photo, index) => (
            <PhotoTile key={photo.id} photo={photo} index={index} onOpen={gallery.openPhoto} />
          ))}
        </View>
      );
    }
    return (
      <ListGroup>
        {isOwnDog ? (
          <ListRow
            title={addAction.label}
            subtitle={t('emptyOwnMessage', { name: dog.name })}
            leading={<IconTile icon="camera-plus" tone="blue" />}
            onPress={addAction.onPress}
          />
        ) : (
          <ListRow
            title={t('emptyTitle')}
            leading={<IconTile icon="image-multiple" tone="neutral" />}
          />
        )}
      </ListGroup>
    );
  }

  return (
    <>
      <SectionLabel title={t('title')} action={hasPhotos ? seeAllAction : undefined} />
      {gallery.isPreparing && <PreparingNotice />}
      {renderContent()}
      <GalleryOverlay gallery={gallery} />
    </>
  );
}
