import {finished} from 'node:stream/promises';
import {
  findHeader,
  Refusal,
  type ExportCell,
  type SheetCell,
  type SheetRow,
} from '@erp/domain';
import {maxBy} from 'es-toolkit';
import readXlsxFile from 'read-excel-file/universal';
import writeXlsxFile, {type Cell} from 'write-excel-file/node';
import {fromBufferPromise} from 'yauzl';

const MOST_UNPACKED_MB = 200;
const COLUMN_WIDTH = 18;

/** Unpacks into nothing, which also proves that the archive's stated sizes are true. */
async function refuseOversized(file: Buffer): Promise<void> {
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

function toCell(value: unknown): SheetCell {
  if (value instanceof Date) {
    return value.toJSON()?.slice(0, 10) ?? null;
  }
  return typeof value === 'boolean' ? String(value) : (value as SheetCell);
}

/** The rows of the sheet that looks most like a catalogue. */
export async function readXlsx(file: Uint8Array): Promise<SheetRow[]> {
  try {
    await refuseOversized(
      Buffer.from(file.buffer, file.byteOffset, file.length),
    );
    const sheets = await readXlsxFile(
      new Blob([file as Uint8Array<ArrayBuffer>]),
    );
    const tables = sheets.map(({data}) => data.map(cells => cells.map(toCell)));
    return maxBy(tables, rows => findHeader(rows).score) ?? [];
  } catch (error) {
    if (error instanceof Refusal) {
      throw error;
    }
    const reason = (error as Error).message;
    throw new Refusal('INVALID', {
      en: `The file is not a readable XLSX workbook (${reason})`,
      tr: `Dosya okunabilir bir XLSX çalışma kitabı değil (${reason})`,
    });
  }
}

/** Text goes into text cells, which are never formulas. */
export function writeXlsx([
  header = [],
  ...rows
]: ExportCell[][]): Promise<Uint8Array> {
  const toXlsx = (cell: ExportCell): Cell =>
    typeof cell === 'string' || cell === null
      ? {type: String, value: cell || undefined, format: '@'}
      : {type: Number, value: Number(cell.figure)};
  return writeXlsxFile(
    [
      header.map(value => ({
        value: String(value),
        fontWeight: 'bold' as const,
      })),
      ...rows.map(cells => cells.map(toXlsx)),
    ],
    {stickyRowsCount: 1, columns: header.map(() => ({width: COLUMN_WIDTH}))},
  ).toBuffer();
}
