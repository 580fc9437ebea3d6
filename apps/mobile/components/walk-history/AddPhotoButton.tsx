import type { Dog } from '@crosspaws/domain/dogs/dog';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/core/use-action';
import { useSession } from '../../hooks/core/use-session';
import { usePhotoPicker, type PhotoSource } from '../../hooks/media/use-photo-picker';
import { buildPhotoCreation } from '../../lib/gallery/photo-writes';
import { PhotoSourceSheet } from '../media/PhotoSourceSheet';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { ModalSheet } from '../ui/ModalSheet';
import { DogPortrait } from '../dogs/DogPortrait';
import { PanelHeading } from '../walking/PanelHeading';

interface AddPhotoButtonProps {
  /** Not empty. With several, the user chooses the gallery. */
  dogs: Dog[];
  onAdded: (dog: Dog) => void;
}

export function AddPhotoButton({ dogs, onAdded }: AddPhotoButtonProps) {
  const { t } = useTranslation('walk-history');
  const { outbox } = useSession();
  const { runAction } = useAction();
  const { pickPhotos, isProcessing } = usePhotoPicker();
  const [isChoosingDog, setIsChoosingDog] = useState(false);
  const [chosenDog, setChosenDog] = useState<Dog | null>(null);

  function chooseDog(dog: Dog) {
    setIsChoosingDog(false);
    setChosenDog(dog);
  }

  async function addPhoto(dog: Dog, source: PhotoSource) {
    const uri = (await pickPhotos(source, 1)).at(0);
    if (!uri) return;
    await outbox.enqueueWrite(buildPhotoCreation(dog, uri));
    onAdded(dog);
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="camera"
        label={t('summary.addPhoto')}
        isLoading={isProcessing}
        onPress={() => (dogs.length === 1 ? chooseDog(dogs[0]) : setIsChoosingDog(true))}
      />
      {isChoosingDog && (
        <ModalSheet onClose={() => setIsChoosingDog(false)}>
          <PanelHeading title={t('summary.chooseGallery')} />
          {dogs.map((dog) => (
            <ListRow
              key={dog.id}
              isFlush
              title={dog.name}
              leading={<DogPortrait dog={dog} />}
              onPress={() => chooseDog(dog)}
            />
          ))}
        </ModalSheet>
      )}
      {chosenDog && (
        <PhotoSourceSheet
          isVisible
          onClose={() => setChosenDog(null)}
          onSelect={(source) => runAction(() => addPhoto(chosenDog, source))}
        />
      )}
    </>
  );
}
