import type { ConfigBackup } from '@pairfold/domain';
import { useQuery } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../navigation/routes';
import { BackupList } from './BackupList';

export function RestoreScreen({ navigation }: RootScreenProps<'Restore'>): ReactElement {
  const { t } = useTranslation();
  const { configBackup } = useServices();
  const query = useQuery({ queryKey: ['backups'], queryFn: () => configBackup.listBackups() });
  const [restoredBackup, setRestoredBackup] = useState<ConfigBackup | null>(null);

  function renderContent(): ReactElement {
    if (restoredBackup) {
      return (
        <ScrollContent>
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title={t('restore.done.title')}
            message={t('restore.done.message', { count: restoredBackup.pairs.length })}
            action={{
              label: t('restore.done.action'),
              onPress: () => navigation.popTo('Tabs', { screen: 'PairList' }),
            }}
          />
        </ScrollContent>
      );
    }
    if (!query.data) {
      return <QueryFallback query={query} />;
    }
    if (query.data.length === 0) {
      return (
        <ScrollContent>
          <EmptyState
            icon={CloudUpload}
            tone="tertiary"
            title={t('restore.empty.title')}
            message={t('restore.empty.message')}
            action={{
              label: t('restore.empty.action'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Settings' }),
            }}
          />
        </ScrollContent>
      );
    }
    return <BackupList files={query.data} onRestored={setRestoredBackup} />;
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('restore.title')}
          subtitle={t('restore.subtitle')}
          onBack={() => navigation.goBack()}
        />
      }
    >
      {renderContent()}
    </Screen>
  );
}
