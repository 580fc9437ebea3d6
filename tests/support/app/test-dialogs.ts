import { waitFor } from '@testing-library/react-native';
import type {
  ConfirmOptions,
  DialogService,
  MessageOptions,
} from '../../../apps/mobile/services/dialogs/dialog-service';
import { runInAct } from './run-in-act';

interface OpenDialog {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

export function createTestDialogs() {
  const openDialogs: OpenDialog[] = [];
  const confirmations: ConfirmOptions[] = [];
  const messages: MessageOptions[] = [];

  const service: DialogService = {
    confirmAction(options) {
      confirmations.push(options);
      return new Promise((resolve) => openDialogs.push({ options, resolve }));
    },
    showMessage(options) {
      messages.push(options);
    },
  };

  async function answerDialog(isConfirmed: boolean): Promise<ConfirmOptions> {
    const { options, resolve } = await waitFor(() => {
      const dialog = openDialogs.shift();
      if (!dialog) throw new Error('No confirmation dialog is open');
      return dialog;
    });
    await runInAct(() => resolve(isConfirmed));
    return options;
  }

  const controls = {
    confirmations,
    messages,
    confirm: () => answerDialog(true),
    cancel: () => answerDialog(false),
  };

  return { service, controls };
}
