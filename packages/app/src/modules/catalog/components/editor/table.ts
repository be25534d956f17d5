import {figureFit, makeStyles, radius, space, useIsWide} from '@erp/ui';
import {useWindowDimensions} from 'react-native';

const ROW_HEIGHT = 56;

export function useRowHeight(): number {
  return Math.ceil(ROW_HEIGHT * Math.max(1, useWindowDimensions().fontScale));
}

const WIDTHS = {price: 88, stock: 72};
const CELL_PADDING = 6;

/** The text style at which a figure fits its column. */
export const cellFit = (
  column: keyof typeof WIDTHS,
  figure: string | null | undefined,
): {fontSize: number} =>
  figureFit(figure ?? '', WIDTHS[column] - 2 * CELL_PADDING - 2);

const BESIDE_LABEL = 258;
const LETTER_WIDTH = 8.5;
const LETTERS_WHEN_WIDE = 18;

/** About how many letters of a variant's name fit on one line. */
export function useLabelRoom(): number {
  const {width, fontScale} = useWindowDimensions();
  return useIsWide()
    ? LETTERS_WHEN_WIDE
    : (width - BESIDE_LABEL) / (LETTER_WIDTH * fontScale);
}

/** The columns that the variant table's head and rows share. */
export const useTableStyles = makeStyles(palette => ({
  // A shadow cannot span separately drawn rows, so the table's card has an edge instead.
  edged: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.divider,
  },
  row: {
    justifyContent: 'center',
    paddingLeft: space.xs,
    paddingRight: space.md,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
    backgroundColor: palette.surface,
  },
  bulk: {backgroundColor: palette.tones.primary.tint},
  head: {
    gap: space.xs,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: palette.surface,
  },
  foot: {
    height: radius.card,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    backgroundColor: palette.surface,
  },
  inset: {paddingHorizontal: space.md},
  titles: {paddingLeft: 56, paddingRight: space.md},
  label: {flex: 1, minWidth: 0, minHeight: 44, justifyContent: 'center'},
  sku: {width: 210},
  barcode: {width: 178},
  price: {width: WIDTHS.price},
  stock: {width: WIDTHS.stock},
  title: {paddingHorizontal: space.sm},
  code: {paddingHorizontal: space.sm, fontSize: 14},
  figure: {paddingHorizontal: CELL_PADDING, textAlign: 'right'},
  stored: {paddingLeft: 0},
  own: {fontWeight: '700'},
  invalid: {borderColor: palette.tones.error.solid},
  fault: {paddingLeft: 52, paddingBottom: space.xs},
}));
