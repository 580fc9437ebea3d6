import type { Dog } from '@crosspaws/domain/dogs/dog';
import { useTranslation } from 'react-i18next';
import { DogLoader } from '../../components/dogs/DogLoader';
import { GalleryOverlay } from '../../components/gallery/GalleryOverlay';
import { COLUMN_COUNT, PhotoTile, TILE_ROW_STYLE } from '../../components/gallery/PhotoTile';
import { PreparingNotice } from '../../components/gallery/PreparingNotice';
import { LiveFlatList } from '../../components/offline/LiveFlatList';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { StateMessage } from '../../components/ui/StateMessage';
import { useGalleryViewModel } from '../../hooks/gallery/use-gallery-view-model';
import type { ScreenProps } from '../../navigation/route-params';

interface GalleryProps {
  dog: Dog;
}

function Gallery({ dog }: GalleryProps) {
  const { t } = useTranslation('gallery');
  const gallery = useGalleryViewModel(dog);
  const { isOwnDog, addAction } = gallery;

  return (
    <Screen
      title={t('screenTitle', { name: dog.name })}
      headerAction={isOwnDog && <IconButton icon="plus" {...addAction} />}
    >
      <LiveFlatList
        isGrouped
        list={gallery.photos}
        numColumns={COLUMN_COUNT}
        columnWrapperStyle={TILE_ROW_STYLE}
        ListHeaderComponent={gallery.isPreparing ? <PreparingNotice /> : null}
        emptyState={
          <StateMessage
            icon="image-multiple"
            title={t('emptyTitle')}
            message={t(isOwnDog ? 'emptyOwnMessage' : 'emptyOtherMessage', { name: dog.name })}
            action={isOwnDog ? addAction : undefined}
          />
        }
        renderItem={({ item, index }) => (
          <PhotoTile photo={item} index={index} onOpen={gallery.openPhoto} />
        )}
      />
      <GalleryOverlay gallery={gallery} />
    </Screen>
  );
}

export function GalleryScreen({ route }: ScreenProps<'Gallery'>) {
  const { t } = useTranslation('gallery');

  return (
    <DogLoader dogId={route.params.dogId} title={t('title')}>
      {(dog) => <Gallery dog={dog} />}
    </DogLoader>
  );
}
