import Big from 'big.js';
import {sumBy} from 'es-toolkit';
import type {InferType} from 'yup';
import {
  convertPrice,
  exact,
  field,
  fieldMessages,
  invalid,
  Refusal,
  toAmount,
  type Decimal,
  type DecimalSource,
} from '../core';
import {salePriceOf, type Item, type Unit} from './product';
import {isCountedWhole} from './whole-units';

const MOST_LABELS = 5000;

/** In millimetres. On a sheet the labels stand in the middle of the page; on a roll each is a page. */
export interface LabelPaper {
  width: number;
  height: number;
  sheet?: {columns: number; rows: number; columnGap: number};
}

export const LABEL_PAPERS = {
  'a4-65': {
    width: 38.1,
    height: 21.2,
    sheet: {columns: 5, rows: 13, columnGap: 2.5},
  },
  'a4-40': {
    width: 52.5,
    height: 29.7,
    sheet: {columns: 4, rows: 10, columnGap: 0},
  },
  'a4-24': {width: 70, height: 37, sheet: {columns: 3, rows: 8, columnGap: 0}},
  'a4-21': {
    width: 63.5,
    height: 38.1,
    sheet: {columns: 3, rows: 7, columnGap: 2.5},
  },
  'roll-40x20': {width: 40, height: 20},
  'roll-50x30': {width: 50, height: 30},
  'roll-60x40': {width: 60, height: 40},
} satisfies Record<string, LabelPaper>;
export type LabelPaperName = keyof typeof LABEL_PAPERS;

/** The first is the default. */
export const LABEL_PAPER_NAMES = Object.keys(LABEL_PAPERS) as [
  LabelPaperName,
  ...LabelPaperName[],
];

export function labelsPerPage({sheet}: LabelPaper): number {
  return sheet ? sheet.columns * sheet.rows : 1;
}

export const labelsSchema = field.shape({
  paper: field.choice(LABEL_PAPER_NAMES),
  /** The first free place of a sheet that is partly used, counted from 1 along its rows. */
  startAt: field.wholeNumber(1, MOST_LABELS),
  lines: field
    .list(
      field.shape({
        variantId: field.id().required(),
        copies: field.wholeNumber(0, MOST_LABELS),
      }),
      MOST_LABELS,
    )
    .required(),
});
export type LabelsInput = InferType<typeof labelsSchema>;

export interface LabelRun {
  paper: LabelPaper;
  skipped: number;
  lines: Array<{variantId: string; copies: number}>;
  count: number;
  pages: number;
}

/** What the input would print. Refuses one that cannot be. */
export function labelRunOf(input: LabelsInput): LabelRun {
  const paper: LabelPaper = LABEL_PAPERS[input.paper ?? LABEL_PAPER_NAMES[0]];
  const perPage = labelsPerPage(paper);
  const skipped = (input.startAt ?? 1) - 1;
  const lines = input.lines.map(({variantId, copies = 1}) => ({
    variantId,
    copies,
  }));
  const count = sumBy(lines, line => line.copies);
  if (skipped >= perPage) {
    throw invalid({startAt: fieldMessages.between(1, perPage)});
  }
  if (count === 0 || count > MOST_LABELS) {
    const wording = {
      en: `Print 1 to ${MOST_LABELS} labels at a time`,
      tr: `Bir seferde 1 ile ${MOST_LABELS} arasında etiket yazdırın`,
    };
    throw new Refusal('INVALID', wording, {}, {lines: wording});
  }
  return {
    paper,
    skipped,
    lines,
    count,
    pages: Math.ceil((skipped + count) / perPage),
  };
}

/** What a shopper pays, which includes VAT. */
export function shelfPriceOf(item: Item): Decimal {
  const {product} = item;
  return toAmount(
    convertPrice(salePriceOf(item), product.vatRate, product, {
      pricesIncludeVat: true,
    }),
  );
}

/** One for each piece or box, and one in all for what is weighed or measured. */
export function labelsFor(qty: DecimalSource, unit: Unit): number {
  const whole = Math.max(0, exact(qty).round(0, Big.roundUp).toNumber());
  return isCountedWhole(unit) ? whole : Math.min(whole, 1);
}
