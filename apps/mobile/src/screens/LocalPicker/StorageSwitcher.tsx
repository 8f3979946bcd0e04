import { spacing } from '@pairfold/theme';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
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
    <View role="radiogroup" style={styles.container}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.options}
      >
        {options.map(({ key, kind, label }) => (
          <Chip
            key={key}
            role="radio"
            label={label}
            icon={STORAGE_ICONS[kind]}
            isSelected={key === selectedKey}
            onPress={() => onSelect(key)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: -spacing.gap / 2, marginBottom: spacing.gap / 2 },
  // The vertical padding holds the buttons' `hitSlop`, which cannot extend past their parent.
  options: {
    gap: spacing.smallGap,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.gap / 2,
  },
});
