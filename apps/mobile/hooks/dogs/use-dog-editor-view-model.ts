import { dogDetailsSchema, type Dog, type DogDetails } from '@crosspaws/domain/dogs/dog';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { getServerNow } from '../../lib/clock/server-clock';
import { buildDogCreation, buildDogDeletion, buildDogUpdate } from '../../lib/dogs/dog-writes';
import { useAppNavigation } from '../core/use-app-navigation';
import { useEditorDeletion } from '../core/use-editor-deletion';
import { useSession } from '../core/use-session';
import { useZodForm } from '../core/use-zod-form';

/** `size` and `sex` have no default, which the owner could save without noticing. */
const NEW_DOG_DETAILS: Partial<DogDetails> = {
  size: undefined,
  sex: undefined,
  name: '',
  photoUrl: null,
  breed: '',
  birthDate: null,
  temperament: [],
  bio: '',
};

export function useDogEditorViewModel(dog: Dog | null) {
  const { t } = useTranslation('dogs');
  const { uid, outbox } = useSession();
  const navigation = useAppNavigation();

  async function saveDog(details: DogDetails) {
    const write = dog
      ? buildDogUpdate(dog, details)
      : buildDogCreation({ ...details, id: randomUUID(), ownerId: uid, createdAt: getServerNow() });
    await outbox.submitWrite(write);
    navigation.goBack();
  }

  const { form, control, submitForm } = useZodForm({
    schema: dogDetailsSchema,
    defaultValues: dog ?? NEW_DOG_DETAILS,
    onSubmit: saveDog,
  });
  const { confirmDeletion, isDeleting } = useEditorDeletion(form.reset, () =>
    navigation.popTo('Tabs', { screen: 'Profile' }),
  );

  function deleteDog(deletedDog: Dog) {
    const title = t('editor.deleteTitle', { name: deletedDog.name });
    return confirmDeletion(buildDogDeletion(deletedDog), title, t('editor.deleteMessage'));
  }

  return { control, submitForm, deleteDog, isDeleting };
}
