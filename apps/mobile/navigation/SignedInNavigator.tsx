import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  NavigationContainer,
  type LinkingOptions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { useState, type Ref } from 'react';
import { OfflinePrefetcher } from '../components/offline/OfflinePrefetcher';
import { AccountContext, useAccountLoader } from '../hooks/account/use-account';
import { AccountLoadScreen } from '../screens/account/AccountLoadScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { useSessionStore } from '../stores/session-store';
import { MainStack } from './MainStack';
import type { RouteParams } from './route-params';
import { useContainerProps } from './use-container-props';

const LINKING_OPTIONS: LinkingOptions<RouteParams> = {
  prefixes: ['crosspaws://'],
  config: {
    initialRouteName: 'Tabs',
    screens: { OwnerProfile: 'owners/:ownerId([A-Za-z0-9-]+)' },
  },
};

/** By default the navigator opens only the launch URL, and misses a `linkUrl` from before sign-in. */
function getLinkingOptions(linkUrl: string | null): LinkingOptions<RouteParams> {
  return linkUrl ? { ...LINKING_OPTIONS, getInitialURL: () => linkUrl } : LINKING_OPTIONS;
}

export interface SignedInNavigatorProps {
  navigationRef?: Ref<NavigationContainerRef<RouteParams>>;
}

export function SignedInNavigator({ navigationRef }: SignedInNavigatorProps) {
  const containerProps = useContainerProps();
  const linkUrl = useSessionStore((state) => state.linkUrl);
  const { account, needsOnboarding, loadState } = useAccountLoader();
  // Onboarding has one more step after the account is complete, so it ends itself.
  const [phase, setPhase] = useState<'onboarding' | 'first-dog' | 'tabs'>('tabs');
  if (needsOnboarding && phase !== 'onboarding') setPhase('onboarding');

  if (phase === 'onboarding') {
    return (
      <OnboardingScreen
        isAccountReady={account !== null}
        onAddDog={() => setPhase('first-dog')}
        onSkipDog={() => setPhase('tabs')}
      />
    );
  }
  if (!account) return <AccountLoadScreen state={loadState} />;
  return (
    <AccountContext value={account}>
      <OfflinePrefetcher />
      <NavigationContainer
        {...containerProps}
        ref={navigationRef}
        linking={getLinkingOptions(linkUrl)}
      >
        <BottomSheetModalProvider>
          <MainStack opensDogEditor={phase === 'first-dog'} />
        </BottomSheetModalProvider>
      </NavigationContainer>
    </AccountContext>
  );
}
