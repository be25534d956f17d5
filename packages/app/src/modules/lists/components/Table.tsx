import {readSort} from '@erp/client';
import {Badge, Icon, makeStyles, size, space, Text, Touchable} from '@erp/ui';
import {compact, partition} from 'es-toolkit';
import type {ReactElement, ReactNode} from 'react';
import {
  Platform,
  useWindowDimensions,
  View,
  type FlexStyle,
} from 'react-native';
import {useT} from '../../../shared';
import type {TableColumn} from '../data/definition';

type Columns<Row> = ReadonlyArray<TableColumn<Row, string | undefined>>;

const MOUSE_ROW = 32;

/** A finger needs a higher row than a mouse does. */
export function useTableRowHeight(): number {
  const hasMouse =
    Platform.OS === 'web' && !window.matchMedia('(pointer: coarse)').matches;
  const scale = Math.max(1, useWindowDimensions().fontScale);
  return Math.ceil((hasMouse ? MOUSE_ROW : size.target) * scale);
}

export function columnsThatFit<Row>(
  columns: Columns<Row>,
  width: number,
): Columns<Row> {
  let spare = width - size.target - space.lg;
  const fitting = partition(columns, column => Boolean(column.essential))
    .flat()
    .filter(column => (spare -= column.width + space.md) >= 0);
  return columns.filter(column => fitting.includes(column));
}

const cellStyle = ({kind, width}: Columns<never>[number]): FlexStyle =>
  kind === 'figure'
    ? {minWidth: width, flexShrink: 0}
    : {width, minWidth: 0, flexShrink: 1, flexGrow: kind === 'name' ? 2 : 1};

export function RowCheckbox({
  label,
  checked,
  onPress,
}: {
  label: string;
  checked: boolean;
  onPress(): unknown;
}): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={onPress}
      style={useStyles().checkbox}
    >
      <CheckMark checked={checked} />
    </Touchable>
  );
}

export function CheckMark({checked}: {checked: boolean}): ReactElement {
  return (
    <Icon
      name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      tone={checked ? 'primary' : 'muted'}
    />
  );
}

interface TableHeadProps<Row> {
  columns: Columns<Row>;
  checkbox: ReactNode;
  sort: string | undefined;
  onSort(sort: string): void;
}

export function TableHead<Row>({
  columns,
  checkbox,
  sort = '',
  onSort,
}: TableHeadProps<Row>): ReactElement {
  const t = useT('lists');
  const styles = useStyles();
  const {by, descending} = readSort(sort);
  const way = descending ? 'descending' : 'ascending';
  return (
    <View style={[styles.head, {height: useTableRowHeight()}]}>
      {checkbox}
      <View style={styles.cells}>
        {columns.map(column => {
          const {title, sort: first} = column;
          const isSorted = first !== undefined && readSort(first).by === by;
          const Box = first ? Touchable : View;
          const sorting = first && {
            'aria-label': t(isSorted ? way : 'sortBy', {column: title}),
            onPress: () =>
              onSort(isSorted ? `${descending ? '' : '-'}${by}` : first),
          };
          return (
            <Box
              key={title}
              {...sorting}
              style={[
                styles.parts,
                cellStyle(column),
                column.kind === 'figure' && styles.fromRight,
              ]}
            >
              <Text
                variant="label"
                numberOfLines={1}
                tone={isSorted ? 'primary' : 'muted'}
              >
                {title}
              </Text>
              {isSorted && (
                <Icon
                  size={16}
                  tone="primary"
                  name={descending ? 'arrow-down' : 'arrow-up'}
                />
              )}
              {first && !isSorted && (
                <Icon size={16} name="unfold-more-horizontal" />
              )}
            </Box>
          );
        })}
      </View>
    </View>
  );
}

interface TableRowProps<Row> {
  row: Row;
  columns: Columns<Row>;
  /** Its record is open beside the table. */
  isOpen: boolean;
  onPress(): void;
}

/** Not Paper's `DataTable`, whose rows take twice as long and whose every cell is a button. */
export function TableRow<Row>({
  row,
  columns,
  isOpen,
  onPress,
}: TableRowProps<Row>): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...(isOpen && {'aria-current': true})}
      testID="table-row"
      onPress={onPress}
      style={[styles.cells, isOpen && styles.open]}
    >
      {columns.map(column => {
        const {title, kind} = column;
        const content = column.cell(row) ?? '';
        return typeof content === 'string' ? (
          <Text
            key={title}
            variant={kind === 'name' ? 'label' : 'caption'}
            tone="plain"
            align={kind === 'figure' ? 'right' : 'left'}
            numberOfLines={1}
            style={cellStyle(column)}
          >
            {content}
          </Text>
        ) : (
          <View key={title} style={[styles.parts, cellStyle(column)]}>
            {Array.isArray(content)
              ? compact(content).map(badge => (
                  <Badge key={badge.label} {...badge} />
                ))
              : content}
          </View>
        );
      })}
    </Touchable>
  );
}

const useStyles = makeStyles(palette => {
  const ruled = {
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
    outlineOffset: -2,
  };
  return {
    head: {flexDirection: 'row', backgroundColor: palette.sunken},
    checkbox: {
      ...ruled,
      width: size.target,
      alignItems: 'center',
      justifyContent: 'center',
      userSelect: 'none',
    },
    cells: {
      ...ruled,
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.md,
      paddingLeft: space.xs,
      paddingRight: space.lg,
    },
    open: {backgroundColor: palette.tones.primary.tint},
    parts: {
      flexDirection: 'row',
      alignItems: 'center',
      alignSelf: 'stretch',
      gap: space.xs,
      overflow: 'hidden',
    },
    fromRight: {flexDirection: 'row-reverse'},
  };
});
