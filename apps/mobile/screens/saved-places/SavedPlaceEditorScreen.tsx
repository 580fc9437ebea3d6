import type { Point } from '@crosspaws/domain/geo/point';
import type { SavedPlace } from '@crosspaws/domain/saved-places/saved-place';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { PointField } from '../../components/map/PointField';
import { EditorLoader } from '../../components/offline/EditorLoader';
import { Button } from '../../components/ui/Button';
import { useUserPosition } from '../../hooks/map/use-user-position';
import { usePlaceEditorViewModel } from '../../hooks/saved-places/use-place-editor-view-model';
import { useSavedPlace } from '../../hooks/saved-places/use-saved-places';
import type { ScreenProps } from '../../navigation/route-params';

interface PlaceEditorProps {
  title: string;
  place: SavedPlace | null;
  initialPoint: Point;
}

function PlaceEditor({ title, place, initialPoint }: PlaceEditorProps) {
  const { t } = useTranslation('saved-places');
  const { control, submitForm, confirmDeletion, isDeleting } = usePlaceEditorViewModel(
    place,
    initialPoint,
  );

  return (
    <FormScreen title={title} control={control} onSubmit={submitForm}>
      <TextField
        control={control}
        name="name"
        label={t('editor.name')}
        placeholder={t('editor.namePlaceholder')}
        hint={t('editor.nameHint')}
        autoFocus={!place}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <PointField control={control} name="point" label={t('editor.point')} />
      {place && (
        <Button
          variant="danger"
          label={t('editor.delete')}
          isLoading={isDeleting}
          onPress={() => confirmDeletion(place)}
        />
      )}
    </FormScreen>
  );
}

export function SavedPlaceEditorScreen({ route }: ScreenProps<'SavedPlaceEditor'>) {
  const { t } = useTranslation('saved-places');
  const { placeId, point } = route.params;
  const position = useUserPosition();
  const livePlace = useSavedPlace(placeId);

  if (!placeId) {
    return (
      <PlaceEditor title={t('editor.newTitle')} place={null} initialPoint={point ?? position} />
    );
  }
  return (
    <EditorLoader title={t('editor.editTitle')} source={livePlace}>
      {(place) => <PlaceEditor title={t('editor.editTitle')} place={place} initialPoint={place} />}
    </EditorLoader>
  );
}
