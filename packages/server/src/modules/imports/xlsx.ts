import {
  cellText,
  Refusal,
  type ColumnVocabulary,
  type SheetCell,
  type SheetRow,
} from '@erp/domain';
import {maxBy} from 'es-toolkit';
import {unzipSync, zipSync} from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import {refuseOversized, sprawlCheck} from './xlsx-limits';

const asBuffer = (bytes: Uint8Array): Buffer =>
  Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);

/** The reader takes a failed formula for an empty cell, which would import as no stock or the default VAT. */
function withErrorsAsText(xml: string): string {
  return xml.replace(/(<(?:\w{1,9}:)?c [^<>]{0,99})\bt="e"/g, '$1t="str"');
}

/** The workbook as it is safe to hand to the reader. */
function prepared(file: Uint8Array): Uint8Array {
  const parts = unzipSync(file, {
    filter: ({name}) => /\.(xml|rels)$/.test(name),
  });
  const refuseSprawl = sprawlCheck();
  for (const [name, part] of Object.entries(parts)) {
    if (name.includes('worksheets/')) {
      // One character for each byte, so that writing it back changes no text.
      const xml = asBuffer(part).toString('latin1');
      refuseSprawl(xml);
      if (xml.includes(' t="e"')) {
        parts[name] = Buffer.from(withErrorsAsText(xml), 'latin1');
      }
    }
  }
  return zipSync(parts, {level: 0});
}

function toCell(value: unknown): SheetCell {
  if (value instanceof Date) {
    return value.toJSON()?.slice(0, 10) ?? null;
  }
  return typeof value === 'boolean' ? String(value) : (value as SheetCell);
}

/** The sheet that looks most like the table. Taking one of several such would lose the others' rows. */
function bestSheet(
  vocabulary: ColumnVocabulary,
  sheets: Array<{name: string; rows: SheetRow[]}>,
): SheetRow[] {
  const tables = sheets.map(({name, rows}) => {
    const {index, score} = vocabulary.findHeader(rows);
    const fields = vocabulary
      .match(rows[index] ?? [])
      .filter(Boolean)
      .sort()
      .join();
    const isFilled = rows.slice(index + 1).some(cells => cells.some(cellText));
    return {name, rows, score, fields, isFilled};
  });
  const best = maxBy(tables, table => table.score);
  const alike = tables.filter(
    ({fields, isFilled}) => isFilled && fields && fields === best?.fields,
  );
  if (alike.length > 1) {
    const names = alike.map(({name}) => name).join(', ');
    throw new Refusal('INVALID', {
      en: `Several sheets have rows to import (${names}). Put them on one sheet, or import each as a file of its own`,
      tr: `Birden çok sayfada aktarılacak satır var (${names}). Tek sayfada toplayın ya da her birini ayrı dosya olarak içe aktarın`,
    });
  }
  return (alike[0] ?? best)?.rows ?? [];
}

export async function readXlsx(
  file: Uint8Array,
  vocabulary: ColumnVocabulary,
): Promise<SheetRow[]> {
  try {
    await refuseOversized(asBuffer(file));
    const sheets = await readXlsxFile(
      new Blob([prepared(file) as Uint8Array<ArrayBuffer>]),
    );
    return bestSheet(
      vocabulary,
      sheets.map(({sheet, data}) => ({
        name: sheet,
        rows: data.map(cells => cells.map(toCell)),
      })),
    );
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
