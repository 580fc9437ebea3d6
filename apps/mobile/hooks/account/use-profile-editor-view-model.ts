import { displayNameSchema } from '@crosspaws/domain/account/profile';
import { z } from 'zod';
import { buildAvatarRemoval, buildProfileUpdate } from '../../lib/account/account-writes';
import { useAppNavigation } from '../core/use-app-navigation';
import { useSession } from '../core/use-session';
import { useZodForm } from '../core/use-zod-form';
import { useAccount } from './use-account';

const profileFormSchema = z.object({
  displayName: displayNameSchema,
  avatarUrl: z.string().nullable(),
});

export function useProfileEditorViewModel() {
  const { uid, outbox, services } = useSession();
  const { profile } = useAccount();
  const navigation = useAppNavigation();

  async function saveProfile(details: z.infer<typeof profileFormSchema>) {
    const previousUrl = profile.avatarUrl;
    await outbox.submitWrite(buildProfileUpdate(uid, details));
    if (
      previousUrl &&
      previousUrl !== details.avatarUrl &&
      services.mediaStore.isStoredUrl(previousUrl)
    ) {
      await outbox.enqueueWrite(buildAvatarRemoval(previousUrl));
    }
    navigation.goBack();
  }

  return useZodForm({ schema: profileFormSchema, defaultValues: profile, onSubmit: saveProfile });
}
