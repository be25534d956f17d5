// Runs in a worker thread, and is an entry point of the bundle.
import {parentPort} from 'node:worker_threads';
import {
  cellText,
  findHeader,
  formatQuantity,
  IMPORT_LIMITS,
  readSheet,
  Refusal,
  type ReadSheet,
} from '@erp/domain';
import {readCsv, writeCsv} from './csv';
import type {ReadTask, SheetAnswer, SheetTask} from './sheet-tasks';
import {readXlsx, writeXlsx} from './xlsx';

const ZIP = '504b0304';
const OLD_EXCEL = 'd0cf11e0';
/** A spreadsheet's own limit; a saved one may be padded with empty rows up to it. */
const MOST_ROWS_READ = 1_048_576;

async function read(task: ReadTask): Promise<ReadSheet> {
  const signature = Buffer.from(task.file.subarray(0, 4)).toString('hex');
  if (signature === OLD_EXCEL) {
    throw new Refusal('INVALID', {
      en: 'This is an old .xls file, or has a password. Save it as plain XLSX or CSV',
      tr: 'Bu eski bir .xls dosyası ya da şifreli. Şifresiz XLSX veya CSV olarak kaydedin',
    });
  }
  const rows =
    signature === ZIP
      ? await readXlsx(task.file)
      : readCsv(task.file, task.encoding, MOST_ROWS_READ + 1);
  const {rows: mostRows, columns} = IMPORT_LIMITS;
  if (
    rows.length > MOST_ROWS_READ ||
    rows.some(cells => cells.length > columns) ||
    rows.slice(findHeader(rows).index + 1).filter(cells => cells.some(cellText))
      .length > mostRows
  ) {
    throw new Refusal('TOO_LARGE', {
      en: `A file may have at most ${formatQuantity(mostRows, 'en')} rows and ${columns} columns`,
      tr: `Bir dosyada en fazla ${formatQuantity(mostRows, 'tr')} satır ve ${columns} sütun olabilir`,
    });
  }
  return readSheet(rows, task);
}

async function answer(task: SheetTask): Promise<SheetAnswer> {
  try {
    if ('file' in task) {
      return {result: await read(task)};
    }
    const {rows, format, language} = task;
    return {
      result:
        format === 'csv' ? writeCsv(rows, language) : await writeXlsx(rows),
    };
  } catch (error) {
    if (error instanceof Refusal) {
      return {code: error.code, wording: error.wording};
    }
    throw error;
  }
}

parentPort?.on('message', async (task: SheetTask) => {
  parentPort?.postMessage(await answer(task));
});
