import type { TrashEntry } from '@pairfold/domain';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { hasChanges } from '../services/queue/runHistory';
import { useAppStore } from './useAppStore';
import { useServices } from './useServices';

/** Loads the local trash, newest first, and again whenever a run with changes ends. */
export function useTrashEntries(): UseQueryResult<TrashEntry[]> {
  const { trash } = useServices();
  const changedRunCount = useAppStore('history', ({ runs }) => runs.filter(hasChanges).length);
  return useQuery({
    queryKey: ['trashEntries', changedRunCount],
    queryFn: () => trash.listEntries(),
    placeholderData: keepPreviousData,
  });
}
