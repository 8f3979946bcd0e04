import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { getDayKey, groupItems } from '../../components/listAggregation';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useMinuteTick } from '../../hooks/useMinuteTick';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { RecentlyDeletedRow } from './RecentlyDeletedRow';
import { RunRow } from './RunRow';
import { CHART_DAY_COUNT, collapseRuns, computeDayTotals } from './runSummaries';
import { TransferChart } from './TransferChart';

export function ActivityScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const navigation = useRootNavigation();
  const runs = useAppStore('history', (state) => state.runs);
  // The tab stays mounted past midnight, when the chart and the section titles must advance.
  useMinuteTick();
  const days = useMemo(
    () =>
      groupItems(runs, (run) => getDayKey(run.startedAt)).map(([key, dayRuns]) => ({
        key,
        timestamp: dayRuns[0].startedAt,
        items: collapseRuns(dayRuns),
      })),
    [runs],
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('activity.title')}
          subtitle={t('activity.subtitle', { days: CHART_DAY_COUNT })}
        />
      }
    >
      {runs.length === 0 ? (
        <ScrollContent>
          <RecentlyDeletedRow />
          <EmptyState
            icon={ChartColumn}
            title={t('activity.empty.title')}
            message={t('activity.empty.message')}
            action={{
              label: t('activity.empty.action'),
              onPress: () => navigation.navigate('Tabs', { screen: 'PairList' }),
            }}
          />
        </ScrollContent>
      ) : (
        <GroupedList
          sections={days.map((day) => ({ ...day, title: formatDay(day.timestamp) }))}
          getItemKey={([latestRun]) => latestRun.id}
          renderItem={(rowRuns) => <RunRow runs={rowRuns} />}
          header={
            <>
              <TransferChart days={computeDayTotals(runs)} />
              <RecentlyDeletedRow />
            </>
          }
        />
      )}
    </Screen>
  );
}
