import { toPoint, type Point } from '@crosspaws/domain/geo/point';
import {
  placeDetailsSchema,
  type PlaceDetails,
  type SavedPlace,
} from '@crosspaws/domain/saved-places/saved-place';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { getServerNow } from '../../lib/clock/server-clock';
import {
  buildPlaceCreation,
  buildPlaceDeletion,
  buildPlaceUpdate,
} from '../../lib/saved-places/saved-place-writes';
import { useAppNavigation } from '../core/use-app-navigation';
import { useEditorDeletion } from '../core/use-editor-deletion';
import { useSession } from '../core/use-session';
import { useZodForm } from '../core/use-zod-form';

export function usePlaceEditorViewModel(place: SavedPlace | null, initialPoint: Point) {
  const { t } = useTranslation('saved-places');
  const { uid, outbox } = useSession();
  const navigation = useAppNavigation();

  async function savePlace(details: PlaceDetails) {
    const write = place
      ? buildPlaceUpdate(place, details)
      : buildPlaceCreation({ id: randomUUID(), ownerId: uid, createdAt: getServerNow() }, details);
    await outbox.submitWrite(write);
    navigation.goBack();
  }

  const { form, control, submitForm } = useZodForm({
    schema: placeDetailsSchema,
    defaultValues: { name: place?.name ?? '', point: toPoint(initialPoint) },
    onSubmit: savePlace,
  });
  const deletion = useEditorDeletion(form.reset, navigation.goBack);

  function confirmDeletion(deletedPlace: SavedPlace) {
    const title = t('editor.deleteTitle', { name: deletedPlace.name });
    return deletion.confirmDeletion(
      buildPlaceDeletion(deletedPlace),
      title,
      t('editor.deleteMessage'),
    );
  }

  return { control, submitForm, confirmDeletion, isDeleting: deletion.isDeleting };
}
