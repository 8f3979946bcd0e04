import type { TrashEntry } from '@pairfold/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from './useServices';

/** Loads the local trash, newest first, and again whenever a run starts or ends. */
export function useTrashEntries(): UseQueryResult<TrashEntry[]> {
  const { stores, trash } = useServices();
  const query = useQuery({ queryKey: ['trashEntries'], queryFn: () => trash.listEntries() });
  const { refetch } = query;
  useEffect(() => stores.history.subscribe(() => void refetch()), [refetch, stores]);
  return query;
}
