export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

export interface MessageOptions {
  title: string;
  message?: string;
  dismissLabel: string;
}

export interface DialogService {
  confirmAction(options: ConfirmOptions): Promise<boolean>;
  showMessage(options: MessageOptions): void;
}
