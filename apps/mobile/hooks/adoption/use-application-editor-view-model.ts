import {
  applicationDetailsSchema,
  buildApplication,
  type ApplicationDetails,
} from '@crosspaws/domain/adoption/application';
import type { Listing } from '@crosspaws/domain/adoption/listing';
import { randomUUID } from 'expo-crypto';
import { buildApplicationSubmission } from '../../lib/adoption/adoption-writes';
import { getServerNow } from '../../lib/clock/server-clock';
import { useAppNavigation } from '../core/use-app-navigation';
import { useSession } from '../core/use-session';
import { useZodForm } from '../core/use-zod-form';

export function useApplicationEditorViewModel(listing: Listing) {
  const { uid, outbox } = useSession();
  const navigation = useAppNavigation();

  async function sendApplication(details: ApplicationDetails) {
    const submission = { ...details, listingId: listing.id, submissionId: randomUUID() };
    const application = buildApplication(submission, listing, uid, getServerNow());
    await outbox.submitWrite(buildApplicationSubmission(application));
    navigation.goBack();
  }

  return useZodForm({
    schema: applicationDetailsSchema,
    defaultValues: { message: '', hasPets: false },
    onSubmit: sendApplication,
  });
}
