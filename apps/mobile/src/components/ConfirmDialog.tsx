import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';
import type { ModalProps } from './ModalFrame';

export interface ConfirmDialogProps extends Omit<ModalProps, 'footer'> {
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  /** While the confirmed action runs, the dialog cannot be dismissed. */
  isBusy?: boolean;
}

/** With `tone="error"` the confirm button is destructive. */
export function ConfirmDialog({
  message,
  confirmLabel,
  onConfirm,
  onDismiss,
  isBusy = false,
  children,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();

  function dismissUnlessBusy(): void {
    if (!isBusy) {
      onDismiss();
    }
  }

  return (
    <Dialog
      {...dialogProps}
      onDismiss={dismissUnlessBusy}
      footer={
        <ButtonRow>
          <Button
            label={t('common.cancel')}
            variant="tonal"
            tone="neutral"
            isDisabled={isBusy}
            onPress={onDismiss}
          />
          <Button
            label={confirmLabel}
            variant={dialogProps.tone === 'error' ? 'tonal' : 'filled'}
            tone={dialogProps.tone}
            isBusy={isBusy}
            onPress={onConfirm}
          />
        </ButtonRow>
      }
    >
      <AppText color="textSecondary">{message}</AppText>
      {children}
    </Dialog>
  );
}
