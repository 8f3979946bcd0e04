import type { FolderPair } from '@pairfold/domain';
import { spacing } from '@pairfold/theme';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { usePairSyncControl } from '../../hooks/usePairSyncControl';
import { useRootNavigation } from '../../hooks/useRootNavigation';

interface PairActionsProps {
  pair: FolderPair;
  onRemove: () => void;
}

export function PairActions({ pair, onRemove }: PairActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isCompact = useIsCompactLayout();
  const { isActive, isAvailable, toggleSync } = usePairSyncControl(pair);
  return (
    <View style={styles.actions}>
      <Button
        label={isActive ? t('pair.action.stop') : t('pairDetail.syncNow')}
        icon={isActive ? CircleStop : RefreshCw}
        variant={isActive ? 'tonal' : 'filled'}
        isDisabled={!isAvailable}
        onPress={toggleSync}
        style={isCompact ? styles.compactSyncButton : styles.syncButton}
      />
      <Button
        label={t('pair.action.edit')}
        icon={Pencil}
        variant="tonal"
        onPress={() => navigation.navigate('LocalPicker', { editedPairId: pair.id })}
        style={styles.editButton}
      />
      <Button
        label={t('pair.action.remove')}
        icon={Trash2}
        isIconOnly
        variant="tonal"
        tone="error"
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.smallGap },
  // The minimum width keeps the other buttons in position when the label changes to Stop.
  syncButton: { minWidth: '48%', paddingHorizontal: spacing.smallGap },
  compactSyncButton: { width: '100%' },
  editButton: { flexGrow: 1, paddingHorizontal: spacing.smallGap },
});
