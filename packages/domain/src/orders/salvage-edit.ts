import {convertPrice, type Salvage} from '../core';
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
  const [stored, before] = [inputsById(current), inputsById(seen)];
  const lines = input.lines?.map(line => {
    const theirs = stored.get(line.id);
    const {unitPrice, vatRate = theirs?.vatRate ?? 0} = line;
    const isTheirs = unitPrice === theirs?.unitPrice;
    const isOfOldKind = theyRequoted
      ? !isTheirs
      : isTheirs && unitPrice !== before.get(line.id)?.unitPrice;
    return unitPrice && isOfOldKind
      ? {...line, unitPrice: convertPrice(unitPrice, vatRate, seen, to)}
      : line;
  });
  const {discountAmount} = input;
  return {
    ...input,
    ...(lines && {lines}),
    ...(discountAmount && {
      discountAmount: quotedAs({...seen, ...mine, discountAmount}, to)
        .discountAmount,
    }),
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
