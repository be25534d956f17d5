import {passOnWalkInMoney} from '../balances/walk-in-money';
import {
  actionFields,
  defineCommand,
  demand,
  editFields,
  field,
  fieldMessages,
  invalid,
  load,
  merged,
  refuseUnlikelyDate,
  todayOf,
  wrongState,
  type Refusal,
  type Removal,
  type RuleContext,
} from '../core';
import {loadCustomerTerms} from '../prices';
import {creditFields, passCreditLimit, takesMoreCredit} from './credit-limit';
import {MOST_LINES, ORDER_KINDS, type Order} from './order';
import {
  orderLineSchema,
  quotedAs,
  resolveLines,
  toLineInput,
  type OrderLineInput,
} from './order-lines';
import {
  fromLines,
  insertOrder,
  openOrder,
  recordStep,
  type UnpricedLine,
} from './load-and-save';
import {correctReceivedCost} from './order-cost';
import {overrideRemedy, shortQuantities} from './order-queueing';
import {ORDER_KIND_RULES, orderObstacle} from './order-states';
import {moveIncoming} from './order-stock';
import {moveReservation} from './reservation';
import {salvageOrderEdit} from './salvage-edit';
import {overrideFields} from './step-fields';
import {isGoods} from './totals';

const orderFields = {
  contactId: field.id(),
  date: field.date(),
  note: field.text(field.NOTE_LENGTH).nullable(),
  lines: field.list(orderLineSchema, MOST_LINES),
  pricesIncludeVat: field.flag(),
  discountAmount: field.amountOrZero(),
};

export function needsLine(): Refusal {
  return invalid({
    lines: {en: 'Add at least one line', tr: 'En az bir satır ekleyin'},
  });
}

async function demandLiveContact(
  {records}: RuleContext,
  id: string,
): Promise<void> {
  if ((await load(records, 'contacts', id, 'contactId')).archived) {
    throw invalid({contactId: fieldMessages.archived});
  }
}

/** A sales order that brings no price is quoted as its customer's list is. */
async function takesVatFromList(
  {records}: RuleContext,
  {
    kind,
    contactId,
    lines = [],
  }: Pick<Order, 'kind' | 'contactId'> & {lines?: OrderLineInput[]},
): Promise<boolean> {
  if (kind !== 'sales' || lines.some(line => line.unitPrice)) {
    return false;
  }
  const {list} = await loadCustomerTerms(records, contactId);
  return list?.pricesIncludeVat ?? false;
}

export const createOrder = defineCommand({
  summary: 'Create a draft order',
  method: 'POST',
  path: '/orders',
  collection: 'orders',
  permissions: ['salesOrders', 'purchases'],
  schema: field.shape({
    ...orderFields,
    id: field.id(),
    kind: field.choice(ORDER_KINDS).required(),
    contactId: orderFields.contactId.required(),
  }),
  async run(context, input): Promise<Order> {
    demand(context.actor.role, ORDER_KIND_RULES[input.kind].permission);
    refuseUnlikelyDate(input.date, 'planned', todayOf(context));
    await demandLiveContact(context, input.contactId);
    const {kind, contactId} = input;
    const pricesIncludeVat =
      input.pricesIncludeVat ?? (await takesVatFromList(context, input));
    return insertOrder(
      context,
      merged(input, {
        pricesIncludeVat,
        note: input.note ?? null,
        lines: await resolveLines(
          context,
          {kind, contactId, pricesIncludeVat},
          input.lines ?? [],
          [],
        ),
      }),
    );
  },
  pin: (input, order) => ({
    ...input,
    id: order.id,
    date: order.date,
    pricesIncludeVat: order.pricesIncludeVat,
    lines: order.lines.map(toLineInput),
  }),
  queue: {title: {en: 'New order', tr: 'Yeni sipariş'}},
});

/** Once goods have moved only a service can be new, so goods without an id are those in their place. */
function inPlace(inputs: OrderLineInput[], order: Order): OrderLineInput[] {
  return inputs.map((input, index) => ({
    ...input,
    id: input.id ?? (input.description ? undefined : order.lines[index]?.id),
  }));
}

function changesGoods(order: Order, lines: UnpricedLine[]): boolean {
  const known = new Map(
    order.lines.filter(isGoods).map(line => [line.id, line]),
  );
  const goods = lines.filter(isGoods);
  return (
    goods.length !== known.size ||
    goods.some(({id, variantId, qty}) => {
      const line = known.get(id);
      return line?.variantId !== variantId || line.qty !== qty;
    })
  );
}

export const updateOrder = defineCommand({
  summary: "Edit an order; a confirmed one's reservation follows",
  method: 'PATCH',
  path: '/orders/:id',
  collection: 'orders',
  permissions: ['salesOrders', 'purchases'],
  schema: field.shape({
    ...editFields,
    ...orderFields,
    ...overrideFields,
    ...creditFields,
  }),
  async run(context, input): Promise<Order> {
    const order = await openOrder(context, input, 'editPrices');
    const goodsMoved = orderObstacle(order, 'edit') !== null;
    const {contactId = order.contactId, date = order.date} = input;
    const {note = order.note, pricesIncludeVat = order.pricesIncludeVat} =
      input;
    const pricing = {kind: order.kind, contactId, pricesIncludeVat};
    const kept = quotedAs(order, pricing);
    const {discountAmount = kept.discountAmount} = input;
    const lines = input.lines
      ? await resolveLines(
          context,
          pricing,
          goodsMoved ? inPlace(input.lines, order) : input.lines,
          kept.lines,
        )
      : kept.lines;

    if (goodsMoved && changesGoods(order, lines)) {
      throw wrongState({
        en: 'Once goods have moved, their items and quantities cannot change',
        tr: 'Mal hareketinden sonra ürünler ve miktarlar değişemez',
      });
    }
    if (date !== order.date) {
      refuseUnlikelyDate(date, 'planned', todayOf(context));
    }
    if (contactId !== order.contactId) {
      await demandLiveContact(context, contactId);
      await passOnWalkInMoney(context, order, contactId);
    }
    if (order.status !== 'draft' && lines.length === 0) {
      throw needsLine();
    }
    const reserved =
      order.kind === 'sales' && order.status === 'confirmed'
        ? await moveReservation(context, order, lines, input)
        : undefined;
    const edits = {
      contactId,
      date,
      note,
      ...reserved?.edits,
      ...fromLines(lines, {pricesIncludeVat, discountAmount}),
    };
    if (order.status === 'received') {
      await correctReceivedCost(context, order, edits.lines);
    } else if (order.kind === 'purchase' && order.status === 'confirmed') {
      await moveIncoming(context, order.lines, lines);
    }
    const tookCredit =
      takesMoreCredit(order, edits) &&
      (await passCreditLimit(context, {...order, ...edits}, input));
    return recordStep(
      context,
      order,
      'edited',
      edits,
      reserved?.tookOverride,
      tookCredit,
    );
  },
  pin: (input, order) =>
    input.lines ? {...input, lines: order.lines.map(toLineInput)} : input,
  queue: {
    title: {en: 'Order edit', tr: 'Sipariş düzenleme'},
    effect: 'edit',
    createdBy: createOrder,
    savesAsTyped: (order: Order) => order.status === 'draft',
    salvage: (input, current: Order, seen: Order) =>
      salvageOrderEdit(input, current, seen),
    blames: shortQuantities,
    remedies: overrideRemedy,
  },
});

export const deleteOrder = defineCommand({
  summary: 'Delete a draft order',
  method: 'DELETE',
  path: '/orders/:id',
  collection: 'orders',
  permissions: ['salesOrders', 'purchases'],
  schema: field.shape(actionFields),
  async run(context, input): Promise<Removal> {
    const order = await openOrder(context, input, 'delete');
    context.records.remove('orders', order.id);
    return {outcome: 'deleted'};
  },
  queue: {title: {en: 'Draft deletion', tr: 'Taslak silme'}},
});
