import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { stopSharing } from '../../lib/presence/stop-sharing';
import { useSessionStore } from '../../stores/session-store';
import { useSharingStore } from '../../stores/sharing-store';
import { useSession } from '../core/use-session';
import { useHasPreciseLocation } from '../map/use-has-precise-location';
import { useKeyedState } from '../map/use-keyed-state';

/** Switching on opens the sheet that asks for dogs and audience; switching off stops at once. */
export function useSharingControl() {
  const { t } = useTranslation('presence');
  const session = useSession();
  const { period, startingId, pendingStopIds } = useSharingStore();
  const isOnline = useSessionStore((state) => state.isOnline);
  const hasPreciseLocation = useHasPreciseLocation();
  const [isSheetOpen, setIsSheetOpen] = useKeyedState<boolean>(useIsFocused());
  const isOn = period !== null || startingId !== null;

  function getStatus() {
    if (period) return period.isHiddenNearHome ? 'hidden' : period.visibility;
    if (startingId) return 'starting';
    return pendingStopIds.length > 0 && !isOnline ? 'stopping' : 'off';
  }

  function setIsOn(shouldShare: boolean) {
    if (shouldShare) setIsSheetOpen(true);
    else void stopSharing(session);
  }

  return {
    status: getStatus(),
    sharedDogIds: period?.dogIds ?? [],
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
