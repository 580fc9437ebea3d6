import { custodySchema, type FoundDog } from '@crosspaws/domain/found-dogs/found-dog';
import { AREA_SIDE_M } from '@crosspaws/domain/lost-dogs/last-seen-area';
import { useTranslation } from 'react-i18next';
import { DogSizeField } from '../../components/dogs/DogSizeField';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateTimeField } from '../../components/form/DateTimeField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { PointField } from '../../components/map/PointField';
import { PhotoField } from '../../components/media/PhotoField';
import { EditorLoader } from '../../components/offline/EditorLoader';
import { useNow } from '../../hooks/core/use-now';
import { useFoundDog } from '../../hooks/found-dogs/use-found-dog';
import { useFoundDogEditorViewModel } from '../../hooks/found-dogs/use-found-dog-editor-view-model';
import { formatLength } from '../../lib/i18n/format';
import type { ScreenProps } from '../../navigation/route-params';

interface FoundDogEditorProps {
  foundDog: FoundDog | null;
}

function FoundDogEditor({ foundDog }: FoundDogEditorProps) {
  const { t } = useTranslation(['found-dogs', 'lost-dogs']);
  const now = useNow();
  const { control, submitForm } = useFoundDogEditorViewModel(foundDog);
  const custodyOptions = custodySchema.options.map((value) => ({
    value,
    label: t(`editor.custodyOptions.${value}`),
  }));

  return (
    <FormScreen
      title={t('title')}
      submitLabel={foundDog ? undefined : t('lost-dogs:editor.submit')}
      control={control}
      onSubmit={submitForm}
    >
      <PhotoField control={control} name="photoUrl" label={t('editor.photo')} shape="wide" />
      <ChoiceField
        control={control}
        name="custody"
        label={t('editor.custody')}
        options={custodyOptions}
        variant="segmented"
      />
      <DogSizeField control={control} name="size" />
      <PointField
        control={control}
        name="point"
        label={t('editor.point')}
        hint={t('lost-dogs:editor.lastSeenPointHint', { distance: formatLength(AREA_SIDE_M) })}
      />
      <DateTimeField
        control={control}
        name="foundAt"
        label={t('editor.foundAt')}
        maximumDate={now}
      />
      <TextField
        control={control}
        name="description"
        label={t('lost-dogs:editor.description')}
        placeholder={t('editor.descriptionPlaceholder')}
        hint={t('editor.descriptionHint')}
        multiline
      />
    </FormScreen>
  );
}

export function FoundDogEditorScreen({ route }: ScreenProps<'FoundDogEditor'>) {
  const { t } = useTranslation('found-dogs');
  const { foundDogId } = route.params;
  const liveDog = useFoundDog(foundDogId);

  if (!foundDogId) return <FoundDogEditor foundDog={null} />;
  return (
    <EditorLoader title={t('title')} source={liveDog}>
      {(foundDog) => <FoundDogEditor foundDog={foundDog} />}
    </EditorLoader>
  );
}
