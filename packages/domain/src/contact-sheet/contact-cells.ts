import {hasValidChecksum} from '../contacts';
import {fieldMessages, searchKey} from '../core';
import {cellText, readCode, type Reading, type SheetCell} from '../importing';

const wordOf = (cell: SheetCell): string => searchKey(cellText(cell));

export function readType(cell: SheetCell): Reading {
  const word = wordOf(cell);
  const buys = /musteri|alici|customer|client|buyer/.test(word);
  const sells = /tedarikci|satici|supplier|vendor/.test(word);
  if ((buys && sells) || /^(both|(her )?ikisi( de)?)$/.test(word)) {
    return 'both';
  }
  if (buys || sells) {
    return buys ? 'customer' : 'supplier';
  }
  return {
    en: 'Must be customer, supplier or both. If the column means something else, leave it out',
    tr: 'Müşteri, tedarikçi ya da her ikisi olmalı. Sütun başka bir şey anlatıyorsa aktarmayın',
  };
}

export function readTaxNumber(cell: SheetCell): Reading {
  const code = readCode(cell);
  if (typeof code !== 'string') {
    return code;
  }
  const digits = code.replace(/[.,]00?$|[\s.,-]/g, '');
  // A spreadsheet drops a number's leading zeros, and the check digit tells whether it has.
  const padded = digits.padStart(10, '0');
  if (/^\d{7,9}$/.test(digits) && hasValidChecksum(padded)) {
    return padded;
  }
  return digits;
}

/** "30", "30 gün", "Net 30" or "Peşin". */
export function readTerms(cell: SheetCell): Reading {
  const word = wordOf(cell);
  const [, days] =
    /^(?:net ?)?(\d+)(?:[.,]00?)? ?(?:gun|days?)?$/.exec(word) ?? [];
  return /^(pesin|nakit|cash|due on receipt)$/.test(word)
    ? '0'
    : (days ?? fieldMessages.notNumber);
}

const DEBIT = /^(b|borc(lu)?|d|dr|debit)$/;
const CREDIT = /^(a|alacak(li)?|c|cr|credit)$/;

export function readSide(cell: SheetCell): Reading {
  const word = wordOf(cell).replace(/[().]/g, '');
  if (DEBIT.test(word) || CREDIT.test(word)) {
    return DEBIT.test(word) ? 'debit' : 'credit';
  }
  return {
    en: 'Must be D for debit or C for credit',
    tr: 'Borç için B, alacak için A olmalı',
  };
}

const LONGEST_BALANCE = 50;

/** Bookkeepers write a credit as "250 (A)", "(250)" or "250-". This gives each a plain minus. */
export function withPlainSign(cell: SheetCell): SheetCell {
  if (typeof cell !== 'string' || cell.length > LONGEST_BALANCE) {
    return cell;
  }
  const text = cell.trim();
  const [, figure = '', mark = ''] =
    /^(.*?)\s*(\(?\p{L}+\)?)$/u.exec(text) ?? [];
  const side = figure ? readSide(mark) : null;
  if (side === 'debit') {
    // With a minus too, it says two things, and is left to be refused.
    return figure.includes('-') ? text : figure;
  }
  const [, bracketed, trailed] = /^\((.+)\)$|^(.+)-$/.exec(text) ?? [];
  const credit = side === 'credit' ? figure : (bracketed ?? trailed);
  return (
    credit?.replace(/\d/, '-$&') ?? text.replace(/^-([^\d.,]+)(?=\d)/, '$1-')
  );
}
