import { useTranslation } from 'react-i18next';
import { useSharingControl } from '../../hooks/presence/use-sharing-control';
import { dismissSharingEnd } from '../../lib/presence/stop-sharing';
import { useSharingStore } from '../../stores/sharing-store';
import { Notice } from '../ui/Notice';
import { SharingSheet } from './SharingSheet';

/** Shown after a stop that the user did not ask for. */
export function SharingEndedNotice() {
  const { t } = useTranslation('presence');
  const endReason = useSharingStore((state) => state.endReason);
  const { toggleProps, isSheetOpen, openSheet, closeSheet } = useSharingControl();

  return (
    <>
      {endReason && (
        <Notice
          isFloating
          tone="amber"
          icon="eye-off"
          title={t(`ended.${endReason}.title`)}
          message={t(`ended.${endReason}.message`)}
          action={
            toggleProps.isDisabled ? undefined : { label: t('ended.action'), onPress: openSheet }
          }
          onDismiss={dismissSharingEnd}
        />
      )}
      {isSheetOpen && <SharingSheet onClose={closeSheet} />}
    </>
  );
}
