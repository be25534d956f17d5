// Runs in a worker thread, and is an entry point of the bundle.
import {parentPort} from 'node:worker_threads';
import {cellText, IMPORT_LIMITS, Refusal, type ReadSheet} from '@erp/domain';
import {readCsv} from './csv';
import {MOST_ROWS_READ, tooManyCells} from './limits';
import {
  SHEET_KINDS,
  UnreadableRow,
  type ReadTask,
  type SheetAnswer,
} from './sheet-tasks';
import {readXlsx} from './xlsx';

const ZIP = '504b0304';
const OLD_EXCEL = 'd0cf11e0';

async function read(task: ReadTask): Promise<ReadSheet> {
  const signature = Buffer.from(task.file.subarray(0, 4)).toString('hex');
  if (signature === OLD_EXCEL) {
    throw new Refusal('INVALID', {
      en: 'This is an old .xls file, or has a password. Save it as plain XLSX or CSV',
      tr: 'Bu eski bir .xls dosyası ya da şifreli. Şifresiz XLSX veya CSV olarak kaydedin',
    });
  }
  const {vocabulary, read: readRows} = SHEET_KINDS[task.kind];
  const rows =
    signature === ZIP
      ? await readXlsx(task.file, vocabulary)
      : readCsv(task.file, task.encoding, vocabulary);
  const {rows: mostRows, columns} = IMPORT_LIMITS;
  if (
    rows.length > MOST_ROWS_READ ||
    rows.some(cells => cells.length > columns) ||
    rows
      .slice(vocabulary.findHeader(rows).index + 1)
      .filter(cells => cells.some(cellText)).length > mostRows
  ) {
    throw tooManyCells();
  }
  return readRows(rows, task);
}

async function answer(task: ReadTask): Promise<SheetAnswer> {
  try {
    return {result: await read(task)};
  } catch (error) {
    if (error instanceof Refusal) {
      const row = error instanceof UnreadableRow ? error.row : 1;
      return {code: error.code, wording: error.wording, row};
    }
    throw error;
  }
}

parentPort?.on('message', async (task: ReadTask) => {
  parentPort?.postMessage(await answer(task));
});
