// A small workbook can stand for a huge one. These checks come before it is read.
import {finished} from 'node:stream/promises';
import {formatQuantity, IMPORT_LIMITS, Refusal} from '@erp/domain';
import {fromBufferPromise} from 'yauzl';
import {MOST_ROWS_READ, tooManyCells} from './limits';

const MOST_UNPACKED_MB = 200;
const MOST_CELLS = IMPORT_LIMITS.rows * IMPORT_LIMITS.columns;

/** Unpacks into nothing, which also proves that the archive's stated sizes are true. */
export async function refuseOversized(file: Buffer): Promise<void> {
  const archive = await fromBufferPromise(file);
  let bytes = 0;
  for await (const entry of archive.eachEntry()) {
    bytes += entry.uncompressedSize;
    if (bytes > MOST_UNPACKED_MB * 1024 * 1024) {
      throw new Refusal('TOO_LARGE', {
        en: `The workbook unpacks to more than ${MOST_UNPACKED_MB} MB`,
        tr: `Çalışma kitabı açıldığında ${MOST_UNPACKED_MB} MB sınırını aşıyor`,
      });
    }
    await finished((await archive.openReadStreamPromise(entry)).resume());
  }
}

/** The opening tag of a row or a cell, with its address and, if it holds nothing, its slash. */
const PLACED_TAG =
  /<(?:\w{1,9}:)?(?:row|c)\s[^<>]{0,99}?\br=["']([A-Z]{0,9})(\d{1,20})["'][^<>]{0,499}?(\/?)>/g;

const columnNumber = (letters: string): number =>
  [...letters].reduce((sum, each) => sum * 26 + parseInt(each, 36) - 9, 0);

/**
 * A function to give each sheet's XML. The reader fills the whole rectangle from
 * A1 to a sheet's furthest cells, so one stray cell can cost gigabytes.
 */
export function sprawlCheck(): (xml: string) => void {
  let cells = 0;
  return xml => {
    let [lastColumn, lastRow] = ['', 0];
    for (const [, column = '', row, isEmpty] of xml.matchAll(PLACED_TAG)) {
      if (Number(row) > MOST_ROWS_READ) {
        throw tooManyCells();
      }
      if (column && !isEmpty) {
        lastRow = Math.max(lastRow, Number(row));
        if (columnNumber(column) > columnNumber(lastColumn)) {
          lastColumn = column;
        }
      }
    }
    cells += lastRow * columnNumber(lastColumn);
    if (cells > MOST_CELLS) {
      throw new Refusal('TOO_LARGE', {
        en: `A sheet is filled as far as column ${lastColumn} and row ${formatQuantity(lastRow, 'en')}, which is too many cells. Delete what lies outside the table`,
        tr: `Bir sayfa ${lastColumn} sütununa ve ${formatQuantity(lastRow, 'tr')}. satıra kadar dolu; hücre sayısı çok fazla. Tablonun dışında kalanları silin`,
      });
    }
  };
}
