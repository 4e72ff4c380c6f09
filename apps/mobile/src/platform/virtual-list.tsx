import { FlashList, type FlashListProps } from '@shopify/flash-list';

// Left on, a new first row would be added out of sight, above the old one.
const SHOW_NEW_ROWS = { disabled: true };

export function VirtualList<Item>(props: FlashListProps<Item>) {
  return <FlashList maintainVisibleContentPosition={SHOW_NEW_ROWS} {...props} />;
}
