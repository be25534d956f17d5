import {searchKey, type DecimalMark} from '../core';
import {cellText, shownText, type SheetRow} from './cells';
import type {ColumnMatch, ColumnVocabulary} from './vocabulary';

export const IMPORT_LIMITS = {
  bytes: 20 * 1024 * 1024,
  rows: 100_000,
  columns: 500,
};

export interface SheetOptions {
  currency: string;
  decimalMark?: DecimalMark;
  /** The user's correction of the matched columns. */
  match?: ColumnMatch;
}

export interface SheetColumn {
  header: string;
  field: string | null;
  example: string;
}

export interface TableRow {
  /** As a spreadsheet counts. */
  row: number;
  cells: SheetRow;
}

/** A sheet without its titles, empty rows and repeated headers. */
export interface SheetTable<Field extends string = string> {
  vocabulary: ColumnVocabulary<Field>;
  options: SheetOptions;
  headerRow: number;
  headers: string[];
  match: ColumnMatch<Field>;
  columns: SheetColumn[];
  body: TableRow[];
  sums: TableRow[];
}

const SUM = /^(grand |genel |ara |sub-? ?)?(totals?|toplam):?$/;

/** The word "Total" among nothing but figures. With a code, it is a record of that name. */
function isSum(cells: SheetRow, codeAt: number): boolean {
  const texts = cells.map(cellText);
  const [word, another] = texts.filter(text => /\p{L}{3}/u.test(text));
  return (
    word !== undefined &&
    another === undefined &&
    SUM.test(searchKey(word)) &&
    (texts[codeAt] || word) === word
  );
}

/** `codeField` is the one by which a row finds its record. */
export function findTable<Field extends string>(
  rows: SheetRow[],
  vocabulary: ColumnVocabulary<Field>,
  codeField: Field,
  options: SheetOptions,
): SheetTable<Field> {
  const {index} = vocabulary.findHeader(rows);
  const headers = (rows[index] ?? []).map(cellText);
  const ownCurrency = new RegExp(`\\b${options.currency}$`, 'i');
  const chosen =
    options.match ??
    vocabulary.match(headers.map(header => header.replace(ownCurrency, '')));
  const match = headers.map(
    (_, at) => vocabulary.fields.find(field => field === chosen[at]) ?? null,
  );
  const codeAt = match.indexOf(codeField);
  const body: TableRow[] = [];
  const sums: TableRow[] = [];
  rows.forEach((cells, at) => {
    if (
      at > index &&
      cells.some(cellText) &&
      headers.some((header, column) => header !== cellText(cells[column]))
    ) {
      (isSum(cells, codeAt) ? sums : body).push({row: at + 1, cells});
    }
  });
  const columns = headers.map((header, at) => ({
    header: shownText(header),
    field: match[at] ?? null,
    example: shownText(body.find(({cells}) => cellText(cells[at]))?.cells[at]),
  }));
  return {
    vocabulary,
    options,
    headerRow: index + 1,
    headers,
    match,
    columns,
    body,
    sums,
  };
}
