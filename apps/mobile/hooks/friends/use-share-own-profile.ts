import { useTranslation } from 'react-i18next';
import { useAccount } from '../account/use-account';
import { useAction } from '../core/use-action';
import { useServices } from '../core/use-services';

/** Matches the `OwnerProfile` path in navigation/SignedInNavigator.tsx. */
const PROFILE_LINK_PREFIX = 'crosspaws://owners/';

export function useShareOwnProfile() {
  const { t } = useTranslation('friends');
  const { shareSheet } = useServices();
  const { profile } = useAccount();
  const { runAction } = useAction();
  const link = `${PROFILE_LINK_PREFIX}${profile.id}`;
  const text = t('share.text', { name: profile.displayName, link });

  return () => runAction(() => shareSheet.shareText(text));
}
