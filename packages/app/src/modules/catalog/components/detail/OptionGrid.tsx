import {Button, figureWidth, makeStyles, Row, space, Text} from '@erp/ui';
import {useState, type ReactElement, type ReactNode} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useT} from '../../../../shared';

const CELLS_PER_PAGE = 120;
const TITLE_HEIGHT = 24;
const CELL_HEIGHT = 52;
const TALL_CELL_HEIGHT = 68;
const NARROWEST_CELL = 48;
const WIDEST_TITLE = 140;

interface OptionGridProps {
  /** The values down the side, and those along the top. */
  rows: readonly string[];
  columns: readonly string[];
  renderCell: (row: string, column: string) => ReactNode;
  /** The width of the widest cell's text. Columns scroll sideways rather than cut it. */
  figureRoom: number;
  /** Cells have room for a third line. */
  tall: boolean;
}

/** A size × colour table. Its row titles stay put while the columns scroll, and a long one grows a page at a time. */
export function OptionGrid({
  rows,
  columns,
  renderCell,
  figureRoom,
  tall,
}: OptionGridProps): ReactElement {
  const t = useT('catalog');
  const styles = useStyles();
  const scale = Math.max(1, useWindowDimensions().fontScale);
  const [pages, setPages] = useState(1);
  const perPage = Math.ceil(CELLS_PER_PAGE / columns.length);
  const shown = rows.slice(0, pages * perPage);
  const title = {height: TITLE_HEIGHT * scale};
  const cell = {height: (tall ? TALL_CELL_HEIGHT : CELL_HEIGHT) * scale};
  const cellWidth = Math.max(
    NARROWEST_CELL,
    figureRoom + space.xs,
    ...columns.map(column => Math.min(figureWidth(column, 13), WIDEST_TITLE)),
  );
  return (
    <>
      <Row align="flex-start">
        <View style={styles.side}>
          <View style={title} />
          {shown.map(row => (
            <View key={row} style={[styles.middle, cell]}>
              <Text variant="label" tone="plain" numberOfLines={2}>
                {row}
              </Text>
            </View>
          ))}
        </View>
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.cells,
            {width: columns.length * (cellWidth + space.xs)},
          ]}
        >
          <View style={[styles.line, title]}>
            {columns.map(column => (
              <View key={column} style={styles.cell}>
                <Text
                  variant="label"
                  tone="plain"
                  align="center"
                  numberOfLines={1}
                >
                  {column}
                </Text>
              </View>
            ))}
          </View>
          {shown.map(row => (
            <View key={row} style={[styles.line, cell]}>
              {columns.map(column => (
                <View key={column} style={styles.cell}>
                  {renderCell(row, column)}
                </View>
              ))}
            </View>
          ))}
        </ScrollView>
      </Row>
      {shown.length < rows.length && (
        <Button
          variant="text"
          label={t('showMore')}
          onPress={() => setPages(pages + 1)}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(() => ({
  side: {maxWidth: '30%', gap: space.xs},
  middle: {justifyContent: 'center'},
  cells: {flexDirection: 'column', flexGrow: 1, gap: space.xs},
  line: {flexDirection: 'row', gap: space.xs},
  cell: {flex: 1, minWidth: 0, justifyContent: 'center'},
}));
