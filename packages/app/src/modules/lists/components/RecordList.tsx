import {
  ActionBar,
  Button,
  Column,
  Fab,
  HeaderPanel,
  makeStyles,
  Row,
  Screen,
  size,
  space,
  Text,
  useIsWide,
  useRecordHeight,
  VirtualList,
  type Action,
  type EmptyStateProps,
} from '@erp/ui';
import {isEqual} from 'es-toolkit';
import {
  memo,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {Dimensions, View, type FlatList} from 'react-native';
import {usePagedQuery} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {useSelectedId} from '../../../shell';
import type {ListDefinition, ListFilter, ListSum} from '../data/definition';
import {useSelection} from '../data/useSelection';
import {RunSheet, type Run} from './RunSheet';
import {SelectionBar} from './SelectionBar';
import {
  CheckMark,
  columnsThatFit,
  RowCheckbox,
  TableHead,
  TableRow,
  useTableRowHeight,
} from './Table';

interface RecordListProps<Filter extends ListFilter, Item> {
  list: ListDefinition<Filter, Item>;
  filter: NoInfer<Filter>;
  sum?: ListSum | null;
  empty: EmptyStateProps;
  create?: Action | false;
  /** For a list of work, whose rows are mostly taken together. */
  offersAll?: boolean;
  /** The three parts of the panel above the rows. The search field takes `grow`. */
  segments?: ReactNode;
  search?: ReactNode;
  chips?: ReactNode;
  /** The screen's sheets. */
  children?: ReactNode;
  testID?: string;
}

/** Draws again only when `shows` differs: each keystroke of a search reads most of the same rows again. */
const SteadyRow = memo(
  ({render}: {render(): ReactElement; shows: unknown[]}) => render(),
  (before, after) => isEqual(before.shows, after.shows),
);

/** A whole list screen: its filters, its cards or table, their sum, and actions on several rows. */
export function RecordList<Filter extends ListFilter, Item>({
  list,
  filter,
  sum,
  empty,
  create,
  offersAll,
  segments,
  search,
  chips,
  children,
  testID,
}: RecordListProps<Filter, Item>): ReactElement {
  const t = useT('lists');
  const styles = useStyles();
  const wide = useIsWide();
  const openId = useSelectedId();
  const cardHeight = useRecordHeight(list.cardLines);
  const rowHeight = useTableRowHeight();
  const [width, setWidth] = useState(() => Dimensions.get('window').width);
  const [sort, setSort] = useState<string>();
  const [run, setRun] = useState<Run<Item>>();
  const sorted = {...filter, sort: wide ? sort : undefined};
  const page = usePagedQuery(list.query, sorted);
  const selection = useSelection(list, sorted, page.items);
  const {idOf, nameOf, actions = []} = list;
  const isSelecting = selection.rows.length > 0;
  const canSelect = actions.length > 0;
  const columns = columnsThatFit(list.columns, width);

  const scroller = useRef<FlatList<Item>>(null);
  const shown = JSON.stringify(sorted);
  useEffect(
    () => () => scroller.current?.scrollToOffset({offset: 0, animated: false}),
    [shown],
  );

  // A row that was not drawn again must still act on today's selection.
  const latest = useRef({selection, list});
  useLayoutEffect(() => void (latest.current = {selection, list}));
  const toggle = (row: Item) => () => latest.current.selection.toggle(row);
  const open = (row: Item) => () => latest.current.list.open(row);
  const look = [
    useFormat(),
    canSelect,
    wide ? columns.map(({title}) => title) : [cardHeight, isSelecting],
  ];

  function renderCard(row: Item): ReactElement {
    const checked = selection.has(row);
    return list.card(row, {
      height: cardHeight,
      onPress: isSelecting ? toggle(row) : open(row),
      onLongPress: canSelect ? toggle(row) : undefined,
      ...(isSelecting && {
        selected: checked,
        'aria-pressed': checked,
        accessibilityState: {selected: checked},
        trailing: <CheckMark checked={checked} />,
      }),
    });
  }

  const renderRow = (row: Item): ReactElement => (
    <>
      {canSelect && (
        <RowCheckbox
          label={t('select', {name: nameOf(row)})}
          checked={selection.has(row)}
          onPress={toggle(row)}
        />
      )}
      <TableRow
        {...{row, columns}}
        isOpen={idOf(row) === openId}
        onPress={open(row)}
      />
    </>
  );

  const selectAll = offersAll && Boolean(page.items?.length) && (
    <Button
      grow={!wide}
      icon="checkbox-multiple-marked-outline"
      label={t('selectAll')}
      onPress={selection.selectAll}
      style={wide && styles.create}
    />
  );

  const sumLine = (
    <Row
      testID="list-sum"
      gap="md"
      wrap
      grow={wide}
      justify={wide ? undefined : 'space-between'}
      style={styles.sum}
    >
      <Text variant="caption">{sum?.count}</Text>
      <Text variant="label" tone="plain">
        {sum?.total}
      </Text>
    </Row>
  );

  return (
    <Screen>
      {wide ? (
        <View
          style={styles.surface}
          onLayout={({nativeEvent: {layout}}) =>
            layout.width > 0 && setWidth(layout.width)
          }
        >
          <Column gap="none" style={styles.filters}>
            <Row wrap>
              {segments && <View style={styles.segments}>{segments}</View>}
              <Row style={styles.search}>{search}</Row>
            </Row>
            {chips}
          </Column>
          <TableHead
            columns={columns}
            sort={sort ?? list.defaultSort}
            onSort={setSort}
            checkbox={
              canSelect && (
                <RowCheckbox
                  label={t('selectAll')}
                  checked={selection.isAll}
                  onPress={
                    selection.isAll ? selection.clear : selection.selectAll
                  }
                />
              )
            }
          />
        </View>
      ) : (
        <HeaderPanel>
          {segments}
          <Row>{search}</Row>
          <Column gap="none">
            {chips}
            {sumLine}
          </Column>
        </HeaderPanel>
      )}
      <Column grow style={wide && styles.surface}>
        <VirtualList
          {...page}
          {...{empty, testID}}
          ref={scroller}
          dense={wide}
          keyOf={idOf}
          itemHeight={wide ? rowHeight : cardHeight}
          renderItem={row => (
            <SteadyRow
              shows={[row, selection.has(row), idOf(row) === openId, look]}
              render={() => (wide ? renderRow(row) : renderCard(row))}
            />
          )}
        />
      </Column>
      {isSelecting && <SelectionBar {...{selection, actions}} onRun={setRun} />}
      {!isSelecting && wide && (
        <Row style={[styles.surface, styles.foot]}>
          {sumLine}
          {selectAll}
          {create && <Button icon="plus" {...create} style={styles.create} />}
        </Row>
      )}
      {!isSelecting && !wide && create && <Fab {...create} />}
      {!isSelecting && !wide && selectAll && <ActionBar>{selectAll}</ActionBar>}
      {run && (
        <RunSheet {...run} nameOf={nameOf} onClose={() => setRun(undefined)} />
      )}
      {children}
    </Screen>
  );
}

const useStyles = makeStyles(palette => ({
  surface: {backgroundColor: palette.surface},
  filters: {
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
  segments: {flexGrow: 1, flexBasis: 260},
  search: {flexGrow: 20, flexBasis: 320},
  sum: {minHeight: 20, rowGap: 0},
  foot: {
    minHeight: size.target,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
  },
  create: {minHeight: size.target},
}));
