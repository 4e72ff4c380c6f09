import { FlatList, type FlatListProps } from 'react-native';

// In a browser a covered screen measures 0 by 0, at which FlashList mounts every row.
export function VirtualList<Item>(props: FlatListProps<Item>) {
  const rowsInView = props.ListHeaderComponent ? 3 : 7;
  return (
    <FlatList initialNumToRender={rowsInView} maxToRenderPerBatch={7} windowSize={5} {...props} />
  );
}
