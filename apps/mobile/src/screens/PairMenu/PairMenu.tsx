import type { FolderPair } from '@pairfold/domain';
import type { ReactElement } from 'react';

import { useServices } from '../../hooks/useServices';
import { SyncTypeSheet } from '../SyncType/SyncTypeSheet';
import { PairActionSheet, type PairMenuStep } from './PairActionSheet';
import { RemovePairDialog } from './RemovePairDialog';

export interface PairMenuState {
  /** As it was when the menu opened, so that a dialog can finish closing after a removal. */
  pair: FolderPair;
  step: PairMenuStep;
}

interface PairMenuProps extends PairMenuState {
  /** Receives null when the menu has closed. */
  onChange: (state: PairMenuState | null) => void;
}

/** A pair's menu, or the sheet or dialog that one of its items opens. */
export function PairMenu({ pair, step, onChange }: PairMenuProps): ReactElement {
  const { pairs } = useServices();

  function closeMenu(): void {
    onChange(null);
  }

  switch (step) {
    case 'actions':
      return (
        <PairActionSheet
          pair={pair}
          onOpenStep={(nextStep) => onChange({ pair, step: nextStep })}
          onClosed={closeMenu}
        />
      );
    case 'sync_type':
      return (
        <SyncTypeSheet
          locations={pair}
          editedPair={pair}
          savePair={(syncType) => pairs.updatePair(pair.id, { syncType })}
          onClosed={closeMenu}
        />
      );
    case 'removal':
      return <RemovePairDialog pair={pair} onClosed={closeMenu} />;
  }
}
