import type { ReactElement } from 'react';

import { usePair } from '../hooks/usePair';
import { usePairLabels } from '../hooks/usePairLabels';
import { useRootNavigation } from '../hooks/useRootNavigation';
import { ScreenHeader } from './ScreenHeader';

interface PairScreenHeaderProps {
  pairId: string;
  title: string;
  /** Replaces the default of closing the screen. */
  onBack?: () => void;
}

/** The header of a screen about one pair, with the pair's name as its subtitle. */
export function PairScreenHeader({ pairId, title, onBack }: PairScreenHeaderProps): ReactElement {
  const navigation = useRootNavigation();
  const { getPairName } = usePairLabels();
  const pair = usePair(pairId);
  return (
    <ScreenHeader
      title={title}
      subtitle={pair && getPairName(pair)}
      onBack={onBack ?? (() => navigation.goBack())}
    />
  );
}
