import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/core/use-services';

/** Asks for confirmation before the screen is removed while `hasUnsavedEdits` is true. */
export function useDiscardPrompt(hasUnsavedEdits: boolean): void {
  const { t } = useTranslation();
  const { dialogs, errorReporter } = useServices();
  const navigation = useNavigation();
  const [blockedRemoval, setBlockedRemoval] = useState<{ action: NavigationAction }>();

  usePreventRemove(hasUnsavedEdits, ({ data }) => setBlockedRemoval(data));

  const resumeRemoval = useEffectEvent(async (action: NavigationAction) => {
    if (hasUnsavedEdits) {
      const isConfirmed = await dialogs.confirmAction({
        title: t('form.discardTitle'),
        message: t('form.discardMessage'),
        confirmLabel: t('actions.discard'),
        cancelLabel: t('form.keepEditing'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    navigation.dispatch(action);
  });

  // A submit handler can navigate before the render that clears `hasUnsavedEdits`. Deciding in an
  // effect reads the value after that render.
  useEffect(() => {
    if (blockedRemoval) resumeRemoval(blockedRemoval.action).catch(errorReporter.report);
  }, [blockedRemoval, errorReporter]);
}
