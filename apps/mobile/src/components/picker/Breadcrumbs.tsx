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
      <View accessible aria-live="polite" style={styles.path}>
        {hasParent && (
          <>
            <AppText color="textSecondary" isPath style={styles.ancestors}>
              {ancestorNames.join(' › ')}
            </AppText>
            <AppText color="textSecondary">›</AppText>
          </>
        )}
        <AppText isPath style={[styles.currentName, hasParent && styles.nestedName]}>
          {directoryNames.at(-1)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.gap,
  },
  path: { flex: 1, flexDirection: 'row', gap: 4 },
  ancestors: { flexShrink: 1 },
  currentName: { flexShrink: 0, maxWidth: '100%', fontWeight: '700' },
  nestedName: { maxWidth: '65%' },
});
