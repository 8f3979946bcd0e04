import { radius, spacing } from '@pairfold/theme';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { Divider } from './Divider';
import { SectionHeader } from './SectionHeader';

export interface ListSection<Item> {
  key: string;
  title?: string;
  /** Shown at the end of the title's line. */
  detail?: string;
  items: readonly Item[];
}

interface GroupedListProps<Item> {
  /** A section without items is omitted. Memoise a long list: a new array is flattened again. */
  sections: readonly ListSection<Item>[];
  /** Unique within the item's section. */
  getItemKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
}

type ListCell<Item> =
  | { type: 'title'; section: ListSection<Item> }
  | { type: 'item'; section: ListSection<Item>; item: Item; itemIndex: number };

function flattenSections<Item>(sections: readonly ListSection<Item>[]): ListCell<Item>[] {
  const nonEmptySections = sections.filter(({ items }) => items.length > 0);
  return nonEmptySections.flatMap((section): ListCell<Item>[] => [
    { type: 'title', section },
    ...section.items.map((item, itemIndex) => ({
      type: 'item' as const,
      section,
      item,
      itemIndex,
    })),
  ]);
}

/** A virtualised list whose sections look like `RowGroup` cards. */
export function GroupedList<Item>({
  sections,
  getItemKey,
  renderItem,
  header,
  footer,
}: GroupedListProps<Item>): ReactElement {
  const { colors } = useTheme();
  const cells = useMemo(() => flattenSections(sections), [sections]);

  function getCellKey(cell: ListCell<Item>): string {
    return cell.type === 'title'
      ? `title:${cell.section.key}`
      : `item:${cell.section.key}:${getItemKey(cell.item)}`;
  }

  function renderCell({ item: cell }: { item: ListCell<Item> }): ReactElement {
    const { title, detail, items } = cell.section;
    if (cell.type === 'title') {
      return (
        <View style={styles.title}>
          {title !== undefined && <SectionHeader title={title} detail={detail} />}
        </View>
      );
    }
    return (
      <View
        style={[
          styles.item,
          cell.itemIndex === 0 && styles.firstItem,
          cell.itemIndex === items.length - 1 && styles.lastItem,
          { backgroundColor: colors.surface, borderColor: colors.outline },
        ]}
      >
        {cell.itemIndex > 0 && <Divider />}
        {renderItem(cell.item)}
      </View>
    );
  }

  return (
    <FlashList
      data={cells}
      keyExtractor={getCellKey}
      getItemType={(cell) => cell.type}
      renderItem={renderCell}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.screen },
  header: { gap: spacing.gap },
  title: { paddingVertical: spacing.gap / 2 },
  item: { borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden' },
  firstItem: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastItem: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
