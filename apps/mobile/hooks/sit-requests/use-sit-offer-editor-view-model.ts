import { sitOfferDetailsSchema } from '@crosspaws/domain/sit-requests/sit-offer';
import type { SitRequest } from '@crosspaws/domain/sit-requests/sit-request';
import { buildSitOfferSubmission } from '../../lib/sit-requests/sit-writes';
import { useAppNavigation } from '../core/use-app-navigation';
import { useSession } from '../core/use-session';
import { useZodForm } from '../core/use-zod-form';

export function useSitOfferEditorViewModel(request: SitRequest) {
  const { uid, outbox } = useSession();
  const navigation = useAppNavigation();

  return useZodForm({
    schema: sitOfferDetailsSchema,
    defaultValues: { message: '' },
    async onSubmit({ message }) {
      await outbox.submitWrite(buildSitOfferSubmission(request, uid, message));
      navigation.goBack();
    },
  });
}
