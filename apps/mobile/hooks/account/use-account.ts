import type { Profile } from '@crosspaws/domain/account/profile';
import type { Settings } from '@crosspaws/domain/account/settings';
import type { Point } from '@crosspaws/domain/geo/point';
import { createContext, use } from 'react';
import { getOwnProfileQuery, getSettingsQuery } from '../../lib/account/account-queries';
import type { Synced } from '../../lib/offline/pending-changes';
import { useLiveDocument } from '../core/use-live-document';
import { useSession } from '../core/use-session';

/** The signed-in user, once onboarded. */
interface Account {
  profile: Synced<Profile>;
  settings: Settings;
  homeArea: Point;
}

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount was called outside AccountContext');
  return account;
}

export function useAccountLoader() {
  const { uid } = useSession();
  const liveProfile = useLiveDocument(getOwnProfileQuery(uid));
  const liveSettings = useLiveDocument(getSettingsQuery(uid));
  const profile = liveProfile.document;
  const settings = liveSettings.document;
  const homeArea = settings?.homeArea;
  const blockingState = liveSettings.isStale ? liveSettings : liveProfile;

  function retryLoad() {
    liveSettings.retryLoad();
    liveProfile.retryLoad();
  }

  return {
    account: profile && settings && homeArea ? { profile, settings, homeArea } : null,
    // Only the server can say that an account is new; an empty cache cannot.
    needsOnboarding: !liveSettings.isStale && !liveProfile.isStale && !homeArea,
    loadState: { ...blockingState, retryLoad },
  };
}
