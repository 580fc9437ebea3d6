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
import { useAction } from '../core/use-action';
import { useAppNavigation } from '../core/use-app-navigation';
import { useSession } from '../core/use-session';
import { useZodForm } from '../core/use-zod-form';

export function usePlaceEditorViewModel(place: SavedPlace | null, initialPoint: Point) {
  const { t } = useTranslation(['saved-places', 'common']);
  const { uid, outbox } = useSession();
  const navigation = useAppNavigation();
  const { runAction, isRunning } = useAction();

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

  async function deletePlace(deletedPlace: SavedPlace) {
    // Without edits, leaving the form does not ask to discard them.
    form.reset();
    await outbox.submitWrite(buildPlaceDeletion(deletedPlace));
    navigation.goBack();
  }

  function confirmDeletion(deletedPlace: SavedPlace) {
    return runAction(() => deletePlace(deletedPlace), {
      title: t('editor.deleteTitle', { name: deletedPlace.name }),
      message: t('editor.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
    });
  }

  return { control, submitForm, confirmDeletion, isDeleting: isRunning };
}
