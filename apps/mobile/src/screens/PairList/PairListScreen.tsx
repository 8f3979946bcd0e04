import type { FolderPair } from '@pairfold/domain';
import { spacing } from '@pairfold/theme';
import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useAppStore } from '../../hooks/useAppStore';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { PairMenu, type PairMenuState } from '../PairMenu/PairMenu';
import { AdFooter } from './AdFooter';
import { AutoSyncCard } from './AutoSyncCard';
import { AutoSyncOffer } from './AutoSyncOffer';
import { EmptyPairList } from './EmptyPairList';
import { PairCard } from './PairCard';
import { SyncHeader } from './SyncHeader';

function ListHeader({ onAdd }: { onAdd: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.listHeader}>
      <AutoSyncCard />
      <SectionHeader
        title={t('pairList.sectionTitle')}
        action={
          <Button
            label={t('pairList.add')}
            accessibilityLabel={t('pairList.addPair')}
            icon={Plus}
            variant="tonal"
            size="small"
            onPress={onAdd}
          />
        }
      />
    </View>
  );
}

export function PairListScreen(): ReactElement {
  const navigation = useRootNavigation();
  const pairs = useAppStore('configuration', (state) => state.pairs);
  const showsAds = useAppStore('account', ({ plan }) => plan !== 'ad_free');
  const [menu, setMenu] = useState<PairMenuState | null>(null);
  const openMenu = useCallback((pair: FolderPair) => setMenu({ pair, step: 'actions' }), []);
  const renderPairCard = useCallback(
    ({ item }: { item: FolderPair }) => <PairCard pair={item} onOpenMenu={openMenu} />,
    [openMenu],
  );

  function openLocalPicker(): void {
    navigation.navigate('LocalPicker', {});
  }

  return (
    <Screen header={<SyncHeader />} footer={showsAds && <AdFooter />}>
      {pairs.length === 0 ? (
        <EmptyPairList onAdd={openLocalPicker} />
      ) : (
        <FlashList
          data={pairs}
          keyExtractor={({ id }) => id}
          renderItem={renderPairCard}
          ListHeaderComponent={<ListHeader onAdd={openLocalPicker} />}
          ListFooterComponent={AutoSyncOffer}
          contentContainerStyle={styles.listContent}
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
      {menu && <PairMenu {...menu} onChange={setMenu} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: 4, paddingBottom: 10 },
  listContent: { paddingHorizontal: spacing.screen, paddingBottom: spacing.gap },
});
