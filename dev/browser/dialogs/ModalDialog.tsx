import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';
import './dialogs.css';

interface ModalDialogProps {
  role: 'dialog' | 'alertdialog';
  title: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children: ReactNode;
}

function showModal(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function ModalDialog({
  role,
  title,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
  children,
}: ModalDialogProps) {
  return createPortal(
    <dialog
      ref={showModal}
      className="dialog"
      role={role}
      aria-label={title}
      onCancel={onCancel}
      // React bubbles events through a portal, up to any Pressable that contains this dialog.
      onClick={(event) => event.stopPropagation()}
    >
      <form
        onSubmit={(event) => {
          event.preventDefault();
          onConfirm();
        }}
      >
        <h2>{title}</h2>
        {children}
        <footer>
          {cancelLabel && (
            <button type="button" onClick={onCancel}>
              {cancelLabel}
            </button>
          )}
          <button type="submit" data-destructive={isDestructive}>
            {confirmLabel}
          </button>
        </footer>
      </form>
    </dialog>,
    document.body,
  );
}
