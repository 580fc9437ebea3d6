import { useTranslation } from 'react-i18next';
import { useProfile } from '../account/use-profile';
import { useAppNavigation } from '../core/use-app-navigation';

/** How to show an owner, also while their profile is loading or after it was deleted. */
export function useOwnerIdentity(ownerId: string) {
  const { t } = useTranslation('friends');
  const navigation = useAppNavigation();
  const { document: profile, status } = useProfile(ownerId);
  const fallbackName = status === 'ready' ? t('owner.deleted') : t('owner.unknown');

  return {
    profile,
    name: profile?.displayName ?? fallbackName,
    openProfile: () => navigation.navigate('OwnerProfile', { ownerId }),
  };
}
