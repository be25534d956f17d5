import type {DraftRow, VariantDraft} from './draft';

export type RowEdit = Partial<
  Pick<DraftRow, 'on' | 'sku' | 'barcode' | 'salePrice' | 'stockQty'>
>;

export function editRow(
  draft: VariantDraft,
  index: number,
  edit: RowEdit,
): VariantDraft {
  return {
    ...draft,
    rows: draft.rows.map((row, at) => (at === index ? {...row, ...edit} : row)),
  };
}

/** Whether the row has that value. Every row has no value in particular. */
export function rowHasValue(
  row: DraftRow,
  valueKey: string | undefined,
): boolean {
  return valueKey === undefined || Object.values(row.picks).includes(valueKey);
}

/** Edits all rows, or those of one value. Stored variants take no opening stock. */
export function editRows(
  draft: VariantDraft,
  valueKey: string | undefined,
  edit: Pick<RowEdit, 'on' | 'salePrice' | 'stockQty'>,
): VariantDraft {
  return {
    ...draft,
    rows: draft.rows.map(row =>
      rowHasValue(row, valueKey)
        ? {...row, ...edit, ...(row.saved && {stockQty: ''})}
        : row,
    ),
  };
}
