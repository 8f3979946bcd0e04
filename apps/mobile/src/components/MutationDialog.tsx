import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { useModal } from '../hooks/useModal';
import { ConfirmDialog, type ConfirmDialogProps } from './ConfirmDialog';
import { Notice } from './Notice';

interface MutationDialogProps extends Omit<
  ConfirmDialogProps,
  'isVisible' | 'isBusy' | 'onConfirm' | 'onDismiss' | 'onHidden'
> {
  mutationFn: () => Promise<unknown>;
  failureMessage: string;
  /** Must unmount the dialog. */
  onClosed: () => void;
  /** Called after `onClosed` when `mutationFn` has resolved. */
  onSuccess?: () => void;
}

/** Confirms an operation, stays open while it runs, and shows its failure for another attempt. */
export function MutationDialog({
  mutationFn,
  failureMessage,
  onClosed,
  onSuccess,
  children,
  ...dialogProps
}: MutationDialogProps): ReactElement {
  const { modalProps, closeModal } = useModal(onClosed);
  const mutation = useMutation({ mutationFn, onSuccess: () => closeModal(onSuccess) });
  return (
    <ConfirmDialog
      {...dialogProps}
      {...modalProps}
      isBusy={mutation.isPending || mutation.isSuccess}
      onConfirm={() => mutation.mutate()}
    >
      {mutation.isError && <Notice tone="error" icon={CircleAlert} message={failureMessage} />}
      {children}
    </ConfirmDialog>
  );
}
