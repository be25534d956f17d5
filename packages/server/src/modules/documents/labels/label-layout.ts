import {labelsPerPage, type LabelPaper} from '@erp/domain';
import {chunk, clamp} from 'es-toolkit';
import type {
  Content,
  ContentText,
  TDocumentDefinitions,
} from 'pdfmake/interfaces';
import {qrCode} from '../qr-code';
import {barsOf, DOT, QUIET_BARS, stripes} from './bars';
import type {Label, LabelJob} from './label-job';

/** Lengths are in points. */
const MM = 72 / 25.4;
const A4 = {width: 210 * MM, height: 297 * MM};
/** Office printers leave a sheet's edges blank. */
const UNPRINTABLE = 4.5 * MM;
const NARROWEST_BAR = 2 * DOT;
const WIDEST_BAR = 3 * DOT;
/** Roboto's line, and a generous letter, as shares of the type's size. */
const LINE = 1.18;
const LETTER = 0.57;
const SMALLEST_TYPE = 4.5;

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

function placeOf(paper: LabelPaper, index: number): Box {
  const [width, height] = [paper.width * MM, paper.height * MM];
  if (!paper.sheet) {
    return {x: 0, y: 0, width, height};
  }
  const {columns, rows, columnGap} = paper.sheet;
  const pitch = width + columnGap * MM;
  const left = (A4.width - width - (columns - 1) * pitch) / 2;
  const top = (A4.height - rows * height) / 2;
  return {
    x: left + (index % columns) * pitch,
    y: top + Math.floor(index / columns) * height,
    width,
    height,
  };
}

/** The part of a label that gets ink. */
function insideOf(place: Box, {sheet}: LabelPaper): Box {
  const edge = sheet ? UNPRINTABLE : 0;
  const margin = place.height * 0.07;
  const x = Math.max(place.x + 1.5 * margin, edge);
  const y = Math.max(place.y + margin, edge);
  const right = Math.min(place.x + place.width - 1.5 * margin, A4.width - edge);
  const bottom = Math.min(place.y + place.height - margin, A4.height - edge);
  return {x, y, width: right - x, height: bottom - y};
}

/** The lines that do not fit the box are left out. */
function textIn(
  {x, y, width, height}: Box,
  words: string,
  style: Omit<ContentText, 'text'>,
): Content {
  const text = {
    ...style,
    text: words.replace(/\s+/g, ' '),
    width,
    // The lines of other scripts reach further down than Roboto's.
    maxHeight: height + (style.fontSize ?? 0) / 2,
  };
  return {absolutePosition: {x, y}, columns: [text]};
}

/** The size of type at which the text takes no more than that length. */
function sizeToFit(text: string, length: number, largest: number): number {
  return clamp(length / (text.length * LETTER), SMALLEST_TYPE, largest);
}

/** Bars, or a QR code where bars would be too fine to scan. */
function symbolIn(
  box: Box,
  place: Box,
  code: string,
  {sheet}: LabelPaper,
): Content {
  const bars = barsOf(code);
  const room = Math.min(
    WIDEST_BAR,
    box.width / bars.length,
    place.width / (bars.length + 2 * QUIET_BARS),
  );
  const middle = box.x + box.width / 2;
  if (!bars || room < NARROWEST_BAR) {
    const side = box.height * 0.9;
    return {
      ...qrCode(code, side),
      absolutePosition: {
        x: middle - side / 2,
        y: box.y + (box.height - side) / 2,
      },
    };
  }
  const bar = sheet || room === WIDEST_BAR ? room : NARROWEST_BAR;
  const left = middle - (bars.length * bar) / 2;
  return {
    absolutePosition: {x: Math.round(left / DOT) * DOT, y: box.y},
    canvas: stripes(bars, bar, box.height),
  };
}

/** From the top: the name, the options, the bars, and their digits beside the price. */
function labelAt(label: Label, index: number, paper: LabelPaper): Content[] {
  const {name, options, price, code} = label;
  const place = placeOf(paper, index);
  const inside = insideOf(place, paper);
  const {width} = inside;
  const row = (y: number, height: number): Box => ({...inside, y, height});

  const type = 3.5 + 0.15 * paper.height;
  const line = type * LINE;
  const hasRoomToWrap = !options || paper.height >= 35;
  const isLong = sizeToFit(name, width, type) < type;
  const nameLines = hasRoomToWrap && isLong ? 2 : 1;
  const priceType = sizeToFit(price, width * 0.55, 0.42 * paper.height);
  const codeWidth = width - price.length * LETTER * priceType;
  const codeType = sizeToFit(code, codeWidth, type * 0.85);
  const top = inside.y + (nameLines + (options ? 1 : 0)) * line + 1;
  const foot = row(
    inside.y + inside.height - priceType * LINE,
    priceType * LINE,
  );
  return [
    textIn(row(inside.y, nameLines * line), name, {
      bold: true,
      fontSize: Math.max(0.8 * type, sizeToFit(name, nameLines * width, type)),
    }),
    textIn(row(inside.y + nameLines * line, line), options, {
      fontSize: sizeToFit(options, width, type),
    }),
    symbolIn(row(top, foot.y - top - 0.5), place, code, paper),
    textIn({...foot, width: codeWidth}, code, {fontSize: codeType}),
    textIn(foot, price, {bold: true, fontSize: priceType, alignment: 'right'}),
  ];
}

export function layOutLabels(job: LabelJob): TDocumentDefinitions {
  const {title, language, paper, skipped, labels} = job;
  const places = [...Array<null>(skipped).fill(null), ...labels];
  const {width, height} = paper.sheet ? A4 : placeOf(paper, 0);
  return {
    info: {title},
    language,
    pageSize: {width, height},
    pageMargins: 0,
    defaultStyle: {font: 'Roboto'},
    content: chunk(places, labelsPerPage(paper)).map((page, number) => ({
      // pdfmake starts a page only for something in the flow of text.
      stack: [
        {text: ' ', pageBreak: number > 0 ? 'before' : undefined},
        ...page.flatMap((label, index) =>
          label ? labelAt(label, index, paper) : [],
        ),
      ],
    })),
  };
}
