import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createPairLabels, type PairLabels } from '../i18n/createPairLabels';
import { useServices } from './useServices';

export function usePairLabels(): PairLabels {
  const { t } = useTranslation();
  const { primaryStoragePath } = useServices().device;
  return useMemo(() => createPairLabels(t, primaryStoragePath), [t, primaryStoragePath]);
}
