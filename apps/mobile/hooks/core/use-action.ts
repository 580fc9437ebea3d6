import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toCallableError } from '../../lib/firebase/errors';
import { getErrorMessage } from '../../lib/i18n/error-message';
import type { ConfirmOptions } from '../../services/dialogs/dialog-service';
import { useServices } from './use-services';

type Confirmation = Omit<ConfirmOptions, 'cancelLabel'> & { cancelLabel?: string };

/** Runs what a button does outside a form: asks first if needed, and shows a failure in a dialog. */
export function useAction() {
  const { t } = useTranslation();
  const { dialogs, errorReporter } = useServices();
  const [runningCount, setRunningCount] = useState(0);

  function showFailure(error: unknown): false {
    if (toCallableError(error).code === 'unexpected') errorReporter.report(error);
    dialogs.showMessage({ title: getErrorMessage(error), dismissLabel: t('actions.ok') });
    return false;
  }

  /** Never rejects. Resolves to true when `action` ran and succeeded. */
  async function runAction(
    action: () => Promise<unknown>,
    confirmation?: Confirmation,
  ): Promise<boolean> {
    if (confirmation) {
      const defaults = { cancelLabel: t('actions.cancel'), isDestructive: true };
      const isConfirmed = await dialogs.confirmAction({ ...defaults, ...confirmation });
      if (!isConfirmed) return false;
    }
    setRunningCount((count) => count + 1);
    const hasSucceeded = await action().then(() => true, showFailure);
    setRunningCount((count) => count - 1);
    return hasSucceeded;
  }

  return { runAction, isRunning: runningCount > 0 };
}
