import { careCardDetailsSchema, type CareCard } from '@crosspaws/domain/care/care-card';
import { buildCareCardUpdate } from '../../lib/care/care-writes';
import { useAppNavigation } from '../core/use-app-navigation';
import { useSession } from '../core/use-session';
import { useZodForm } from '../core/use-zod-form';

export function useCareCardEditorViewModel(card: CareCard, dogName: string) {
  const { outbox } = useSession();
  const navigation = useAppNavigation();

  return useZodForm({
    schema: careCardDetailsSchema,
    defaultValues: card,
    async onSubmit(details) {
      await outbox.submitWrite(buildCareCardUpdate(card, details, dogName));
      navigation.goBack();
    },
  });
}
