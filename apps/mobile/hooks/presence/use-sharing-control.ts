import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { updateSharedPosition } from '../../lib/presence/sharing';
import { hasMovedSinceUpdate } from '../../lib/presence/sharing-status';
import { stopAccountSharing } from '../../lib/presence/stop-sharing';
import { useActiveWalkStore } from '../../stores/active-walk-store';
import { useSessionStore } from '../../stores/session-store';
import { useSharingStore } from '../../stores/sharing-store';
import { useAction } from '../core/use-action';
import { useSession } from '../core/use-session';
import { useHasPreciseLocation } from '../map/use-has-precise-location';
import { useKeyedState } from '../map/use-keyed-state';
import { useSharingStatus } from './use-sharing-status';

/** Switching on opens the sheet that asks for dogs and audience; switching off stops at once. */
export function useSharingControl() {
  const { t } = useTranslation('presence');
  const session = useSession();
  const { period, remotePeriod, startingId, lastAcceptedFix } = useSharingStore();
  const status = useSharingStatus();
  const hasPreciseLocation = useHasPreciseLocation();
  const [isSheetOpen, setIsSheetOpen] = useKeyedState<boolean>(useIsFocused());
  const isOn = period !== null || remotePeriod !== null || startingId !== null;

  const isWalking = useActiveWalkStore((state) => state.walk !== null);
  const hasMoved = useSessionStore(({ fix }) => hasMovedSinceUpdate(lastAcceptedFix, fix));
  const isOutdated = hasMoved && !isWalking;
  const { runAction, isRunning } = useAction();

  function getMessage(): string {
    if (isOutdated) return t('sharing.outdated');
    if (status === 'hidden' && !isWalking) return t('sharing.hiddenUntilUpdate');
    return t(`sharing.message.${status}`);
  }

  function setIsOn(shouldShare: boolean) {
    if (shouldShare) setIsSheetOpen(true);
    else void stopAccountSharing(session);
  }

  return {
    status,
    message: getMessage(),
    /** Non-null once the user has moved outside a walk, which publishes no further update. */
    updateButtonProps: isOutdated
      ? {
          label: t('sharing.update'),
          isLoading: isRunning,
          onPress: () => runAction(() => updateSharedPosition(session)),
        }
      : null,
    sharedDogIds: (period ?? remotePeriod)?.dogIds ?? [],
    toggleProps: {
      label: t('sharing.toggle'),
      value: isOn,
      onChange: setIsOn,
      isDisabled: !isOn && !hasPreciseLocation,
    },
    isSheetOpen,
    openSheet: () => setIsSheetOpen(true),
    closeSheet: () => setIsSheetOpen(false),
  } as const;
}
