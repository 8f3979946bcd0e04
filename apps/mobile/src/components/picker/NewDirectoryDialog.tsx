import type { SyncSide } from '@pairfold/domain';
import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import type { ReactElement } from 'react';
import { Controller, useForm, type FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useModal } from '../../hooks/useModal';
import { Dialog } from '../Dialog';
import { ModalActions } from '../ModalActions';
import { Notice } from '../Notice';
import { TextField } from '../TextField';
import { validateDirectoryName, type DirectoryNameError } from './validateDirectoryName';

/** The form stores a code as the field's error message. */
type NameErrorCode = DirectoryNameError | 'duplicate';

interface NewDirectoryDialogProps<Directory> {
  side: SyncSide;
  parentName: string;
  /** Resolves with null when `name` is taken. */
  createDirectory: (name: string) => Promise<Directory | null>;
  onCreated: (directory: Directory) => void;
  onClosed: () => void;
}

export function NewDirectoryDialog<Directory>({
  side,
  parentName,
  createDirectory,
  onCreated,
  onClosed,
}: NewDirectoryDialogProps<Directory>): ReactElement {
  const { t } = useTranslation();
  const { modalProps, closeModal } = useModal(onClosed);
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    mode: 'onChange',
    defaultValues: { name: '' },
  });
  const creation = useMutation({ mutationFn: createDirectory });

  function describeError(error: FieldError | undefined): string | undefined {
    return error && t(`common.newDirectory.nameError.${error.message as NameErrorCode}`);
  }

  function handleResult(directory: Directory | null): void {
    if (directory === null) {
      setError('name', { message: 'duplicate' });
    } else {
      closeModal(() => onCreated(directory));
    }
  }

  function submitForm(): void {
    if (modalProps.isVisible && !creation.isPending) {
      void handleSubmit(({ name }) => creation.mutate(name.trim(), { onSuccess: handleResult }))();
    }
  }

  return (
    <Dialog
      {...modalProps}
      isBusy={creation.isPending}
      icon={FolderPlus}
      title={t('common.newDirectory.title')}
      subtitle={t('common.newDirectory.location', { name: parentName })}
      // Android shows no keyboard for `autoFocus` while the dialog's window is opening.
      onShown={() => setFocus('name')}
      onScrimPress={formState.isDirty ? () => Keyboard.dismiss() : undefined}
      footer={
        <ModalActions
          label={t('common.newDirectory.create')}
          isDisabled={!formState.isValid}
          isBusy={creation.isPending}
          onPress={submitForm}
          onCancel={modalProps.onDismiss}
        />
      }
    >
      <Controller
        control={control}
        name="name"
        rules={{ validate: (name) => validateDirectoryName(name.trim(), side) ?? true }}
        render={({ field: { ref, value, onChange }, fieldState: { error } }) => (
          <TextField
            ref={ref}
            label={t('common.newDirectory.nameLabel')}
            value={value}
            hint={t('common.newDirectory.nameHint')}
            errorMessage={describeError(error)}
            autoCorrect={false}
            enterKeyHint="done"
            submitBehavior="submit"
            onChangeText={onChange}
            onSubmitEditing={submitForm}
          />
        )}
      />
      {creation.isError && (
        <Notice tone="error" icon={CircleAlert} message={t(`${side}Picker.createFailed`)} />
      )}
    </Dialog>
  );
}
