import { dogDetailsSchema, type Dog, type DogDetails } from '@crosspaws/domain/dogs/dog';
import { randomUUID } from 'expo-crypto';
import { buildDogCreation, buildDogDeletion, buildDogUpdate } from '../../lib/dogs/dog-writes';
import { useTranslation } from 'react-i18next';
import { useAction } from '../core/use-action';
import { useAppNavigation } from '../core/use-app-navigation';
import { useSession } from '../core/use-session';
import { useZodForm } from '../core/use-zod-form';

const NEW_DOG_DETAILS: DogDetails = {
  name: '',
  photoUrl: null,
  breed: '',
  birthDate: null,
  size: 'medium',
  sex: 'f',
  temperament: [],
  bio: '',
};

export function useDogEditorViewModel(dog: Dog | null) {
  const { t } = useTranslation('dogs');
  const { uid, outbox } = useSession();
  const navigation = useAppNavigation();
  const { runAction, isRunning } = useAction();

  async function saveDog(details: DogDetails) {
    const write = dog
      ? buildDogUpdate(dog.id, details)
      : buildDogCreation({ ...details, id: randomUUID(), ownerId: uid, createdAt: Date.now() });
    await outbox.submitWrite(write);
    navigation.goBack();
  }

  const { form, control, submitForm } = useZodForm({
    schema: dogDetailsSchema,
    defaultValues: dog ?? NEW_DOG_DETAILS,
    onSubmit: saveDog,
  });

  async function confirmDeletion(deletedDog: Dog) {
    async function deleteDog() {
      // Without edits, leaving the form does not ask to discard them.
      form.reset();
      await outbox.submitWrite(buildDogDeletion(deletedDog));
      navigation.popTo('Tabs', { screen: 'Profile' });
    }

    await runAction(deleteDog, {
      title: t('editor.deleteTitle', { name: deletedDog.name }),
      message: t('editor.deleteMessage'),
      confirmLabel: t('editor.deleteConfirm'),
    });
  }

  return { control, submitForm, confirmDeletion, isDeleting: isRunning };
}
