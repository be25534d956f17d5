import {searchKey} from '../../core';
import {cellText, type ColumnMatch, type SheetRow} from './columns';

const SUM = /^(grand |genel |ara |sub-? ?)?(totals?|toplam):?$/;

/** The word "Total" among nothing but figures. With a SKU, it is a product of that name. */
function isSum(cells: SheetRow, skuAt: number): boolean {
  const texts = cells.map(cellText);
  const [word, another] = texts.filter(text => /\p{L}{3}/u.test(text));
  return (
    word !== undefined &&
    another === undefined &&
    SUM.test(searchKey(word)) &&
    (texts[skuAt] || word) === word
  );
}

/** The rows in their places, emptied of titles, repeated headers and sums. */
export function tableBody(
  rows: SheetRow[],
  headerIndex: number,
  match: ColumnMatch,
): SheetRow[] {
  const headers = (rows[headerIndex] ?? []).map(cellText);
  const skuAt = match.indexOf('sku');
  return rows.map((cells, index) =>
    index <= headerIndex ||
    isSum(cells, skuAt) ||
    headers.every((header, at) => header === cellText(cells[at]))
      ? []
      : cells,
  );
}
