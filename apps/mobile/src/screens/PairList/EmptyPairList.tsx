import { spacing } from '@pairfold/theme';
import FolderSync from 'lucide-react-native/icons/folder-sync';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/Screen';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { AutoSyncCard } from './AutoSyncCard';

export function EmptyPairList({ onAdd }: { onAdd: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  // On a small screen the card would push the Add button out of view.
  const isCompact = useIsCompactLayout();
  return (
    <ScrollContent>
      {!isCompact && <AutoSyncCard />}
      <View style={styles.container}>
        <View>
          <EmptyState
            icon={FolderSync}
            title={t('pairList.empty.title')}
            message={t('pairList.empty.message')}
            action={{ label: t('pairList.addPair'), icon: Plus, onPress: onAdd }}
          />
          <Button
            label={t('pairList.empty.restore')}
            variant="outlined"
            size="small"
            onPress={() => navigation.navigate('Restore')}
            style={styles.restoreButton}
          />
        </View>
      </View>
      {isCompact && <AutoSyncCard />}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
  restoreButton: { alignSelf: 'center', marginBottom: spacing.gap },
});
