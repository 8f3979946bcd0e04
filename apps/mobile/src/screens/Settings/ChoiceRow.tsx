import { spacing } from '@pairfold/theme';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { RadioRow } from '../../components/RadioRow';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface ChoiceRowProps<Value> extends Pick<ListRowProps, 'title' | 'icon' | 'tone'> {
  /** The subtitle of the sheet. */
  hint?: string;
  options: ChoiceOption<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** A setting whose row shows the selected option, and opens a sheet with all of them. */
export function ChoiceRow<Value extends string | number>({
  hint,
  options,
  selectedValue,
  onSelect,
  ...rowProps
}: ChoiceRowProps<Value>): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectOption(value: Value): void {
    setIsSheetOpen(false);
    onSelect(value);
  }

  return (
    <>
      <ListRow
        {...rowProps}
        value={options.find(({ value }) => value === selectedValue)?.label}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet
        title={rowProps.title}
        subtitle={hint}
        isVisible={isSheetOpen}
        onDismiss={() => setIsSheetOpen(false)}
      >
        <View role="radiogroup" style={styles.options}>
          {options.map(({ value, label, description }) => (
            <RadioRow
              key={value}
              title={label}
              subtitle={description}
              isSelected={value === selectedValue}
              onSelect={() => selectOption(value)}
            />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.smallGap },
});
