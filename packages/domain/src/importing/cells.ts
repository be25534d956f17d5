import {
  fieldMessages,
  readNumber,
  searchKey,
  toQuantity,
  type Decimal,
  type DecimalMark,
  type Wording,
} from '../core';

/** A spreadsheet's own number is exact, and needs no decimal mark. */
export type SheetCell = string | number | null;
export type SheetRow = SheetCell[];

const SHOWN_LENGTH = 60;

export function cellText(cell: SheetCell | undefined): string {
  return String(cell ?? '').trim();
}

export function shownText(cell: SheetCell | undefined): string {
  return cellText(cell).slice(0, SHOWN_LENGTH);
}

/** What a cell says, or why it cannot be read. */
export type Reading = string | Wording;
export type CellReader = (cell: string | number) => Reading;

export const AMBIGUOUS_NUMBER: Wording = {
  en: "Could be thousands or decimals, and the column's other values do not tell. Choose the decimal mark",
  tr: 'Binlik de ondalık da olabilir; sütundaki diğer değerlerden anlaşılmıyor. Ondalık ayırıcıyı seçin',
};

const CURRENCY =
  /^([₺$€£]|[a-z]{2,3}(?![a-z]))|([₺$€£]|(?<![a-z])[a-z]{2,3})$/i;
const CURRENCY_CODES: Record<string, string> = {
  '₺': 'TRY',
  TL: 'TRY',
  TRL: 'TRY',
  'TURK LIRASI': 'TRY',
  DOLAR: 'USD',
  EURO: 'EUR',
  AVRO: 'EUR',
  $: 'USD',
  '€': 'EUR',
  '£': 'GBP',
};
const SPACED_THOUSANDS = /(?<=\d)[\s'’](?=\d{3}(\D|$))/g;
const LONGEST_NUMBER = 50;
/** All that a spreadsheet shows; a formula's result has noise beyond. */
const SHEET_DIGITS = 15;

/** The ISO code that a sign or a common name stands for. */
export function currencyOf(sign: string): string {
  const code = searchKey(sign).toUpperCase();
  return CURRENCY_CODES[code] ?? code;
}

function withoutSigns(text: string, currency: string): string {
  return text
    .slice(0, LONGEST_NUMBER)
    .replace(CURRENCY, sign => (currencyOf(sign) === currency ? '' : sign))
    .replace(SPACED_THOUSANDS, '');
}

/** Reads a column of numbers by the decimal mark that its own values show. */
export function numberReader(
  column: Array<SheetCell | undefined>,
  options: {currency: string; decimalMark?: DecimalMark; isPercent: boolean},
): CellReader {
  const readings = (text: string): Array<Decimal | null> => {
    const bare = options.isPercent
      ? text.replace(/^%|%$/, '')
      : withoutSigns(text.trim(), options.currency);
    return [readNumber(bare, '.'), readNumber(bare, ',')];
  };
  const shown = new Set<DecimalMark>();
  for (const cell of column) {
    const [dot, comma] = typeof cell === 'string' ? readings(cell.trim()) : [];
    if (Boolean(dot) !== Boolean(comma)) {
      shown.add(dot ? '.' : ',');
    }
  }
  const mark = shown.size === 1 ? [...shown][0] : options.decimalMark;

  return cell => {
    if (typeof cell === 'number') {
      // A cell shown as 20% holds 0.2.
      const value = options.isPercent && cell < 1 ? cell * 100 : cell;
      return toQuantity(value.toPrecision(SHEET_DIGITS));
    }
    const [dot, comma] = readings(cell.trim());
    if (dot && comma && dot !== comma && !mark) {
      return AMBIGUOUS_NUMBER;
    }
    const value = mark === ',' ? (comma ?? dot) : (dot ?? comma);
    if (options.isPercent && value?.startsWith('0.') && !cell.includes('%')) {
      return {
        en: 'Write 20 or 20% for twenty percent',
        tr: 'Yüzde yirmi için 20 ya da %20 yazın',
      };
    }
    return value ?? fieldMessages.notNumber;
  };
}

const FORMULA_ERROR =
  /^#(N\/A|YOK|(REF|VALUE|DIV\/0|NUM|NULL|SPILL|BAŞV|DEĞER|SAYI|SAYI\/0|BÖL\/0|BOŞ)!|(NAME|AD)\?)$/;

/** A failed formula leaves its error in the cell, in the spreadsheet's language. */
export function formulaFault(text: string): Wording | false {
  return (
    FORMULA_ERROR.test(text) && {
      en: "The cell's formula has failed. Correct it, or empty the cell",
      tr: 'Hücredeki formül hata veriyor. Düzeltin ya da hücreyi boşaltın',
    }
  );
}

/** A code that a spreadsheet saved as 8.69E+12 has lost its digits for good. */
export function readCode(cell: SheetCell): Reading {
  const code = cellText(cell);
  return /^\d([.,]\d+)?e\+\d+$/i.test(code)
    ? {
        en: 'The spreadsheet has shortened this code. Format the column as text and enter it again',
        tr: 'Hesap tablosu bu kodu kısaltmış. Sütunu metin olarak biçimlendirip yeniden girin',
      }
    : code;
}

/** A number format puts thousands marks into a barcode of 12 to 15 digits, or decimals after it. */
const FORMATTED_BARCODE =
  /^((?:\d{1,3}[.,\s]?)?\d{3}(?:[.,\s]?\d{3}){3})(?:[.,]00?)?$/;

export function readBarcode(cell: SheetCell): Reading {
  const [, digits] = FORMATTED_BARCODE.exec(cellText(cell)) ?? [];
  return digits?.replace(/\D/g, '') ?? readCode(cell);
}
