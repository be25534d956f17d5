import {convertPrice, type Decimal, type Salvage} from '../core';
import {splitLateLines} from './late-lines';
import type {Order} from './order';
import {quotedAs, toLineInput, type OrderLineInput} from './order-lines';
import {orderObstacle} from './order-states';
import type {PriceTerms} from './totals';

const REST_TITLE = {
  en: 'Put the extra goods on a new draft order',
  tr: 'Fazladan ürünleri yeni bir taslak siparişe ekle',
};

type OrderEdit = Partial<PriceTerms> & {lines?: OrderLineInput[]};

function inputsById({lines}: Order): Map<string | undefined, OrderLineInput> {
  return new Map(lines.map(line => [line.id, toLineInput(line)]));
}

/** Where one of two people has requoted the order with or without VAT, converts what the other typed meanwhile. */
function inOneKind<Input extends OrderEdit>(
  input: Input,
  current: Order,
  seen: Order,
): Input {
  const mine = {
    pricesIncludeVat: input.pricesIncludeVat ?? seen.pricesIncludeVat,
  };
  if (mine.pricesIncludeVat === current.pricesIncludeVat) {
    return input;
  }
  const theyRequoted = input.pricesIncludeVat === undefined;
  const to = theyRequoted ? current : mine;
  /** The figure that is still of the old kind, if any. One that I only converted gives way to theirs. */
  const unconverted = (
    [was, edited, theirs]: Array<Decimal | undefined>,
    convert: (figure: Decimal) => Decimal,
  ): Decimal | undefined => {
    if (theyRequoted) {
      return edited === theirs ? undefined : edited;
    }
    const isUntyped = edited === theirs || edited === (was && convert(was));
    return isUntyped && theirs !== was ? theirs : undefined;
  };
  const settled: typeof unconverted = (versions, convert) => {
    const figure = unconverted(versions, convert);
    return figure ? convert(figure) : versions[1];
  };
  const [stored, before] = [inputsById(current), inputsById(seen)];
  const lines = input.lines?.map(line => {
    const [was, theirs] = [before.get(line.id), stored.get(line.id)];
    const {vatRate = theirs?.vatRate ?? 0} = line;
    const unitPrice = settled(
      [was?.unitPrice, line.unitPrice, theirs?.unitPrice],
      price => convertPrice(price, vatRate, seen, to),
    );
    return {...line, unitPrice};
  });
  const discountAmount = settled(
    [seen.discountAmount, input.discountAmount, current.discountAmount],
    amount => quotedAs({...seen, discountAmount: amount}, to).discountAmount,
  );
  return {
    ...input,
    ...(lines && {lines}),
    ...(discountAmount && {discountAmount}),
  };
}

/** Fits an edit to what a colleague has done meanwhile. Moved goods stay as they are, and their prices can change. */
export function salvageOrderEdit<Input extends OrderEdit>(
  edit: Input,
  current: Order,
  seen: Order,
): Salvage<Input> {
  const input = inOneKind(edit, current, seen);
  if (!orderObstacle(current, 'edit')) {
    return {savable: input, rest: null};
  }
  const stored = inputsById(current);
  const {kept, extra} = splitLateLines(current, {
    seen: seen.lines,
    edited: (input.lines ?? []).map(line => ({
      ...stored.get(line.id),
      ...line,
    })),
    stored: [...stored.values()],
  });
  const {kind, contactId, note, pricesIncludeVat} = {...current, ...input};
  const lines = extra.map(line => ({...line, id: undefined}));
  const newOrder = {kind, contactId, note, pricesIncludeVat, lines};
  return {
    savable: orderObstacle(current, 'editPrices')
      ? null
      : {...input, lines: input.lines && kept},
    rest: extra.length > 0 ? {title: REST_TITLE, input: newOrder} : null,
  };
}
