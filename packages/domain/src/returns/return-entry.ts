// A return while it is being chosen.
import {compact} from 'es-toolkit';
import {
  exact,
  field,
  fieldErrorsOf,
  toAmount,
  toQuantity,
  type Wording,
} from '../core';
import {readQuantity} from '../orders';
import {overReturn, type ReturnPick} from './picks';
import type {ReturnableLine} from './returnable';

/** What a line's fields hold. One that is missing is not shown. */
export interface TypedReturn {
  qty?: string;
  /** How many of those cannot be sold again. */
  damaged?: string;
  amount?: string;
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
