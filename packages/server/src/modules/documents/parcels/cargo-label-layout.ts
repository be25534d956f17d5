import {truncate} from 'es-toolkit/compat';
import type {Content, TDocumentDefinitions} from 'pdfmake/interfaces';
import {code128Of, DOT, QUIET_BARS, stripes} from '../labels/bars';
import type {CargoLabel, CargoLabelJob} from './cargo-labels';

/** Lengths are in points: the 100 × 150 mm of a thermal cargo label. */
const PAGE = {width: 283, height: 425};
const MARGIN = 14;
const WIDTH = PAGE.width - 2 * MARGIN;
const MOST_DOTS = 4;
const BAR_HEIGHT = 70;

const rule = (): Content => ({
  margin: [0, 7],
  canvas: [{type: 'rect', x: 0, y: 0, w: WIDTH, h: 1, color: 'black'}],
});

/** Each text has a limit, since a label must stay on one page. */
const within = (text: string, length: number): string =>
  truncate(text.replace(/\s+/g, ' '), {length, omission: '…'});

function barcodeOf(code: string): Content {
  const bars = code128Of(code);
  const bar =
    Math.min(
      MOST_DOTS,
      Math.floor(PAGE.width / (bars.length + 2 * QUIET_BARS) / DOT),
    ) * DOT;
  const left = Math.round((PAGE.width - bars.length * bar) / 2 / DOT) * DOT;
  return {canvas: stripes(bars, bar, BAR_HEIGHT), marginLeft: left - MARGIN};
}

function labelOf(label: CargoLabel, sender: string): Content[] {
  return [
    {
      bold: true,
      fontSize: 13,
      columns: [
        {text: label.marketplace, width: 80},
        {text: within(label.carrier, 22), alignment: 'right'},
      ],
    },
    rule(),
    barcodeOf(label.barcode),
    {
      text: label.barcode,
      fontSize: 14,
      bold: true,
      alignment: 'center',
      marginTop: 4,
    },
    rule(),
    {text: 'ALICI', fontSize: 7},
    {text: within(label.recipient, 50), fontSize: 13, bold: true},
    {text: within(label.address, 200), fontSize: 10},
    {text: within(label.town, 45), fontSize: 13, bold: true, marginTop: 2},
    rule(),
    {text: `Gönderen: ${within(sender, 45)}`},
    {text: within(label.references, 70)},
    rule(),
    ...label.goods.map(text => ({text: within(text, 56), noWrap: true})),
  ];
}

export function layOutCargoLabels({
  sender,
  parcels,
}: CargoLabelJob): TDocumentDefinitions {
  return {
    info: {title: 'Kargo etiketleri', author: sender},
    language: 'tr',
    pageSize: PAGE,
    pageMargins: MARGIN,
    defaultStyle: {font: 'Roboto', fontSize: 8.5},
    content: parcels.map((label, index) => ({
      stack: labelOf(label, sender),
      ...(index > 0 && {pageBreak: 'before' as const}),
    })),
  };
}
