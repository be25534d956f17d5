import {
  HEADER_WITHIN_ROWS,
  IMPORT_LIMITS,
  Refusal,
  type ColumnVocabulary,
  type SheetRow,
} from '@erp/domain';
import {CsvError, parse, type Options} from 'csv-parse/sync';
import {maxBy} from 'es-toolkit';
import {FORMULA_GUARD} from '../../platform/files/csv';
import {MOST_ROWS_READ, tooManyCells} from './limits';
import {UnreadableRow} from './sheet-tasks';

const SEPARATORS = [',', ';', '\t'];

function decode(file: Uint8Array, encoding: string): string {
  try {
    return new TextDecoder(encoding, {fatal: true}).decode(file);
  } catch {
    const name = encoding.toUpperCase();
    throw new Refusal('WRONG_ENCODING', {
      en: `The file is not ${name} text. Save it as "CSV UTF-8" or XLSX, or choose its encoding, such as Windows Turkish (windows-1254)`,
      tr: `Dosya ${name} metni değil. "CSV UTF-8" ya da XLSX olarak kaydedin veya kodlamasını seçin, örneğin Windows Türkçe (windows-1254)`,
    });
  }
}

const HEADER_WITHIN_BYTES = 1024 * 1024;
const DIALECT: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  trim: true,
  skip_empty_lines: true,
  // One cell past the limit shows that a row is too wide, so the rest is not split.
  ignore_last_delimiters: IMPORT_LIMITS.columns + 1,
};

function separatorOf(
  text: Buffer,
  vocabulary: ColumnVocabulary,
): string | undefined {
  return maxBy(SEPARATORS, delimiter => {
    const trial = parse(text.subarray(0, HEADER_WITHIN_BYTES), {
      ...DIALECT,
      delimiter,
      to: HEADER_WITHIN_ROWS,
      skip_records_with_error: true,
    });
    return vocabulary.findHeader(trial).score;
  });
}

/** Reads with the separator that gives the best header, and stops at the first row past a limit. */
export function readCsv(
  file: Uint8Array,
  encoding: string,
  vocabulary: ColumnVocabulary,
): SheetRow[] {
  const text = Buffer.from(decode(file, encoding));
  const rows: SheetRow[] = [];
  let filled = 0;
  try {
    parse(text, {
      ...DIALECT,
      delimiter: separatorOf(text, vocabulary),
      on_record(cells, {records, empty_lines, invalid_field_length}) {
        const row = records + empty_lines;
        filled += Number(cells.some(Boolean));
        // The parser is slow on rows of uneven length, so those count even when empty.
        if (
          Math.max(filled, invalid_field_length) >
            IMPORT_LIMITS.rows + HEADER_WITHIN_ROWS ||
          row > MOST_ROWS_READ ||
          cells.length > IMPORT_LIMITS.columns
        ) {
          throw tooManyCells();
        }
        while (rows.length < row - 1) {
          rows.push([]);
        }
        rows.push(cells.map(cell => cell.replace(FORMULA_GUARD, '')));
        return null;
      },
    });
    return rows;
  } catch (error) {
    if (!(error instanceof CsvError)) {
      throw error;
    }
    const row = Number(error.records) + Number(error.empty_lines) + 1;
    throw new UnreadableRow(row, {
      en: `Row ${row} has a quotation mark that is never closed, or is out of place`,
      tr: `${row}. satırda kapanmayan ya da yanlış yerde bir tırnak işareti var`,
    });
  }
}
