import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from './useSnackbar';

/** A mutation that writes the configuration, and reports a failed write in the snackbar. */
export function useSaveMutation<Variables = void>(
  saveChanges: (variables: Variables) => Promise<void>,
): UseMutationResult<void, Error, Variables> {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  return useMutation({
    mutationFn: saveChanges,
    onError: () => showSnackbar(t('common.saveFailed')),
  });
}
