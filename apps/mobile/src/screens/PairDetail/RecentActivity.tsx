import { spacing } from '@pairfold/theme';
import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { GroupedList } from '../../components/GroupedList';
import { LogEntryRow } from '../../components/LogEntryRow';
import { Notice } from '../../components/Notice';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonRows } from '../../components/SkeletonRows';
import { useLogEntries } from '../../hooks/useLogEntries';

const ENTRY_LIMIT = 50;

function LogFallback({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useTranslation();
  if (query.isPending) {
    return <SkeletonRows />;
  }
  if (query.isError) {
    return (
      <Notice
        tone="error"
        icon={CircleAlert}
        title={t('pairDetail.log.unreadable')}
        action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
      />
    );
  }
  return (
    <Card>
      <AppText color="textSecondary" style={styles.emptyMessage}>
        {t('pairDetail.log.empty')}
      </AppText>
    </Card>
  );
}

/** The pair's newest log entries. `children` scroll with them, as the list's header. */
export function RecentActivity({
  pairId,
  children,
}: PropsWithChildren<{ pairId: string }>): ReactElement {
  const { t } = useTranslation();
  const query = useLogEntries(pairId, { limit: ENTRY_LIMIT });
  const entries = query.data;
  const title = t('pairDetail.log.title');
  const sections = useMemo(() => [{ key: 'log', title, items: entries ?? [] }], [entries, title]);
  const fallback = (
    <View style={styles.fallback}>
      <SectionHeader title={title} />
      <LogFallback query={query} />
    </View>
  );
  return (
    <GroupedList
      header={<>{children}</>}
      sections={sections}
      getItemKey={({ id }) => String(id)}
      renderItem={(entry) => <LogEntryRow entry={entry} />}
      footer={entries?.length ? undefined : fallback}
    />
  );
}

const styles = StyleSheet.create({
  fallback: { gap: spacing.smallGap, paddingTop: spacing.gap },
  emptyMessage: { paddingVertical: spacing.gap, textAlign: 'center' },
});
