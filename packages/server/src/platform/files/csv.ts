import {DECIMAL_MARK, type ExportCell} from '@erp/domain';
import {stringify, type Options} from 'csv-stringify/sync';
import type {Table} from './table';

/**
 * Text that a spreadsheet would run as a formula gets an apostrophe in front,
 * and so does text whose own apostrophe the import would take for that guard.
 * Shopify guards its barcodes' zeros the same way.
 */
const NEEDS_GUARD = /^('*[=+\-@\t\r]|'+\d)/;
export const FORMULA_GUARD = /^'(?='*[=+\-@\t\r\d])/;

/** As a spreadsheet in that language opens it by a double click. */
export async function* csvFile({
  header,
  batches,
  language,
}: Table): AsyncGenerator<string> {
  const mark = DECIMAL_MARK[language];
  function text(cell: ExportCell): string | null {
    if (cell === null || typeof cell === 'string') {
      return cell && cell.replace(NEEDS_GUARD, "'$&");
    }
    // A fourth decimal keeps 1.250 from reading as thousands.
    return 'date' in cell
      ? cell.date
      : cell.figure.replace(/\.\d{3}$/, '$&0').replace('.', mark);
  }
  const dialect: Options = {
    delimiter: mark === ',' ? ';' : ',',
    record_delimiter: 'windows',
    // Opened with another separator, no part of a text may start a cell.
    quoted_match: /[;\t\r\n]|,\s*[=+\-@]/,
  };
  yield stringify([header.map(text)], {...dialect, bom: true});
  for await (const rows of batches) {
    yield stringify(
      rows.map(cells => cells.map(text)),
      dialect,
    );
  }
}
