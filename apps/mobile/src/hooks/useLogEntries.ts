import type { LogEntry } from '@pairfold/domain';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAppStore } from './useAppStore';
import { useServices } from './useServices';

const REFETCH_INTERVAL_MS = 3000;

/**
 * Loads the pair's log, newest first, and again whenever one of its runs starts or ends. With a
 * `limit`, which makes the read cheap, it also reloads periodically during a run.
 */
export function useLogEntries(
  pairId: string,
  options: { limit?: number; runId?: string } = {},
): UseQueryResult<LogEntry[]> {
  const { pairs } = useServices();
  const latestRun = useAppStore('history', ({ runs }) => runs.find((run) => run.pairId === pairId));
  const shouldPoll = latestRun?.result === 'running' && options.limit !== undefined;
  return useQuery({
    queryKey: ['log', pairId, options, latestRun?.id, latestRun?.result],
    queryFn: () => pairs.readLog(pairId, options),
    placeholderData: keepPreviousData,
    refetchInterval: shouldPoll && REFETCH_INTERVAL_MS,
  });
}
