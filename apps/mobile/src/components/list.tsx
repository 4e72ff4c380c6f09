import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { VirtualList } from '@/platform/virtual-list';
import { space } from '@/theme';

interface ListProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** Rows are recycled, so they should keep no state of their own. */
  renderItem: (item: Item, index: number) => ReactElement;
  /** Scrolls with the list, its children spaced as a screen's sections are. */
  header?: ReactElement;
  empty?: ReactElement;
  footer?: ReactElement;
  gap?: keyof typeof space | 'none';
}

/** A screen's long list, with the page's margins. It costs the same for ten rows or 10,000. */
export function List<Item>({
  items,
  keyOf,
  renderItem,
  header,
  empty,
  footer,
  gap = 'md',
}: ListProps<Item>) {
  const spacing = { paddingBottom: gap === 'none' ? 0 : space[gap] };
  return (
    <VirtualList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => <View style={spacing}>{renderItem(item, index)}</View>}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xxl },
  header: { gap: space.xl, paddingBottom: space.md },
});
