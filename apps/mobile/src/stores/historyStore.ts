import type { HistoryState } from './appStores';
import type { StoreDefinition } from './persistedStore';

export const HISTORY_STORE: StoreDefinition<HistoryState> = {
  fileName: 'history.json',
  initialState: { runs: [] },
  isValidState: ({ runs }) =>
    runs.every((run) => typeof run.id === 'string' && !Number.isNaN(Date.parse(run.startedAt))),
};
