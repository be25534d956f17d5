import {sum} from 'es-toolkit';
import type {
  Content,
  CustomTableLayout,
  TableCell,
  TDocumentDefinitions,
} from 'pdfmake/interfaces';
import type {Address, Printout, PrintTask} from './printout';
import {qrCode} from './qr-code';

const INK = '#23232F';
const MUTED = '#5A5A7C';
const ACCENT = '#4B46D6';
const TINT = '#F0EFFE';
const RULE = '#DEDEE8';
const STAMP = '#C0332E';

const A4_WIDTH = 595.28;
const MARGIN = 40;
const WIDTH = A4_WIDTH - 2 * MARGIN;
const CELL_PADDING = 5;
const TABLE_FONT_SIZE = 8.5;
/** The width of Roboto's digits, which few of its letters pass. */
const CHARACTER_WIDTH = 0.57 * TABLE_FONT_SIZE;
const QR_SIZE = 92;
const LOGO_BOX: [width: number, height: number] = [150, 52];

const ruledTable: CustomTableLayout = {
  hLineWidth: row => (row > 1 ? 0.5 : 0),
  vLineWidth: () => 0,
  hLineColor: () => RULE,
  fillColor: row => (row === 0 ? TINT : null),
  paddingLeft: () => CELL_PADDING,
  paddingRight: () => CELL_PADDING,
  paddingTop: () => 4,
  paddingBottom: () => 4,
};

const plainTable: CustomTableLayout = {
  ...ruledTable,
  hLineWidth: () => 0,
  fillColor: () => null,
  paddingTop: () => 2.5,
  paddingBottom: () => 2.5,
};

const oneLine = (text: string): string => text.replace(/\s+/g, ' ');

function address({name, lines}: Address, nameSize: number): Content[] {
  return [
    {text: name, bold: true, fontSize: nameSize, marginBottom: 3},
    ...lines.map(text => ({text, color: MUTED, lineHeight: 1.15})),
  ];
}

function letterhead(
  {company, title, number, stamp, eInvoice}: Printout,
  hasLogo: boolean,
): Content {
  const logo: Content = {image: 'logo', fit: LOGO_BOX, marginBottom: 8};
  const gap = 16;
  const titleWidth = eInvoice ? 170 : 220;
  const qrWidth = eInvoice ? QR_SIZE + gap : 0;
  return {
    columnGap: gap,
    columns: [
      {
        width: WIDTH - titleWidth - gap - qrWidth,
        stack: [hasLogo ? logo : [], ...address(company, 13)],
      },
      {
        width: titleWidth,
        alignment: 'right',
        stack: [
          {text: title, fontSize: 20, bold: true, color: ACCENT},
          {text: number ?? '', fontSize: 11, bold: true, marginTop: 3},
          {text: stamp ?? '', bold: true, color: STAMP, marginTop: 3},
        ],
      },
      ...(eInvoice
        ? [{width: QR_SIZE, stack: [qrCode(eInvoice.qrText, QR_SIZE)]}]
        : []),
    ],
  };
}

function partyAndFacts({
  partyHeading,
  party,
  facts,
  eInvoice,
}: Printout): Content {
  const rows = [...facts, ...(eInvoice ? [eInvoice.uuid] : [])];
  return {
    columnGap: 20,
    marginBottom: 18,
    columns: [
      {
        width: WIDTH - 300,
        stack: [{text: partyHeading, style: 'heading'}, ...address(party, 11)],
      },
      {
        width: 280,
        layout: {...plainTable, paddingTop: () => 1, paddingRight: () => 0},
        table: {
          widths: [80, 190],
          body: rows.map(({label, value}) => [
            {text: label, color: MUTED},
            {text: value, alignment: 'right'},
          ]),
        },
      },
    ],
  };
}

/** Widths are worked out here, since pdfmake would widen the page for one long word. */
function itemTable({
  leadHeading = '#',
  itemHeading,
  figureHeadings,
  rows,
}: Printout): Content {
  const widthOf = (texts: string[]): number =>
    Math.max(...texts.map(text => text.length)) * CHARACTER_WIDTH + 2;
  const positionWidth = widthOf([
    leadHeading,
    ...rows.map(row => row.lead ?? String(rows.length)),
  ]);
  const figureWidths = figureHeadings.map((heading, column) =>
    widthOf([heading, ...rows.map(row => row.figures[column] ?? '')]),
  );
  const padding = 2 * CELL_PADDING * (figureHeadings.length + 2);
  const itemWidth = WIDTH - padding - positionWidth - sum(figureWidths);
  return {
    layout: ruledTable,
    fontSize: TABLE_FONT_SIZE,
    table: {
      headerRows: 1,
      keepWithHeaderRows: 1,
      dontBreakRows: true,
      widths: [positionWidth, itemWidth, ...figureWidths],
      body: [
        [
          {text: leadHeading, style: 'column'},
          {text: itemHeading, style: 'column'},
          ...figureHeadings.map(text => ({text, style: ['column', 'figure']})),
        ],
        ...rows.map(({lead, description, sku, figures}, index): TableCell[] => [
          {text: lead ?? String(index + 1), color: MUTED},
          [
            // A row taller than a page would be dropped, so it gets no line breaks of its own.
            {text: oneLine(description)},
            ...(sku ? [{text: oneLine(sku), color: MUTED, fontSize: 7.5}] : []),
          ],
          ...figures.map(text => ({text, style: 'figure'})),
        ]),
      ],
    },
  };
}

function summary({vatTable, totals}: Printout): Content {
  const vat: Content = {
    layout: ruledTable,
    fontSize: TABLE_FONT_SIZE,
    table: {
      headerRows: 1,
      widths: ['auto', '*', '*'],
      body: vatTable.map((cells, row) =>
        cells.map((text, column) => ({
          text,
          style: [row === 0 ? 'column' : '', column > 0 ? 'figure' : ''],
        })),
      ),
    },
  };
  const amounts: Content = {
    layout: plainTable,
    table: {
      widths: ['*', 'auto'],
      body: totals.map(({label, value, strong}) => [
        {text: label, style: strong ? 'total' : 'label'},
        {text: value, style: ['figure', strong ? 'total' : '']},
      ]),
    },
  };
  // pdfmake drops whatever part of an unbreakable block passes one page.
  const fitsOnPage = vatTable.length < 25;
  return {
    unbreakable: fitsOnPage,
    marginTop: 14,
    columnGap: 35,
    columns: [{width: 240, stack: vatTable.length > 1 ? [vat] : []}, amounts],
  };
}

function blanks(lead: string, labels: string[]): Content {
  const boxes: Content = {
    layout: {
      ...plainTable,
      hLineWidth: () => 0.5,
      vLineWidth: () => 0.5,
      vLineColor: () => RULE,
      paddingBottom: () => 34,
    },
    table: {
      widths: labels.map(() => '*'),
      body: [labels.map(text => ({text, style: 'label'}))],
    },
  };
  return {
    unbreakable: true,
    marginTop: 14,
    stack: [{text: lead, marginBottom: 6}, boxes],
  };
}

/** The one layout of invoices, orders and delivery notes. */
function layOut(
  printout: Printout,
  isAlone: boolean,
  hasLogo: boolean,
): TDocumentDefinitions {
  const {title, number, stamp, totals, toFollow, notes, pageWord} = printout;
  const name = [title, number].filter(Boolean).join(' ');
  // Among others, its pages are counted from its own first, and how many follow is not known.
  let first: number | undefined;
  const pageOf = (page: number, pageCount: number): string =>
    isAlone ? `${page} / ${pageCount}` : `${page - (first ??= page) + 1}`;
  return {
    info: {title: name, author: printout.company.name},
    language: printout.language,
    pageSize: 'A4',
    pageMargins: [MARGIN, MARGIN, MARGIN, 52],
    defaultStyle: {font: 'Roboto', fontSize: 9, color: INK},
    styles: {
      heading: {bold: true, color: ACCENT, marginBottom: 4},
      column: {bold: true, color: ACCENT},
      label: {color: MUTED},
      figure: {alignment: 'right', noWrap: true},
      total: {bold: true, fontSize: 11.5, fillColor: TINT},
    },
    ...(stamp && {
      watermark: {
        text: stamp,
        color: STAMP,
        opacity: 0.09,
        bold: true,
        fontSize: 84,
      },
    }),
    footer: (page, pageCount) => ({
      margin: [MARGIN, 18, MARGIN, 0],
      fontSize: 8,
      color: MUTED,
      columns: [
        name,
        {text: `${pageWord} ${pageOf(page, pageCount)}`, alignment: 'right'},
      ],
    }),
    content: [
      letterhead(printout, hasLogo),
      {
        margin: [0, 14],
        canvas: [{type: 'rect', x: 0, y: 0, w: WIDTH, h: 1.5, color: ACCENT}],
      },
      partyAndFacts(printout),
      itemTable(printout),
      toFollow
        ? {
            marginTop: 18,
            stack: [
              itemTable({
                ...printout,
                itemHeading: toFollow.heading,
                rows: toFollow.rows,
              }),
            ],
          }
        : [],
      totals.length > 0 ? summary(printout) : [],
      notes.map(({heading, text}) => ({
        marginTop: 14,
        stack: [
          ...(heading ? [{text: heading, style: 'heading'}] : []),
          {text, lineHeight: 1.2},
        ],
      })),
      printout.blanks
        ? blanks(printout.blanks.lead, printout.blanks.labels)
        : [],
    ],
  };
}

/** Each starts on a new page, with its own footer and stamp. */
export function layOutTogether({
  printouts,
  logo,
}: PrintTask): TDocumentDefinitions {
  const parts = printouts.map(each =>
    layOut(each, printouts.length === 1, logo !== null),
  );
  return {
    ...parts[0],
    images: logo ? {logo} : {},
    content: parts.map(
      ({content, footer, watermark = null}) =>
        ({section: content, footer, watermark}) as Content,
    ),
  };
}
