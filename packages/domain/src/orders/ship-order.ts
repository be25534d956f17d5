import type {InferType} from 'yup';
import {
  accepting,
  passShortages,
  shortagesBeyond,
  type AcceptedShortage,
} from '../catalog';
import {
  defineCommand,
  exact,
  field,
  fieldMessages,
  formatQuantity,
  invalid,
  merged,
  toQuantity,
  wrongState,
  ZERO,
  type Decimal,
  type RuleContext,
  type Shortage,
} from '../core';
import {needsLine} from './edit-order';
import {refuseHugeCost} from './margin';
import {MOST_LINES, type Order, type OrderLine} from './order';
import {fromLines, insertOrder, openOrder, recordStep} from './load-and-save';
import {withFrozenCosts} from './order-cost';
import {splitDiscount} from './order-discount';
import {moveGoods, onHandShortages, quantitiesByVariant} from './order-stock';
import {shipsWhole} from './packing';
import {isGoods} from './totals';
import {
  movedSameGoods,
  overrideRemedy,
  withTheirBackorder,
} from './order-queueing';
import {heldSince, moveReservation, shortagesLeft} from './reservation';
import {stepFields} from './step-fields';
import {lineFinder} from './named-lines';

const pickSchema = field.shape({
  id: field.id(),
  variantId: field.id(),
  qty: field.quantity().required(),
});
type LinePick = InferType<typeof pickSchema>;

/** The quantity to ship of each picked line, by the line's id. */
function pickedQuantities(
  order: Order,
  picks: LinePick[],
): Map<string, Decimal> {
  const lineOf = lineFinder(order.lines);
  const picked = new Map<string, Decimal>();
  picks.forEach((pick, index) => {
    const path = `lines[${index}]`;
    const line = lineOf(pick, index);
    if (picked.has(line.id)) {
      throw invalid({[`${path}.id`]: fieldMessages.repeated});
    }
    if (exact(pick.qty).gt(line.qty)) {
      throw invalid({
        [`${path}.qty`]: {
          en: `The line has only ${formatQuantity(line.qty, 'en')}`,
          tr: `Satırda yalnızca ${formatQuantity(line.qty, 'tr')} var`,
        },
      });
    }
    picked.set(line.id, pick.qty);
  });
  return picked;
}

/** The lines that go, and those that are left for a backorder. Services go, and without picks all do. */
export function splitShipment(
  order: Order,
  picks: LinePick[] | undefined,
): {going: OrderLine[]; rest: OrderLine[]} {
  if (!picks) {
    return {going: order.lines, rest: []};
  }
  const picked = pickedQuantities(order, picks);
  for (const service of order.lines.filter(line => !isGoods(line))) {
    picked.set(service.id, service.qty);
  }
  const part = (qtyOf: (line: OrderLine) => Decimal): OrderLine[] =>
    order.lines
      .map(line => ({...line, qty: qtyOf(line)}))
      .filter(line => exact(line.qty).gt(0));
  return {
    going: part(line => picked.get(line.id) ?? '0'),
    rest: part(line =>
      toQuantity(exact(line.qty).minus(picked.get(line.id) ?? 0)),
    ),
  };
}

/** A backorder takes over the accepted shortage that the shipment did not use, up to its own quantity. */
function overrideOfRest(
  accepted: AcceptedShortage[] = [],
  lacking: Shortage[],
  rest: OrderLine[],
): Pick<Order, 'overridden' | 'overriddenShortages'> {
  const used = quantitiesByVariant(accepting(lacking).acceptedShortages);
  const ordered = quantitiesByVariant(rest);
  const left = shortagesLeft(accepted, id => used.get(id) ?? ZERO).flatMap(
    ({variantId, qty}) => {
      const most = ordered.get(variantId);
      return most
        ? {variantId, qty: most.lt(qty) ? toQuantity(most) : qty}
        : [];
    },
  );
  return {overridden: left.length > 0, overriddenShortages: left};
}

/** What shipping and receiving take, whole or in part. */
export const deliverySchema = field.shape({
  ...stepFields,
  lines: field.list(pickSchema, MOST_LINES),
  backorderId: field.id(),
});
type Delivery = InferType<typeof deliverySchema>;

export function pinBackorder(input: Delivery, order: Order): Delivery {
  return {...input, backorderId: order.backorderId ?? undefined};
}

/** Puts the rest, if any, on a confirmed backorder, and gives what the order itself is left with. */
export async function splitOffRest(
  context: RuleContext,
  order: Order,
  {going, rest}: {going: OrderLine[]; rest: OrderLine[]},
  backorderFields: () => Partial<Order>,
): Promise<ReturnType<typeof fromLines> & Pick<Order, 'backorderId'>> {
  const {pricesIncludeVat} = order;
  const [discountAmount, restDiscount] = splitDiscount(order, going, rest);
  const backorder =
    rest.length > 0
      ? await insertOrder(
          context,
          {
            ...backorderFields(),
            kind: order.kind,
            contactId: order.contactId,
            status: 'confirmed',
            date: order.date,
            note: order.note,
            backorderOf: order.id,
            lines: rest,
            pricesIncludeVat,
            discountAmount: restDiscount,
          },
          'backorderId',
        )
      : null;
  return merged(fromLines(going, {pricesIncludeVat, discountAmount}), {
    backorderId: backorder?.id ?? null,
  });
}

export const shipOrder = defineCommand({
  summary: 'Ship a sales order, or part of it with the rest on a backorder',
  method: 'POST',
  path: '/orders/:id/ship',
  collection: 'orders',
  permissions: ['salesOrders'],
  schema: deliverySchema,
  async run(context, input): Promise<Order> {
    const order = await openOrder(context, input, 'ship');
    const {going, rest} = splitShipment(order, input.lines);
    if (input.lines?.length === 0) {
      throw needsLine();
    }
    if (rest.length > 0 && shipsWhole(order)) {
      throw wrongState({
        en: 'A marketplace order ships whole; split it on the marketplace',
        tr: 'Pazaryeri siparişi bütün olarak sevk edilir; pazaryerinde bölün',
      });
    }
    const lacking = await onHandShortages(context, going, input.at);
    const unasked = shortagesBeyond(lacking, order.overriddenShortages);
    const override = await passShortages(context, unasked, input);
    await moveReservation(context, {lines: going}, []);
    const reason = order.channel === 'direct' ? 'sale' : 'marketplace';
    await moveGoods(context, order, going, 'out', reason, input.at);

    const costed = await withFrozenCosts(context.records, going);
    refuseHugeCost({lines: costed});
    const kept = await splitOffRest(
      context,
      order,
      {going: costed, rest},
      () => ({
        id: input.backorderId,
        ...overrideOfRest(order.overriddenShortages, lacking, rest),
        reservedAt: heldSince(order),
      }),
    );
    const edits = merged(kept, {status: 'shipped' as const});
    return recordStep(context, order, 'shipped', edits, override);
  },
  pin: pinBackorder,
  queue: {
    title: {en: 'Shipment', tr: 'Sevkiyat'},
    effect: 'step',
    isDone: movedSameGoods,
    withTheirIds: (input, order: Order) => withTheirBackorder(input, order),
    remedies: overrideRemedy,
  },
});
