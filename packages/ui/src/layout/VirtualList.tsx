import type {ReactElement, Ref} from 'react';
import {Dimensions, FlatList, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {FAB_CLEARANCE} from '../buttons/Fab';
import {
  EmptyState,
  ErrorState,
  LoadingState,
  type EmptyStateProps,
} from '../feedback/States';
import {useRefreshControl} from '../feedback/useRefreshControl';
import {size, space} from '../theme/metrics';
import {FieldScrollView} from './keyboard';
import {rowKeys} from './rowKeys';

export interface VirtualListProps<T> {
  /** Undefined while the first page loads. */
  items: readonly T[] | undefined;
  keyOf: (item: T) => string;
  renderItem: (item: T, index: number) => ReactElement;
  empty: EmptyStateProps;
  /** Give it where all rows are equally high (`useRecordHeight`): scrolling then measures nothing. */
  itemHeight?: number;
  loading?: boolean;
  error?: Error | string | null;
  onRetry?: () => unknown;
  /** Near the end: load the next page. */
  onEndReached?: () => unknown;
  loadingMore?: boolean;
  onRefresh?: () => Promise<unknown>;
  /** Scroll with the rows. */
  header?: ReactElement;
  footer?: ReactElement;
  /** Whatever else the rows depend on, such as the selected id. */
  extraData?: unknown;
  /** Keeps the last row clear of a floating button. Turn it off inside a sheet or above an action bar. */
  clearFab?: boolean;
  /** A table's rows: edge to edge, with their parts side by side. */
  dense?: boolean;
  /** Keeps the focused one above the keyboard. */
  hasFields?: boolean;
  ref?: Ref<FlatList<T>>;
  testID?: string;
}

const GAP = space.sm;
/** About what a header, a search field and a bar at the foot take of the window. */
const SURROUNDINGS = 240;

const rowsInView = (stride: number): number =>
  Math.max(
    1,
    Math.ceil((Dimensions.get('window').height - SURROUNDINGS) / stride),
  );

export function VirtualList<T>({
  items,
  keyOf,
  renderItem,
  empty,
  itemHeight,
  loading,
  error,
  onRetry,
  onEndReached,
  loadingMore,
  onRefresh,
  header,
  footer,
  dense,
  hasFields,
  clearFab = !dense,
  ...rest
}: VirtualListProps<T>): ReactElement {
  const {bottom} = useSafeAreaInsets();
  const failure = error ? <ErrorState error={error} onRetry={onRetry} /> : null;
  const stride = (itemHeight ?? 0) + (dense ? 0 : GAP);
  return (
    <FlatList
      {...rowKeys.list}
      {...rest}
      {...(hasFields && {renderScrollComponent: FieldScrollView})}
      data={items}
      keyExtractor={keyOf}
      renderItem={({item, index}) => (
        <View
          {...rowKeys.row}
          style={[
            dense ? styles.denseRow : styles.row,
            itemHeight !== undefined && {height: stride},
          ]}
        >
          {renderItem(item, index)}
        </View>
      )}
      // A header of unknown height would shift every offset.
      getItemLayout={
        itemHeight && !header
          ? (_, index) => ({
              index,
              length: stride,
              offset: (dense ? 0 : space.md) + index * stride,
            })
          : undefined
      }
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        failure ??
        (loading || !items ? <LoadingState /> : <EmptyState {...empty} />)
      }
      ListFooterComponent={
        <>
          {items?.length
            ? (failure ?? (loadingMore && <LoadingState />))
            : null}
          {footer}
        </>
      }
      onEndReached={() => {
        if (items?.length && !loadingMore && !error) onEndReached?.();
      }}
      onEndReachedThreshold={dense ? 1 : 2}
      windowSize={dense ? 3 : 5}
      initialNumToRender={itemHeight ? rowsInView(stride) : dense ? 25 : 10}
      // A tap waits for the batch that is being drawn.
      maxToRenderPerBatch={dense ? 10 : 5}
      updateCellsBatchingPeriod={25}
      refreshControl={useRefreshControl(onRefresh)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        dense ? styles.denseContent : styles.content,
        clearFab && {paddingBottom: FAB_CLEARANCE + bottom},
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.content,
    alignSelf: 'center',
    padding: space.md,
  },
  header: {gap: space.md, marginBottom: space.md},
  row: {paddingBottom: GAP},
  denseContent: {flexGrow: 1},
  denseRow: {flexDirection: 'row'},
});
