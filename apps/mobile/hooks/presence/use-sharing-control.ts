import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { stopAccountSharing } from '../../lib/presence/stop-sharing';
import { useSharingStore } from '../../stores/sharing-store';
import { useSession } from '../core/use-session';
import { useHasPreciseLocation } from '../map/use-has-precise-location';
import { useKeyedState } from '../map/use-keyed-state';
import { useSharingStatus } from './use-sharing-status';

/** Switching on opens the sheet that asks for dogs and audience; switching off stops at once. */
export function useSharingControl() {
  const { t } = useTranslation('presence');
  const session = useSession();
  const { period, remotePeriod, startingId } = useSharingStore();
  const status = useSharingStatus();
  const hasPreciseLocation = useHasPreciseLocation();
  const [isSheetOpen, setIsSheetOpen] = useKeyedState<boolean>(useIsFocused());
  const isOn = period !== null || remotePeriod !== null || startingId !== null;

  function setIsOn(shouldShare: boolean) {
    if (shouldShare) setIsSheetOpen(true);
    else void stopAccountSharing(session);
  }

  return {
    status,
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
