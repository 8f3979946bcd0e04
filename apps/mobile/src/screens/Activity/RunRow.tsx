import type { SyncRun } from '@pairfold/domain';
import type { TFunction } from 'i18next';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ItemGroup } from '../../components/listAggregation';
import { ListRow } from '../../components/ListRow';
import { SYNC_ERROR_ICONS, SYNC_RESULT_APPEARANCES } from '../../components/syncAppearances';
import { useFormatters } from '../../hooks/useFormatters';
import { usePair } from '../../hooks/usePair';
import { usePairLabels } from '../../hooks/usePairLabels';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { joinDetails } from '../../i18n/joinDetails';
import { isUneventful } from './runSummaries';

const COUNT_FIELDS = ['uploaded', 'downloaded', 'moved', 'deleted', 'conflicts', 'failed'] as const;

/** Names the result only where the counts do not already explain it. */
function describeRun(t: TFunction, run: SyncRun): string {
  const { result, errorCode, conflicts, failed, changedDirectories } = run;
  const counts = COUNT_FIELDS.filter((field) => run[field] > 0).map((field) =>
    t(`activity.count.${field}`, { count: run[field] }),
  );
  const isResultUnexplained = result !== 'success' && conflicts + failed === 0;
  return joinDetails(
    errorCode
      ? t(`pair.error.${errorCode}.title`)
      : isResultUnexplained && t(`pair.result.${result}`),
    ...counts,
    counts.length === 0 &&
      changedDirectories > 0 &&
      t('activity.count.changedDirectories', { count: changedDirectories }),
  );
}

/** Shows one group from `collapseRuns`, newest run first. */
export function RunRow({ runs }: { runs: ItemGroup<SyncRun> }): ReactElement | null {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { getPairName } = usePairLabels();
  const navigation = useRootNavigation();
  const [run] = runs;
  const pair = usePair(run.pairId);
  const { icon, tone } = SYNC_RESULT_APPEARANCES[run.result];

  if (isUneventful(run)) {
    return (
      <ListRow
        title={t('activity.uneventful.title')}
        subtitle={joinDetails(
          t('activity.uneventful.subtitle', { count: runs.length }),
          t('activity.uneventful.latest', { time: formatTime(run.startedAt) }),
        )}
        icon={CheckCheck}
        tone="neutral"
      />
    );
  }
  if (!pair) {
    return null;
  }
  return (
    <ListRow
      title={getPairName(pair)}
      isTitlePath
      subtitle={joinDetails(
        describeRun(t, run),
        runs.length > 1
          ? t('activity.repeatCount', { count: runs.length })
          : t(`log.trigger.${run.trigger}`),
      )}
      icon={run.errorCode ? SYNC_ERROR_ICONS[run.errorCode] : icon}
      tone={tone}
      value={formatTime(run.startedAt)}
      onPress={() => navigation.navigate('Log', { pairId: run.pairId, runId: run.id })}
    />
  );
}
