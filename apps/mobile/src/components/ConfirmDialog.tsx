import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Dialog } from './Dialog';
import { ModalActions } from './ModalActions';
import type { ModalProps } from './ModalFrame';

export interface ConfirmDialogProps extends Omit<ModalProps, 'footer'> {
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
}

/** With `tone="error"` the confirm button is destructive. */
export function ConfirmDialog({
  message,
  confirmLabel,
  onConfirm,
  children,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const { tone, isBusy, onDismiss } = dialogProps;
  return (
    <Dialog
      {...dialogProps}
      footer={
        <ModalActions
          label={confirmLabel}
          variant={tone === 'error' ? 'tonal' : 'filled'}
          tone={tone}
          isBusy={isBusy}
          onPress={onConfirm}
          onCancel={onDismiss}
        />
      }
    >
      <AppText color="textSecondary">{message}</AppText>
      {children}
    </Dialog>
  );
}
