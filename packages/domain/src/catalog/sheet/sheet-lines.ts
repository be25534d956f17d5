// From a sheet's rows to clean lines, each of which is a variant or a product's own row.
import {omit, pick, sortBy} from 'es-toolkit';
import type {InferType} from 'yup';
import {
  field,
  inEveryLanguage,
  Refusal,
  validate,
  type DecimalMark,
  type Wording,
} from '../../core';
import {newProductSchema, variantSchema} from '../product-schemas';
import {
  AMBIGUOUS_NUMBER,
  formulaFault,
  numberReader,
  readCode,
  readUnit,
  type Reading,
} from './cells';
import {
  cellText,
  FIELD_NAMES,
  findHeader,
  isRepeatable,
  matchColumns,
  type ColumnMatch,
  type ImportField,
  type SheetCell,
  type SheetRow,
} from './columns';
import {priceHeaderFault, priceRowCheck} from './price-terms';
import {tableBody} from './table-body';

const valuesSchema = newProductSchema
  .pick([
    'name',
    'sku',
    'unit',
    'vatRate',
    'purchasePrice',
    'salePrice',
    'reorderLevel',
  ])
  .concat(variantSchema.pick(['barcode', 'stockQty', 'options']))
  .partial()
  .shape({variantPrice: field.price(), productSku: field.text()});

/** A blank cell is left out. */
export type LineValues = InferType<typeof valuesSchema>;

export interface SheetLine extends LineValues {
  /** As a spreadsheet counts. */
  row: number;
  /** It describes a product whose variants have rows of their own. */
  isParent?: boolean;
  rowId?: string;
  /** It is not imported, but still names its product for the rows after it. */
  isBad?: boolean;
}

export interface RowError {
  row: number;
  wording: Wording;
}

export interface SheetColumn {
  header: string;
  field: ImportField | null;
  example: string;
}

export interface ReadSheet {
  columns: SheetColumn[];
  lines: SheetLine[];
  errors: RowError[];
  /** Some number could be read either way. */
  needsDecimalMark: boolean;
}

export interface SheetOptions {
  currency: string;
  decimalMark?: DecimalMark;
  /** The user's correction of the matched columns. */
  match?: ColumnMatch;
}

const NUMBER_FIELDS: ImportField[] = [
  'vatRate',
  'purchasePrice',
  'salePrice',
  'variantPrice',
  'stockQty',
  'reorderLevel',
];
/** Shopify has a "Type" column too, of free text such as "External drives". */
const WOOCOMMERCE_TYPE =
  /^(simple|variable|external|grouped)(, ?(downloadable|virtual))*$/;
/** WooCommerce's stock for a variation that has none of its own. */
const STOCK_OF_PARENT = 'parent';
const SHOWN_LENGTH = 60;
const shown = (cell: SheetCell | undefined): string =>
  cellText(cell).slice(0, SHOWN_LENGTH);

function headerFault(match: ColumnMatch): Wording | null {
  const twice = match.find(
    (each, at) => each && !isRepeatable(each) && match.indexOf(each) < at,
  );
  if (twice) {
    return {
      en: `More than one column could be "${FIELD_NAMES[twice].en}". Choose one`,
      tr: `Birden çok sütun "${FIELD_NAMES[twice].tr}" olabilir. Birini seçin`,
    };
  }
  return match.includes('name') || match.includes('sku')
    ? null
    : {
        en: 'No column is named "Name" or "SKU". Add a header row, or match the columns',
        tr: '"Ürün Adı" ya da "Stok Kodu" adlı bir sütun yok. Başlık satırı ekleyin ya da sütunları eşleştirin',
      };
}

class LineReader {
  needsDecimalMark = false;
  private readonly readers: Array<
    [ImportField, number, (cell: string | number) => Reading]
  >;
  private readonly optionColumns: Array<{name?: number; value: number}>;
  private readonly checkPrices: (cells: SheetRow) => Wording[];
  /** Shopify names the options on a product's first row only. */
  private optionNames = new Map<number, string>();

  constructor(
    private readonly headers: string[],
    private readonly match: ColumnMatch,
    body: SheetRow[],
    options: SheetOptions,
  ) {
    this.checkPrices = priceRowCheck(headers, match, options.currency);
    const readerFor = (
      name: ImportField,
      at: number,
    ): ((cell: string | number) => Reading) =>
      NUMBER_FIELDS.includes(name)
        ? numberReader(
            body.map(cells => cells[at]),
            {...options, isPercent: name === 'vatRate'},
          )
        : ({unit: readUnit, sku: readCode, barcode: readCode}[name as string] ??
          cellText);
    this.readers = match.flatMap((name, at) =>
      name && !isRepeatable(name)
        ? [[name, at, readerFor(name, at)] as LineReader['readers'][number]]
        : [],
    );
    const columnsOf = (name: ImportField): number[] =>
      sortBy(
        match.flatMap((each, at) => (each === name ? {at} : [])),
        [({at}) => Number(/\d+/.exec(headers[at] ?? '') ?? 0)],
      ).map(({at}) => at);
    const names = columnsOf('optionName');
    this.optionColumns = [
      ...columnsOf('optionValue').map((value, nth) => ({
        name: names[nth],
        value,
      })),
      ...columnsOf('option').map(value => ({value})),
    ];
  }

  /** Null for a row that holds nothing to import. */
  read(
    cells: SheetRow,
    row: number,
  ): {line: SheetLine; faults: Wording[]} | null {
    const faults: Wording[] = [];
    const blame = (name: string, fault: Wording): void => {
      const at = this.match.indexOf(name as ImportField);
      const place = at < 0 ? '' : `${this.headers[at]} "${shown(cells[at])}": `;
      faults.push(inEveryLanguage(language => place + fault[language]));
    };
    const read: Partial<Record<ImportField, string>> = {};
    for (const [name, at, reader] of this.readers) {
      const text = cellText(cells[at]);
      if (name === 'stockQty' && text.toLowerCase() === STOCK_OF_PARENT) {
        continue;
      }
      const reading =
        text && (formulaFault(text) || reader(cells[at] as string | number));
      if (typeof reading !== 'string') {
        this.needsDecimalMark ||= reading === AMBIGUOUS_NUMBER;
        blame(name, reading);
      } else if (reading) {
        read[name] = reading;
      }
    }

    const {rowType = '', rowId, ...values} = read;
    const [, type] = WOOCOMMERCE_TYPE.exec(rowType.toLowerCase()) ?? [];
    const isParent = type === 'variable';
    // The attributes of WooCommerce's other rows describe, and make no variants.
    const options = type ? {} : this.optionsOf(cells);
    const said = Object.keys({...values, ...options}).filter(
      key => key !== 'productSku',
    );
    // A WooCommerce group is no product, and a Shopify row may only add a picture.
    if (type === 'grouped' || (said.length === 0 && faults.length === 0)) {
      return null;
    }
    faults.push(...this.checkPrices(cells));
    if (cells.slice(this.headers.length).some(cellText)) {
      faults.push({
        en: 'The row has more cells than the header. Put quotes around text that holds the separator',
        tr: 'Satırda başlıktan fazla hücre var. Ayırıcı içeren metni tırnak içine alın',
      });
    }
    let clean: LineValues;
    try {
      clean = validate(valuesSchema, {...values, options});
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      Object.entries(error.fields ?? {}).forEach(entry => blame(...entry));
      // What a bad line names is still looked up and may be stored, so it must be sound.
      const names = pick(values, ['name', 'sku', 'productSku']);
      clean = {
        ...omit(names, Object.keys(error.fields ?? {}) as 'sku'[]),
        options,
      };
    }
    return {
      line: {...clean, row, rowId, isParent, isBad: faults.length > 0},
      faults,
    };
  }

  private optionsOf(cells: SheetRow): Record<string, string> {
    const pairs = this.optionColumns.map(({name, value}) => {
      if (name !== undefined && cellText(cells[name])) {
        this.optionNames.set(value, cellText(cells[name]));
      }
      return [
        this.optionNames.get(value) ?? this.headers[value],
        cellText(cells[value]),
      ];
    });
    return Object.fromEntries(
      pairs.filter(([, value]) => value && value !== 'Default Title'),
    );
  }
}

export function readSheet(rows: SheetRow[], options: SheetOptions): ReadSheet {
  const {index} = findHeader(rows);
  const headers = (rows[index] ?? []).map(cellText);
  const automatic = matchColumns(headers);
  const match = headers.map(
    (_, at) => (options.match ?? automatic)[at] ?? null,
  );
  const body = tableBody(rows, index, match);
  const columns = headers.map((header, at) => ({
    header: shown(header),
    field: match[at] ?? null,
    example: shown(body.find(cells => cellText(cells[at]))?.[at]),
  }));
  const fault =
    headerFault(match) ??
    priceHeaderFault(headers, match, options.currency, Boolean(options.match));
  if (fault) {
    return {
      columns,
      lines: [],
      errors: [{row: index + 1, wording: fault}],
      needsDecimalMark: false,
    };
  }

  const reader = new LineReader(headers, match, body, options);
  const lines: SheetLine[] = [];
  const errors: RowError[] = [];
  body.forEach((cells, at) => {
    const {line, faults = []} = reader.read(cells, at + 1) ?? {};
    if (line) {
      lines.push(line);
    }
    if (faults.length > 0) {
      const wording = inEveryLanguage(language =>
        faults.map(each => each[language]).join('; '),
      );
      errors.push({row: at + 1, wording});
    }
  });
  return {columns, lines, errors, needsDecimalMark: reader.needsDecimalMark};
}
