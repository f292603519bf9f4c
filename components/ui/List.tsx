import type { ReactElement, ReactNode, Ref } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

export interface ListProps<Item> extends FlatListProps<Item> {
  data: readonly Item[];
  keyExtractor(item: Item): string;
  ListHeaderComponent?: ReactElement;
  onEndReached?(): void;
  ref?: Ref<FlatList<Item>>;
}

const SCREENS_HELD = 5;

/** Holds only the rows that are in view or near it. */
export function List<Item>(props: ListProps<Item>): ReactNode {
  return <FlatList windowSize={SCREENS_HELD} onEndReachedThreshold={1.5} {...props} />;
}
