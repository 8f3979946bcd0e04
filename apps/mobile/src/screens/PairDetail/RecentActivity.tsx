import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { GroupedList } from '../../components/GroupedList';
import { IconLabel } from '../../components/IconLabel';
import { LogEntryRow } from '../../components/LogEntryRow';
import { Notice } from '../../components/Notice';
import { SkeletonRows } from '../../components/SkeletonRows';
import { useLogEntries } from '../../hooks/useLogEntries';

const ENTRY_LIMIT = 50;

/** The pair's newest log entries. `children` scroll with them, as the list's header. */
export function RecentActivity({
  pairId,
  children,
}: PropsWithChildren<{ pairId: string }>): ReactElement {
  const { t } = useTranslation();
  const { data: entries, isError, refetch } = useLogEntries(pairId, { limit: ENTRY_LIMIT });
  const sections = useMemo(
    () => [{ key: 'log', title: t('pairDetail.log.title'), items: entries ?? [] }],
    [entries, t],
  );

  function renderFooter(): ReactElement | undefined {
    if (isError) {
      return (
        <Notice
          tone="error"
          icon={CircleAlert}
          title={t('pairDetail.log.unreadable')}
          action={{ label: t('common.retry'), onPress: () => void refetch() }}
        />
      );
    }
    if (!entries) {
      return <SkeletonRows />;
    }
    if (entries.length === 0) {
      return (
        <Card>
          <IconLabel icon={ScrollText} variant="body" label={t('pairDetail.log.empty')} />
        </Card>
      );
    }
  }

  return (
    <GroupedList
      header={<>{children}</>}
      sections={sections}
      getItemKey={({ id }) => String(id)}
      renderItem={(entry) => <LogEntryRow entry={entry} />}
      footer={renderFooter()}
    />
  );
}
