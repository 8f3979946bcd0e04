import { radius, spacing } from '@pairfold/theme';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { Divider } from './Divider';
import { SectionHeader } from './SectionHeader';

interface ListSection<Item> {
  key: string;
  /** Omit it only in a list of one section. */
  title?: string;
  /** Shown at the end of the title's line. */
  detail?: string;
  action?: ReactNode;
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
  | { type: 'title'; section: ListSection<Item>; title: string }
  | { type: 'item'; section: ListSection<Item>; item: Item; itemIndex: number };

function flattenSection<Item>(section: ListSection<Item>): ListCell<Item>[] {
  const { title, items } = section;
  const itemCells = items.map((item, itemIndex): ListCell<Item> => ({
    type: 'item',
    section,
    item,
    itemIndex,
  }));
  return title !== undefined && items.length > 0
    ? [{ type: 'title', section, title }, ...itemCells]
    : itemCells;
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
  const cells = useMemo(() => sections.flatMap(flattenSection), [sections]);

  function getCellKey(cell: ListCell<Item>): string {
    return cell.type === 'title'
      ? `title:${cell.section.key}`
      : `item:${cell.section.key}:${getItemKey(cell.item)}`;
  }

  function renderCell({ item: cell }: { item: ListCell<Item> }): ReactElement {
    const { detail, action, items } = cell.section;
    if (cell.type === 'title') {
      const isAtTop = cell === cells[0] && !header;
      return (
        <View style={[styles.title, isAtTop && styles.topTitle]}>
          <SectionHeader title={cell.title} detail={detail} action={action} />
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
  title: { paddingTop: spacing.gap, paddingBottom: spacing.smallGap },
  topTitle: { paddingTop: 0 },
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
