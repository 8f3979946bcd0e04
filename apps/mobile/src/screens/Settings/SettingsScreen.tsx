import CloudDownload from 'lucide-react-native/icons/cloud-download';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useServices } from '../../hooks/useServices';
import { AccountCard } from './AccountCard';
import { BackupRow } from './BackupRow';
import { DeleteAccountRow } from './DeleteAccountRow';
import { LanguageRow } from './LanguageRow';
import { SyncSettings } from './SyncSettings';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { appVersion } = useServices().device.info;
  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <ScrollContent>
        <AccountCard />

        <SectionHeader title={t('settings.section.sync')} />
        <SyncSettings />

        <SectionHeader title={t('settings.section.configuration')} />
        <RowGroup>
          <BackupRow />
          <ListRow
            title={t('restore.title')}
            icon={CloudDownload}
            tone="tertiary"
            hasChevron
            onPress={() => navigation.navigate('Restore')}
          />
        </RowGroup>

        <SectionHeader title={t('settings.section.app')} />
        <RowGroup>
          <LanguageRow />
          <ListRow
            title={t('help.title')}
            icon={LifeBuoy}
            tone="neutral"
            hasChevron
            onPress={() => navigation.navigate('Help')}
          />
        </RowGroup>

        <RowGroup>
          <DeleteAccountRow />
        </RowGroup>
        <AppText variant="caption" color="textSecondary" style={styles.version}>
          {t('settings.version', { version: appVersion })}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { textAlign: 'center' },
});
