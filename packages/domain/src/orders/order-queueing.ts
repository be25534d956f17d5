// What a device's queue must know of order commands.
import {isEqual} from 'es-toolkit';
import {accepting, type Override} from '../catalog';
import type {Decimal, KeptRefusal, Remedy} from '../core';
import {acceptingCredit, type CreditOverride} from './credit-limit';
import type {Order, OrderStatus} from './order';

type LineInputs = Array<{
  id?: string;
  variantId?: string | null;
  qty?: Decimal;
}>;

export function overrideRemedy({
  canOverride,
  shortages = [],
  credit,
}: KeptRefusal): Array<Remedy<Override & CreditOverride>> {
  const title = {en: 'Override', tr: 'Yine de uygula'};
  const corrections = credit ? acceptingCredit(credit) : accepting(shortages);
  return canOverride ? [{title, corrections}] : [];
}

export function shortQuantities(
  {shortages = []}: KeptRefusal,
  {lines = []}: {lines?: LineInputs},
): string[] {
  const short = new Set(shortages.map(each => each.variantId));
  return lines.flatMap((line, index) =>
    short.has(line.variantId ?? '') ? `lines[${index}].qty` : [],
  );
}

/** `isDone` for a step that leads to one of these states. */
export function hasReached(
  ...statuses: OrderStatus[]
): (input: unknown, current: Order) => boolean {
  return (_, {status}) => statuses.includes(status);
}

/** `isDone` for shipping and receiving: just the goods that this step names have moved. */
export function movedSameGoods(
  input: {lines?: LineInputs; id: string},
  current: Order,
  seen: Order,
): boolean {
  const variantOf = new Map(seen.lines.map(line => [line.id, line.variantId]));
  const goodsOf = (lines: LineInputs): string[] =>
    lines
      .flatMap(({id = '', variantId, qty}) => {
        const variant = variantId ?? variantOf.get(id);
        return variant ? `${variant} ${qty}` : [];
      })
      .sort();
  return (
    hasReached('shipped', 'received', 'invoiced')(input, current) &&
    isEqual(goodsOf(input.lines ?? seen.lines), goodsOf(current.lines))
  );
}

export function withTheirBackorder<Input extends {backorderId?: string}>(
  input: Input,
  {backorderId}: Order,
): Input {
  return input.backorderId && backorderId ? {...input, backorderId} : input;
}
