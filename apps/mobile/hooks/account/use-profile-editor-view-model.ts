import { displayNameSchema } from '@crosspaws/domain/account/profile';
import { useState } from 'react';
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

type ProfileFormValues = z.infer<typeof profileFormSchema>;

export function useProfileEditorViewModel() {
  const { uid, outbox, services } = useSession();
  const { profile } = useAccount();
  const navigation = useAppNavigation();
  const [initialAvatarUrl] = useState(profile.avatarUrl);

  async function saveWithNewAvatar(values: ProfileFormValues) {
    const previousUrl = profile.avatarUrl;
    await outbox.submitWrite(buildProfileUpdate(uid, values));
    if (previousUrl && services.mediaStore.isStoredUrl(previousUrl)) {
      await outbox.enqueueWrite(buildAvatarRemoval(previousUrl));
    }
  }

  async function saveProfile(values: ProfileFormValues) {
    if (values.avatarUrl === initialAvatarUrl) {
      // An unchanged `avatarUrl` can be an earlier write's local file, deleted after its upload.
      await outbox.submitWrite(buildProfileUpdate(uid, { displayName: values.displayName }));
    } else {
      await saveWithNewAvatar(values);
    }
    navigation.goBack();
  }

  return useZodForm({ schema: profileFormSchema, defaultValues: profile, onSubmit: saveProfile });
}
