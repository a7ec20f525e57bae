import { FlatList, type FlatListProps } from 'react-native';

/** Legend List renders no row without native layout events, so a FlatList with the same props replaces it. */
export function MockList({ ref: _ref, ...props }: FlatListProps<unknown> & { ref: unknown }) {
  return <FlatList {...props} maintainVisibleContentPosition={undefined} />;
}
