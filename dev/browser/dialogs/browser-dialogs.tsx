import type {
  ConfirmOptions,
  DialogService,
} from '@crosspaws/mobile/services/dialogs/dialog-service';
import { createRoot } from 'react-dom/client';
import { ModalDialog } from './ModalDialog';

type AlertOptions = Omit<ConfirmOptions, 'cancelLabel'> & { cancelLabel?: string };

function showAlert(
  { message, ...dialogProps }: AlertOptions,
  onAnswer?: (isConfirmed: boolean) => void,
): void {
  const root = createRoot(document.createElement('div'));

  function closeAlert(isConfirmed: boolean): void {
    root.unmount();
    onAnswer?.(isConfirmed);
  }

  root.render(
    <ModalDialog
      {...dialogProps}
      role="alertdialog"
      onConfirm={() => closeAlert(true)}
      onCancel={() => closeAlert(false)}
    >
      {message && <p>{message}</p>}
    </ModalDialog>,
  );
}

export const browserDialogs: DialogService = {
  confirmAction: (options) => new Promise((resolve) => showAlert(options, resolve)),
  showMessage: ({ title, message, dismissLabel }) =>
    showAlert({ title, message, confirmLabel: dismissLabel }),
};
