import { displayNameSchema } from '@crosspaws/domain/account/profile';
import { useState } from 'react';
import { z } from 'zod';
import { buildProfileUpdate } from '../../lib/account/account-writes';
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
  const { outbox } = useSession();
  const { profile } = useAccount();
  const navigation = useAppNavigation();
  const [initialProfile] = useState(profile);

  async function saveProfile(values: ProfileFormValues) {
    await outbox.submitWrite(buildProfileUpdate(initialProfile, values));
    navigation.goBack();
  }

  return useZodForm({ schema: profileFormSchema, defaultValues: profile, onSubmit: saveProfile });
}
