import type { FolderPair } from '@pairfold/domain';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useFormatters } from '../../hooks/useFormatters';
import { useLastDefined } from '../../hooks/useLastDefined';
import { usePair } from '../../hooks/usePair';
import { usePairLabels } from '../../hooks/usePairLabels';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { getRelativeDay } from '../../i18n/getRelativeDay';
import type { RootScreenProps } from '../../navigation/routes';
import { PairMenu, type PairMenuState } from '../PairMenu/PairMenu';
import { PairLinks } from './PairLinks';
import { PairNotices } from './PairNotices';
import { PairSummaryCard } from './PairSummaryCard';
import { RecentActivity } from './RecentActivity';

interface PairHeaderProps {
  pair: FolderPair;
  onOpenMenu: () => void;
}

function PairHeader({ pair, onOpenMenu }: PairHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { formatDate, formatTime } = useFormatters();
  const { getPairName } = usePairLabels();
  const subtitle =
    pair.lastSyncAt === null
      ? t('pair.status.never_synced')
      : t(`pairDetail.lastSync.${getRelativeDay(pair.lastSyncAt)}`, {
          date: formatDate(pair.lastSyncAt),
          time: formatTime(pair.lastSyncAt),
        });
  return (
    <ScreenHeader
      title={getPairName(pair)}
      subtitle={subtitle}
      onBack={() => navigation.goBack()}
      action={
        <Button
          label={t('pairList.moreOptions')}
          icon={EllipsisVertical}
          isIconOnly
          variant="outlined"
          tone="neutral"
          onPress={onOpenMenu}
        />
      }
    />
  );
}

export function PairDetailScreen({
  navigation,
  route,
}: RootScreenProps<'PairDetail'>): ReactElement {
  const storedPair = usePair(route.params.pairId);
  const pair = useLastDefined(storedPair);
  const [menu, setMenu] = useState<PairMenuState | null>(null);
  const shouldClose = !storedPair && menu === null;

  useEffect(() => {
    if (shouldClose) {
      navigation.popTo('Tabs');
    }
  }, [navigation, shouldClose]);

  if (!pair) {
    return <Screen />;
  }
  return (
    <Screen
      header={<PairHeader pair={pair} onOpenMenu={() => setMenu({ pair, step: 'actions' })} />}
    >
      <RecentActivity pairId={pair.id}>
        <PairNotices pair={pair} />
        <PairSummaryCard pair={pair} onRemove={() => setMenu({ pair, step: 'removal' })} />
        <PairLinks pair={pair} />
      </RecentActivity>
      {menu && <PairMenu {...menu} onChange={setMenu} />}
    </Screen>
  );
}
