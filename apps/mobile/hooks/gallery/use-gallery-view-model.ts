import type { Dog } from '@crosspaws/domain/dogs/dog';
import { photoCollection, type Photo } from '@crosspaws/domain/gallery/photo';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getPhotosQuery } from '../../lib/gallery/photo-queries';
import { buildPhotoCreation, buildPhotoDeletion } from '../../lib/gallery/photo-writes';
import type { OutboxEntry } from '../../lib/offline/outbox-entry';
import { findFailedEntry, type Synced } from '../../lib/offline/pending-changes';
import { useAction } from '../core/use-action';
import { useAppNavigation } from '../core/use-app-navigation';
import { useLiveList } from '../core/use-live-list';
import { useSession } from '../core/use-session';
import { usePhotoPicker, type PhotoSource } from '../media/use-photo-picker';

const MAX_SELECTION_COUNT = 20;

type Overlay =
  | { type: 'source-sheet' }
  | { type: 'viewer'; initialIndex: number }
  | { type: 'failed-upload'; entry: OutboxEntry };

export function useGalleryViewModel(dog: Dog) {
  const { t } = useTranslation(['gallery', 'common']);
  const { uid, outbox } = useSession();
  const navigation = useAppNavigation();
  const { runAction } = useAction();
  const { pickPhotos, isProcessing } = usePhotoPicker();
  const photos = useLiveList(getPhotosQuery(dog, uid));
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const viewablePhotos = photos.items.filter(({ writeStatus }) => writeStatus !== 'failed');

  function closeOverlay() {
    setOverlay(null);
  }

  function openPhoto({ id, writeStatus }: Synced<Photo>) {
    if (writeStatus !== 'failed') {
      setOverlay({
        type: 'viewer',
        initialIndex: viewablePhotos.findIndex((photo) => photo.id === id),
      });
      return;
    }
    const entry = findFailedEntry(outbox.store.getState(), id);
    if (entry) setOverlay({ type: 'failed-upload', entry });
  }

  function addPhotos(source: PhotoSource) {
    return runAction(async () => {
      const uris = await pickPhotos(source, MAX_SELECTION_COUNT);
      for (const uri of uris) await outbox.enqueueWrite(buildPhotoCreation(dog, uri));
    });
  }

  function confirmDeletion({ id }: Photo) {
    function deletePhoto() {
      closeOverlay();
      return outbox.enqueueWrite(buildPhotoDeletion(dog, id));
    }

    return runAction(deletePhoto, {
      title: t('deleteTitle'),
      message: t('deleteMessage'),
      confirmLabel: t('common:actions.delete'),
    });
  }

  function reportPhoto({ id, ownerId }: Photo) {
    closeOverlay();
    navigation.navigate('AbuseReport', {
      ownerId,
      collectionPath: photoCollection.path,
      documentId: id,
    });
  }

  return {
    photos,
    viewablePhotos,
    overlay,
    isOwnDog: dog.ownerId === uid,
    isPreparing: isProcessing,
    addAction: { label: t('add'), onPress: () => setOverlay({ type: 'source-sheet' }) },
    openPhoto,
    closeOverlay,
    addPhotos,
    confirmDeletion,
    reportPhoto,
  };
}

export type GalleryViewModel = ReturnType<typeof useGalleryViewModel>;
