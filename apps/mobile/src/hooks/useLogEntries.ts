import type { LogEntry } from '@pairfold/domain';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAppStore } from './useAppStore';
import { useServices } from './useServices';

/** Loads the pair's log, newest first, and again whenever one of its runs starts or ends. */
export function useLogEntries(
  pairId: string,
  options: { limit?: number; runId?: string } = {},
): UseQueryResult<LogEntry[]> {
  const { pairs } = useServices();
  const latestRun = useAppStore('history', ({ runs }) => runs.find((run) => run.pairId === pairId));
  return useQuery({
    queryKey: ['log', pairId, options, latestRun?.id, latestRun?.result],
    queryFn: () => pairs.readLog(pairId, options),
    placeholderData: keepPreviousData,
  });
}
