import { spacing } from '@pairfold/theme';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { STORAGE_ICONS } from '../../components/directoryIcons';
import type { StorageOption } from './storageOptions';

interface StorageSwitcherProps {
  options: StorageOption[];
  selectedKey: string;
  onSelect: (storageKey: string) => void;
}

export function StorageSwitcher({
  options,
  selectedKey,
  onSelect,
}: StorageSwitcherProps): ReactElement {
  return (
    <View role="tablist" style={styles.container}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.options}
      >
        {options.map(({ key, kind, label }) => (
          <Button
            key={key}
            role="tab"
            aria-selected={key === selectedKey}
            label={label}
            icon={STORAGE_ICONS[kind]}
            variant={key === selectedKey ? 'filled' : 'outlined'}
            tone="neutral"
            size="small"
            onPress={() => onSelect(key)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: -spacing.gap / 2 },
  // The vertical padding holds the buttons' `hitSlop`, which cannot extend past their parent.
  options: {
    gap: spacing.smallGap,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.gap / 2,
  },
});
