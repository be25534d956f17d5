// The least of ECMA-376 that makes a workbook of one sheet. Its strings stand
// in their cells, since a table of shared ones would have to be held to the end.
import {daysBetween, type ExportCell} from '@erp/domain';
import {escape} from 'es-toolkit';
import type {FileContent, Table} from './table';
import {zipFile} from './zip';

/** A spreadsheet's own limit. */
const MOST_SHEET_ROWS = 1_048_576;
const COLUMN_WIDTH = 18;

const PROLOGUE = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATION = `${SCHEMAS}/officeDocument/2006/relationships`;
const TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

function relationships(targets: Record<string, string>): string {
  const each = Object.entries(targets).map(
    ([type, target], at) =>
      `<Relationship Id="rId${at + 1}" Type="${RELATION}/${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${each.join('')}</Relationships>`;
}

/** Places in `cellXfs` below. Text cells keep leading zeros, and are never formulas. */
const STYLE = {text: 1, header: 2, date: 3, money: 4};
/** A spreadsheet's dates count the days since this one. */
const DAY_ZERO = '1899-12-30';

const FIXED_PARTS = {
  '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
    <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
    <Default Extension="xml" ContentType="application/xml"/>
    <Override PartName="/xl/workbook.xml" ContentType="${TYPE}.sheet.main+xml"/>
    <Override PartName="/xl/styles.xml" ContentType="${TYPE}.styles+xml"/>
    <Override PartName="/xl/worksheets/sheet1.xml" ContentType="${TYPE}.worksheet+xml"/>
  </Types>`,
  '_rels/.rels': relationships({officeDocument: 'xl/workbook.xml'}),
  'xl/_rels/workbook.xml.rels': relationships({
    worksheet: 'worksheets/sheet1.xml',
    styles: 'styles.xml',
  }),
  'xl/workbook.xml': `<workbook xmlns="${MAIN}" xmlns:r="${RELATION}">
    <sheets><sheet name="Sheet1" sheetId="1" r:id="rId1"/></sheets>
  </workbook>`,
  'xl/styles.xml': `<styleSheet xmlns="${MAIN}">
    <fonts count="2">
      <font><sz val="12"/><name val="Calibri"/></font>
      <font><b/><sz val="12"/><name val="Calibri"/></font>
    </fonts>
    <fills count="2">
      <fill><patternFill patternType="none"/></fill>
      <fill><patternFill patternType="gray125"/></fill>
    </fills>
    <borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
    <cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
    <cellXfs count="5">
      <xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
      <xf numFmtId="49" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
      <xf numFmtId="0" fontId="1" fillId="0" borderId="0" xfId="0" applyFont="1"/>
      <xf numFmtId="14" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
      <xf numFmtId="4" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
    </cellXfs>
    <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
  </styleSheet>`,
};

/** What XML cannot carry or would change, and the start of text that looks like such an escape. */
const NEEDS_ESCAPE =
  /[^\t\n -\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]|_(?=x[\dA-Fa-f]{4}_)/gu;

function xmlText(text: string): string {
  return escape(text).replace(
    NEEDS_ESCAPE,
    unit =>
      `_x${unit.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );
}

function columnName(at: number): string {
  const before = at < 26 ? '' : columnName(Math.floor(at / 26) - 1);
  return before + String.fromCharCode(65 + (at % 26));
}

function rowXml(cells: ExportCell[], row: number, style: number): string {
  const each = cells.map((cell, at) => {
    const start = `<c r="${columnName(at)}${row}"`;
    if (!cell) {
      return `${start} s="${style}"/>`;
    }
    if (typeof cell === 'string') {
      return `${start} s="${style}" t="inlineStr"><is><t xml:space="preserve">${xmlText(cell)}</t></is></c>`;
    }
    if ('date' in cell) {
      return `${start} s="${STYLE.date}"><v>${daysBetween(DAY_ZERO, cell.date)}</v></c>`;
    }
    const look = cell.isMoney ? ` s="${STYLE.money}"` : '';
    return `${start}${look}><v>${Number(cell.figure)}</v></c>`;
  });
  return `<row r="${row}">${each.join('')}</row>`;
}

async function* sheetXml({header, batches}: Table): AsyncGenerator<string> {
  let row = 1;
  yield `${PROLOGUE}<worksheet xmlns="${MAIN}">
    <sheetViews><sheetView workbookViewId="0">
      <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
    </sheetView></sheetViews>
    <cols><col min="1" max="${header.length}" width="${COLUMN_WIDTH}" customWidth="1"/></cols>
    <sheetData>${rowXml(header, row, STYLE.header)}`;
  for await (const rows of batches) {
    if (row + rows.length > MOST_SHEET_ROWS) {
      throw new Error(
        'The table has more rows than a sheet holds. Export it as CSV',
      );
    }
    yield rows.map(cells => rowXml(cells, ++row, STYLE.text)).join('');
  }
  yield '</sheetData></worksheet>';
}

export function xlsxFile(table: Table): FileContent {
  return zipFile([
    ...Object.entries(FIXED_PARTS).map(([name, xml]) => ({
      name,
      content: [PROLOGUE + xml],
    })),
    {name: 'xl/worksheets/sheet1.xml', content: sheetXml(table)},
  ]);
}
