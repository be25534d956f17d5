// From a table's rows to lines. Each row becomes a line, an error or a note.
import {inEveryLanguage, type Wording} from '../core';
import {
  AMBIGUOUS_NUMBER,
  cellText,
  formulaFault,
  numberReader,
  shownText,
  type CellReader,
} from './cells';
import type {SheetColumn, SheetTable, TableRow} from './sheet-table';

export interface RowRemark {
  row: number;
  wording: Wording;
}

export interface ReadSheet<Line = unknown> {
  columns: SheetColumn[];
  lines: Line[];
  errors: RowRemark[];
  notes: RowRemark[];
  /** Some number could be read either way. */
  needsDecimalMark: boolean;
}

export interface ReadRow<Field extends string> extends TableRow {
  /** What the filled, readable cells say, those of repeatable fields apart. */
  values: Partial<Record<Field, string>>;
  faults: Wording[];
  /** Adds a fault, after the header and text of the field's cell. */
  blame(field: string, fault: Wording): void;
}

export interface SheetReading<Field extends string, Line> {
  /** What is wrong with the columns, if anything. */
  headerFault: Wording | null;
  /** Any other field is text. */
  cells: Partial<Record<Field, 'number' | 'percent' | CellReader>>;
  /** A word, in small letters, that stands for an empty cell. */
  blanks?: Partial<Record<Field, string>>;
  /** `skipped` says why a row is rightly no line. Null is for one that says nothing. */
  lineOf(row: ReadRow<Field>): {line: Line} | {skipped: Wording} | null;
}

const TOO_MANY_CELLS: Wording = {
  en: 'The row has more cells than the header. Put quotes around text that holds the separator',
  tr: 'Satırda başlıktan fazla hücre var. Ayırıcı içeren metni tırnak içine alın',
};
const NOTHING_MATCHED: Wording = {
  en: 'The matched columns have nothing to import in this row. Check the columns',
  tr: 'Bu satırda, eşleştirilen sütunlarda içe aktarılacak bir şey yok. Sütunları kontrol edin',
};
const TAKEN_FOR_SUM: Wording = {
  en: 'Left out as a row of totals',
  tr: 'Toplam satırı sayılarak atlandı',
};

function repeatedFieldFault({vocabulary, match}: SheetTable): Wording | null {
  const twice = match.find(
    (each, at) =>
      each && !vocabulary.isRepeatable(each) && match.indexOf(each) < at,
  );
  return twice
    ? {
        en: `More than one column could be "${vocabulary.nameOf(twice).en}". Choose one`,
        tr: `Birden çok sütun "${vocabulary.nameOf(twice).tr}" olabilir. Birini seçin`,
      }
    : null;
}

/** A function that reads a row's cells, each by its column's reader. */
function rowReader<Field extends string>(
  {vocabulary, options, headers, match, body}: SheetTable<Field>,
  reading: SheetReading<Field, unknown>,
  onAmbiguousNumber: () => void,
): (row: TableRow) => ReadRow<Field> {
  const readers = match.flatMap((field, at) => {
    if (!field || vocabulary.isRepeatable(field)) {
      return [];
    }
    const kind: 'number' | 'percent' | CellReader =
      reading.cells[field] ?? cellText;
    const read =
      typeof kind === 'function'
        ? kind
        : numberReader(
            body.map(({cells}) => cells[at]),
            {...options, isPercent: kind === 'percent'},
          );
    return {field, at, read, blank: reading.blanks?.[field]};
  });
  return ({row, cells}) => {
    const values: ReadRow<Field>['values'] = {};
    const faults: Wording[] = [];
    const blame = (field: string, fault: Wording): void => {
      const at = match.indexOf(field as Field);
      const place = at < 0 ? '' : `${headers[at]} "${shownText(cells[at])}": `;
      faults.push(inEveryLanguage(language => place + fault[language]));
    };
    for (const {field, at, read, blank} of readers) {
      const text = cellText(cells[at]);
      if (!text || (blank && text.toLowerCase() === blank)) {
        continue;
      }
      const value = formulaFault(text) || read(cells[at] as string | number);
      if (value === AMBIGUOUS_NUMBER) {
        onAmbiguousNumber();
      }
      if (typeof value === 'string') {
        values[field] = value;
      } else {
        blame(field, value);
      }
    }
    if (cells.slice(headers.length).some(cellText)) {
      faults.push(TOO_MANY_CELLS);
    }
    return {row, cells, values, faults, blame};
  };
}

export function readSheet<Field extends string, Line>(
  table: SheetTable<Field>,
  reading: SheetReading<Field, Line>,
): ReadSheet<Line> {
  const sheet: ReadSheet<Line> = {
    columns: table.columns,
    lines: [],
    errors: [],
    notes: [],
    needsDecimalMark: false,
  };
  const fault = repeatedFieldFault(table) ?? reading.headerFault;
  if (fault) {
    return {...sheet, errors: [{row: table.headerRow, wording: fault}]};
  }

  const {lines, errors, notes} = sheet;
  const readRow = rowReader(
    table,
    reading,
    () => (sheet.needsDecimalMark = true),
  );
  table.sums.forEach(({row}) => notes.push({row, wording: TAKEN_FOR_SUM}));
  for (const each of table.body) {
    const read = readRow(each);
    const {row, cells, faults} = read;
    const outcome = reading.lineOf(read);
    if (outcome && 'skipped' in outcome) {
      notes.push({row, wording: outcome.skipped});
      continue;
    }
    if (outcome) {
      lines.push(outcome.line);
    }
    if (faults.length > 0) {
      const wording = inEveryLanguage(language =>
        faults.map(one => one[language]).join('; '),
      );
      errors.push({row, wording});
    } else if (!outcome) {
      // A lone cell is a serial number or a footnote.
      (cells.filter(cellText).length > 1 ? errors : notes).push({
        row,
        wording: NOTHING_MATCHED,
      });
    }
  }
  // A file of which every row is left out has not been understood.
  return lines.length > 0
    ? sheet
    : {...sheet, errors: [...errors, ...notes], notes: []};
}
