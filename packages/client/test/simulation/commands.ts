import type {CommandName} from '@erp/domain';
import type {Random} from '../../../../bench/support/random';
import {anyReturn} from './returns';

type Maker = (view, random: Random) => object | undefined;

const STEPS = {
  confirmOrder: ['draft'],
  shipOrder: ['confirmed'],
  receiveOrder: ['confirmed'],
  cancelOrder: ['draft', 'confirmed', 'shipped', 'received'],
  deleteOrder: ['draft'],
};

const anyOf = (random: Random, items) =>
  items.length > 0 ? random.pick(items) : undefined;
const live = records => records.filter(record => !record.archived);
const inStates = (records, states: string[]) =>
  records.filter(record => states.includes(record.status));
const edit = record => record && {id: record.id, baseVersion: record.version};

/** Few enough codes that devices pick the same one. */
const sku = (random: Random) => `K${random.between(1, 12)}`;

const line = (view, random: Random) => ({
  variantId: anyOf(random, live(view.variants))?.id,
  qty: random.between(1, 4),
});

const step =
  (name: keyof typeof STEPS): Maker =>
  (view, random) => {
    const order = anyOf(random, inStates(view.orders, STEPS[name]));
    const inPart = name === 'shipOrder' && order && random.chance(0.4);
    return {
      ...edit(order),
      ...(inPart && {lines: [{id: order.lines[0].id, qty: 1}]}),
    };
  };

/** Each command with its weight, and an input drawn from what the device shows. Some inputs are refused. */
const MAKERS: Array<[CommandName, number, Maker]> = [
  ['createContact', 2, () => ({type: 'both', name: 'Contact'})],
  [
    'updateContact',
    4,
    (view, random) => ({
      ...edit(anyOf(random, view.contacts)),
      [random.pick(['phone', 'city', 'name'])]: `${random.between(1, 3)}`,
    }),
  ],
  [
    'deleteContact',
    1,
    (view, random) => edit(anyOf(random, live(view.contacts))),
  ],
  [
    'createProduct',
    2,
    (_view, random) => ({
      name: 'Product',
      sku: sku(random),
      unit: 'piece',
      salePrice: 10,
      variants: [{sku: sku(random), stockQty: random.between(0, 6)}],
    }),
  ],
  [
    'updateProduct',
    6,
    (view, random) => {
      const product = anyOf(random, view.products);
      const own = live(view.variants).filter(v => v.productId === product?.id);
      const added = {
        sku: sku(random),
        options: {Size: `${random.between(1, 3)}`},
        stockQty: 2,
      };
      return {
        ...edit(product),
        [random.pick(['name', 'salePrice'])]: `${random.between(1, 9)}`,
        variants: random.pick([
          undefined,
          [...own, added],
          [...own, added],
          own.slice(0, 1),
          own.map((each, at) =>
            at === 0 ? {...each, options: added.options} : each,
          ),
        ]),
      };
    },
  ],
  [
    'deleteProduct',
    1,
    (view, random) => edit(anyOf(random, live(view.products))),
  ],
  [
    'adjustStock',
    4,
    (view, random) => ({
      ...line(view, random),
      qty: random.pick([-3, -1, 2, 5]),
      note: 'Count',
    }),
  ],
  [
    'adjustStock',
    3,
    (view, random) => ({
      variantId: line(view, random).variantId,
      countedQty: random.between(0, 8),
    }),
  ],
  [
    'createOrder',
    7,
    (view, random) => ({
      kind: random.chance(0.8) ? 'sales' : 'purchase',
      contactId: anyOf(random, live(view.contacts))?.id,
      lines: [line(view, random), line(view, random)],
    }),
  ],
  [
    'updateOrder',
    6,
    (view, random) => {
      const order = anyOf(
        random,
        inStates(view.orders, ['draft', 'confirmed']),
      );
      const kept = order?.lines.slice(random.between(0, 1)) ?? [];
      const raised = kept.map(({id}) => ({
        id,
        qty: random.between(1, 5),
        unitPrice: random.between(1, 9),
      }));
      return {
        ...edit(order),
        lines: random.pick([[...kept, line(view, random)], raised]),
      };
    },
  ],
  ['returnGoods', 8, anyReturn],
  [
    'cancelReturn',
    2,
    (view, random) => ({id: anyOf(random, view.returns)?.id}),
  ],
  [
    'sellOrder',
    2,
    (view, random) => ({
      ...step('confirmOrder')(view, random),
      amount: 200,
      method: 'cash',
    }),
  ],
  [
    'billOrder',
    3,
    (view, random) =>
      edit(anyOf(random, inStates(view.orders, ['shipped', 'received']))),
  ],
  ['confirmOrder', 8, step('confirmOrder')],
  ['shipOrder', 7, step('shipOrder')],
  ['receiveOrder', 3, step('receiveOrder')],
  ['cancelOrder', 2, step('cancelOrder')],
  ['deleteOrder', 1, step('deleteOrder')],
  [
    'createInvoice',
    2,
    (view, random) => ({
      orderId: anyOf(random, inStates(view.orders, ['shipped', 'received']))
        ?.id,
    }),
  ],
  [
    'recordPayment',
    2,
    (view, random) => ({
      id: anyOf(random, view.invoices)?.id,
      amount: random.between(20, 70),
      method: 'cash',
    }),
  ],
  [
    'recordAccountPayment',
    5,
    (view, random) => {
      const order = anyOf(random, view.orders);
      const invoice = anyOf(random, view.invoices);
      const {contactId, kind} = random.pick([order, invoice]) ?? {};
      return {
        contactId,
        kind,
        amount: random.between(10, 90),
        method: 'cash',
        ...random.pick([
          {},
          {},
          {refund: true},
          {orderId: order?.id},
          {invoiceIds: [invoice?.id]},
        ]),
      };
    },
  ],
  [
    'voidAccountPayment',
    2,
    (view, random) => ({id: anyOf(random, view.accountEntries)?.id}),
  ],
  [
    'setOpeningBalance',
    1,
    (view, random) => ({
      id: anyOf(random, view.contacts)?.id,
      kind: 'sales',
      amount: random.pick([-40, 0, 30, 80]),
    }),
  ],
];

const WEIGHTED = MAKERS.flatMap(maker => Array(maker[1]).fill(maker));

export function randomCommand(view, random: Random): [CommandName, unknown] {
  const [name, , make] = random.pick(WEIGHTED);
  return [name, make(view, random) ?? {}];
}

const RIVALS = {
  contacts: ['updateContact'],
  products: ['updateProduct'],
  orders: [
    'updateOrder',
    'updateOrder',
    'updateOrder',
    'confirmOrder',
    'shipOrder',
  ],
};

/** Picks a record, and gives a maker of commands that all concern it. */
export function commandsOnOneRecord(
  start,
  random: Random,
): typeof randomCommand {
  const collection = random.pick([
    'contacts',
    'products',
    'products',
    'orders',
    'orders',
  ]);
  const open = start[collection].filter(({status = 'draft'}) =>
    ['draft', 'confirmed'].includes(status),
  );
  const id = anyOf(random, open)?.id;
  return view => {
    const wanted = random.pick(RIVALS[collection]);
    const [name, , make] = MAKERS.find(([each]) => each === wanted)!;
    const only = view[collection].filter(record => record.id === id);
    return [name, make({...view, [collection]: only}, random) ?? {}];
  };
}
