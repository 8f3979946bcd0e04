import { spacing } from '@pairfold/theme';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '../../components/Chip';
import { PairScreenHeader } from '../../components/PairScreenHeader';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen, ScrollContent } from '../../components/Screen';
import { useLogEntries } from '../../hooks/useLogEntries';
import type { RootScreenProps } from '../../navigation/routes';
import { EmptyLog, NoErrorsState } from './EmptyLog';
import { LogList } from './LogList';

export function LogScreen({ route }: RootScreenProps<'Log'>): ReactElement {
  const { t } = useTranslation();
  const { pairId, runId } = route.params;
  const query = useLogEntries(pairId, { runId });
  const entries = query.data;
  const [isErrorsOnly, setIsErrorsOnly] = useState(false);
  const visibleEntries = useMemo(
    () => (entries ?? []).filter(({ action }) => !isErrorsOnly || action === 'error'),
    [entries, isErrorsOnly],
  );

  function renderContent(): ReactElement {
    if (!entries) {
      return <QueryFallback query={query} />;
    }
    if (entries.length === 0) {
      return (
        <ScrollContent>
          <EmptyLog isSingleRun={runId !== undefined} />
        </ScrollContent>
      );
    }
    return (
      <>
        <View role="radiogroup" style={styles.filters}>
          <ChipRow>
            <Chip
              role="radio"
              label={t('log.filter.all')}
              isSelected={!isErrorsOnly}
              onPress={() => setIsErrorsOnly(false)}
            />
            <Chip
              role="radio"
              label={t('log.filter.errors')}
              icon={CircleAlert}
              isSelected={isErrorsOnly}
              onPress={() => setIsErrorsOnly(true)}
            />
          </ChipRow>
        </View>
        {visibleEntries.length > 0 ? (
          // The key resets the scroll offset when the filter changes.
          <LogList key={String(isErrorsOnly)} pairId={pairId} entries={visibleEntries} />
        ) : (
          <ScrollContent>
            <NoErrorsState onShowAll={() => setIsErrorsOnly(false)} />
          </ScrollContent>
        )}
      </>
    );
  }

  return (
    <Screen header={<PairScreenHeader pairId={pairId} title={t('log.title')} />}>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.screen, paddingBottom: spacing.gap },
});
