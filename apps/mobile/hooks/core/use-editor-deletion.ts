import { useTranslation } from 'react-i18next';
import type { Write } from '../../lib/offline/write';
import { useAction } from './use-action';
import { useAppNavigation } from './use-app-navigation';
import { useSession } from './use-session';

/** Deletes an editor's document after one confirmation. A failed deletion keeps the form's edits. */
export function useEditorDeletion(resetForm: () => void, leaveEditor: () => void) {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const navigation = useAppNavigation();
  const { runAction, isRunning } = useAction();

  async function submitDeletion(write: Write) {
    await outbox.submitWrite(write);
    if (!navigation.isFocused()) return;
    // Without edits, leaving the form does not ask to discard them.
    resetForm();
    leaveEditor();
  }

  function confirmDeletion(write: Write, title: string, message: string) {
    return runAction(() => submitDeletion(write), {
      title,
      message,
      confirmLabel: t('actions.delete'),
    });
  }

  return { confirmDeletion, isDeleting: isRunning };
}
