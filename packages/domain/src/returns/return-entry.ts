// A return while it is being chosen.
import {compact, mapValues} from 'es-toolkit';
import type {Item} from '../catalog';
import {
  exact,
  field,
  fieldErrorsOf,
  sumOf,
  toAmount,
  toQuantity,
  type Decimal,
  type Wording,
} from '../core';
import {checkOff, readQuantity} from '../orders';
import {overReturn, type ReturnPick} from './picks';
import type {ReturnGoodsInput} from './return-goods';
import type {ReturnableLine} from './returnable';

/** What a line's fields hold. One that is missing is not shown. */
export interface TypedReturn {
  qty?: string;
  /** How many of those cannot be sold again. */
  damaged?: string;
  amount?: string;
}

export interface GivenItem {
  item: Item;
  text: string;
  /** The line that it was chosen for. */
  lineId?: string;
}

export interface ChosenReturn {
  /** By the line's id. */
  typed: Readonly<Record<string, TypedReturn>>;
  /** What goes out in exchange, by variant. */
  given: Readonly<Record<string, GivenItem>>;
}

const MORE_THAN_RETURNED: Wording = {
  en: 'Cannot be more than comes back',
  tr: 'İade edilenden fazla olamaz',
};

const amountSchema = field.shape({amount: field.amountOrZero()});

export function readTypedReturn(
  {id, unit, left}: ReturnableLine,
  typed: TypedReturn = {},
): {picks: ReturnPick[]; faults: Partial<Record<keyof TypedReturn, Wording>>} {
  const back = readQuantity(typed.qty ?? '', unit, left.qty);
  const damaged = readQuantity(
    back.qty === '0' ? '' : (typed.damaged ?? ''),
    unit,
    back.qty,
  );
  const isTooMany = exact(damaged.qty).gt(back.qty);
  const unsound = isTooMany ? back.qty : damaged.qty;
  const sound = toQuantity(exact(back.qty).minus(unsound));
  const unreadable = typed.amount
    ? fieldErrorsOf(amountSchema, typed).amount
    : undefined;
  const amount = toAmount((!unreadable && typed.amount) || 0);
  return {
    picks: compact([
      sound !== '0' && {id, qty: sound},
      unsound !== '0' && {id, qty: unsound, restock: false},
      amount !== '0.00' && {id, amount},
    ]),
    faults: {
      qty: back.fault ?? overReturn({qty: back.qty}, left),
      damaged: isTooMany ? MORE_THAN_RETURNED : damaged.fault,
      amount: unreadable ?? overReturn({amount}, left),
    },
  };
}

/** Counts more of the variant, as packing does, against what can still come back. */
export function moreBack(
  lines: ReturnableLine[],
  {typed}: ChosenReturn,
  variantId: string,
  units: Decimal = '1',
): ReturnType<typeof checkOff<ReturnableLine>> {
  return checkOff(
    lines.map(line => ({...line, qty: line.left.qty})),
    mapValues(typed, ({qty = ''}) => readQuantity(qty).qty),
    variantId,
    units,
  );
}

/** An item replaces those of the line that nothing replaces yet. If there are none, one more comes back for it. */
export function nextExchange(
  {id, left}: ReturnableLine,
  {typed, given}: ChosenReturn,
): {givenQty: Decimal; backQty?: Decimal} {
  const back = exact(readQuantity(typed[id]?.qty ?? '').qty);
  const replacing = Object.values(given).filter(each => each.lineId === id);
  const unmatched = back.minus(
    sumOf(replacing.map(({text}) => readQuantity(text).qty)),
  );
  if (unmatched.gt(0)) {
    return {givenQty: toQuantity(unmatched)};
  }
  const raised = back.plus(1);
  return {
    givenQty: '1',
    backQty: raised.gt(left.qty) ? left.qty : toQuantity(raised),
  };
}

export function readChosenReturn(
  orderId: string,
  lines: ReturnableLine[],
  {typed, given}: ChosenReturn,
): {input: ReturnGoodsInput; hasFault: boolean} {
  const back = lines
    .filter(({id}) => typed[id])
    .map(line => readTypedReturn(line, typed[line.id]));
  const out = Object.values(given).map(({item, text}) => ({
    variantId: item.variant.id,
    ...readQuantity(text, item.product.unit),
  }));
  const going = out.flatMap(({variantId, qty}) =>
    qty === '0' ? [] : {variantId, qty},
  );
  return {
    input: {
      id: orderId,
      lines: back.flatMap(each => each.picks),
      ...(going.length > 0 && {exchange: {lines: going}}),
    },
    hasFault:
      back.some(({faults}) => Object.values(faults).some(Boolean)) ||
      out.some(each => each.fault),
  };
}
