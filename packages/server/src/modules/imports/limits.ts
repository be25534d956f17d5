import {formatQuantity, IMPORT_LIMITS, Refusal} from '@erp/domain';

/** A spreadsheet's own limit; a saved one may be padded with empty rows up to it. */
export const MOST_ROWS_READ = 1_048_576;

export function tooManyCells(): Refusal {
  const {rows, columns} = IMPORT_LIMITS;
  return new Refusal('TOO_LARGE', {
    en: `A file may have at most ${formatQuantity(rows, 'en')} rows and ${columns} columns`,
    tr: `Bir dosyada en fazla ${formatQuantity(rows, 'tr')} satır ve ${columns} sütun olabilir`,
  });
}
