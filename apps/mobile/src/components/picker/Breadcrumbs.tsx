import { spacing } from '@pairfold/theme';
import CornerLeftUp from 'lucide-react-native/icons/corner-left-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useHardwareBack } from '../../hooks/useHardwareBack';
import { AppText } from '../AppText';
import { Button } from '../Button';

interface BreadcrumbsProps {
  /** From the root down to the open directory. */
  directoryNames: string[];
  /** Also handles the hardware back button, except at the root. */
  onOpenParent: () => void;
}

export function Breadcrumbs({ directoryNames, onOpenParent }: BreadcrumbsProps): ReactElement {
  const { t } = useTranslation();
  const ancestorNames = directoryNames.slice(0, -1);
  const hasParent = ancestorNames.length > 0;
  useHardwareBack(hasParent ? onOpenParent : undefined);
  return (
    <View style={styles.bar}>
      <Button
        label={t('common.picker.parent')}
        icon={CornerLeftUp}
        variant="outlined"
        tone="neutral"
        size="small"
        isDisabled={!hasParent}
        onPress={onOpenParent}
      />
      <AppText aria-live="polite" color="textSecondary" isPath style={styles.path}>
        {ancestorNames.map((name) => `${name} › `).join('')}
        <AppText style={styles.currentName}>{directoryNames.at(-1)}</AppText>
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.gap / 2,
  },
  path: { flex: 1 },
  currentName: { fontWeight: '700' },
});
