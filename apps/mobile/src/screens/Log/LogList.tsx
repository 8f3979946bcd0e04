import type { LogEntry } from '@pairfold/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList } from '../../components/GroupedList';
import { groupItems } from '../../components/listAggregation';
import { LogEntryRow } from '../../components/LogEntryRow';
import { Notice } from '../../components/Notice';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { usePairReport } from '../../hooks/usePair';
import { countFailedItems } from '../../hooks/usePairCondition';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { joinDetails } from '../../i18n/joinDetails';

interface LogListProps {
  pairId: string;
  entries: LogEntry[];
}

/** Shows one section for each run, below a link to the files that are still failing. */
export function LogList({ pairId, entries }: LogListProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const navigation = useRootNavigation();
  const runs = useAppStore('history', (state) => state.runs);
  const failedCount = countFailedItems(usePairReport(pairId));

  const sections = useMemo(() => {
    const runsById = new Map(runs.map((run) => [run.id, run]));
    return groupItems(entries, (entry) => entry.runId).map(([runId, runEntries]) => {
      const run = runsById.get(runId);
      return {
        key: runId,
        title: formatDayAndTime(run?.startedAt ?? runEntries[0].at),
        detail: run && joinDetails(t(`pair.result.${run.result}`), t(`log.trigger.${run.trigger}`)),
        items: runEntries,
      };
    });
  }, [entries, formatDayAndTime, runs, t]);

  return (
    <GroupedList
      sections={sections}
      getItemKey={(entry) => String(entry.id)}
      renderItem={(entry) => <LogEntryRow entry={entry} isDayImplied />}
      header={
        failedCount > 0 ? (
          <Notice
            tone="warning"
            icon={TriangleAlert}
            title={t('pair.status.files_failed', { count: failedCount })}
            action={{
              label: t('log.fixFailures'),
              onPress: () => navigation.navigate('UnsyncedFiles', { pairId }),
            }}
          />
        ) : undefined
      }
    />
  );
}
