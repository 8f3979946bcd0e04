import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from './useSnackbar';

/** Wraps `request` so that a rejection, such as for a missing settings page, is reported. */
export function useSystemRequest(request: () => Promise<void>): () => void {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  return useMutation({ mutationFn: request, onError: () => showSnackbar(t('help.fixFailed')) })
    .mutate;
}
