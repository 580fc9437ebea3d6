import type { Dog } from '@crosspaws/domain/dogs/dog';
import { useTranslation } from 'react-i18next';
import { DogFields } from '../../components/dogs/DogFields';
import { FormScreen } from '../../components/form/FormScreen';
import { EditorLoader } from '../../components/offline/EditorLoader';
import { Button } from '../../components/ui/Button';
import { useDogEditorViewModel } from '../../hooks/dogs/use-dog-editor-view-model';
import { useDogById } from '../../hooks/dogs/use-dogs';
import type { ScreenProps } from '../../navigation/route-params';

interface DogEditorProps {
  title: string;
  dog: Dog | null;
}

function DogEditor({ title, dog }: DogEditorProps) {
  const { t } = useTranslation('dogs');
  const { control, submitForm, deleteDog, isDeleting } = useDogEditorViewModel(dog);

  return (
    <FormScreen title={title} control={control} onSubmit={submitForm}>
      <DogFields control={control} />
      {dog && (
        <Button
          variant="danger"
          label={t('editor.delete', { name: dog.name })}
          isLoading={isDeleting}
          onPress={() => deleteDog(dog)}
        />
      )}
    </FormScreen>
  );
}

export function DogEditorScreen({ route }: ScreenProps<'DogEditor'>) {
  const { t } = useTranslation('dogs');
  const liveDog = useDogById(route.params.dogId);

  if (!route.params.dogId) return <DogEditor title={t('editor.newTitle')} dog={null} />;
  return (
    <EditorLoader title={t('editor.editTitle')} source={liveDog}>
      {(dog) => <DogEditor title={t('editor.editTitle')} dog={dog} />}
    </EditorLoader>
  );
}
