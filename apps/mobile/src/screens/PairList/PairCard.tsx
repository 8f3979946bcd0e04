import type { FolderPair } from '@pairfold/domain';
import { spacing } from '@pairfold/theme';
import Cloud from 'lucide-react-native/icons/cloud';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useCardStyle } from '../../components/Card';
import { getPairIcon } from '../../components/directoryIcons';
import { IconLabel } from '../../components/IconLabel';
import { IconTile } from '../../components/IconTile';
import { SyncTypeBadge } from '../../components/SyncTypeBadge';
import { Touchable } from '../../components/Touchable';
import { usePairLabels } from '../../hooks/usePairLabels';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { PairStatusLine } from './PairStatusLine';

interface PairCardProps {
  pair: FolderPair;
  onOpenMenu: (pair: FolderPair) => void;
}

export const PairCard = memo(function PairCard({ pair, onOpenMenu }: PairCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const cardStyle = useCardStyle();
  const { getPairName, formatLocalPath } = usePairLabels();
  return (
    <Touchable
      onPress={() => navigation.navigate('PairDetail', { pairId: pair.id })}
      onLongPress={() => onOpenMenu(pair)}
      accessibilityActions={[{ name: 'longpress', label: t('pairList.moreOptions') }]}
      onAccessibilityAction={() => onOpenMenu(pair)}
      style={[cardStyle, styles.card]}
    >
      <View style={styles.summary}>
        <IconTile icon={getPairIcon(pair)} />
        <View style={styles.texts}>
          <View style={styles.titleLine}>
            <AppText variant="rowTitle" isPath style={styles.name}>
              {getPairName(pair)}
            </AppText>
            <SyncTypeBadge syncType={pair.syncType} />
          </View>
          <View style={styles.paths}>
            <IconLabel icon={Smartphone} label={formatLocalPath(pair.localUri)} isPath />
            <IconLabel
              icon={Cloud}
              label={pair.remotePath.slice(1) || t('pair.driveRoot')}
              isPath
            />
          </View>
        </View>
      </View>
      <PairStatusLine pair={pair} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: {
    gap: 10,
    marginBottom: spacing.gap,
    paddingHorizontal: spacing.card,
    paddingVertical: 13,
  },
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.gap },
  texts: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.smallGap,
    rowGap: 2,
  },
  name: { maxWidth: '100%' },
  paths: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.gap, rowGap: 2 },
});
