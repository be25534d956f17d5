// Before its invoice is issued, an order simply shrinks by what comes back.
import Big from 'big.js';
import {
  defineCommand,
  exact,
  field,
  HUNDRED,
  load,
  percentOf,
  PLACES,
  roundedPrice,
  toAmount,
  toPrice,
  toQuantity,
  expectVersion,
  type Decimal,
  type RuleContext,
} from '../core';
import {cancelInvoice, documentLines} from '../invoices';
import {
  chargedAmountOf,
  correctReceivedCost,
  demandOrderRole,
  fromLines,
  isGoods,
  lineAmountOf,
  lineFinder,
  needsLine,
  openOrder,
  overrideRemedy,
  recordStep,
  splitDiscount,
  stepFields,
  withUnbilledGoods,
  type Order,
  type OrderLine,
} from '../orders';
import {demandReturnable, returnPicks, type ReturnPick} from './picks';
import {moveReturned, WAY_BACK} from './return-stock';

type Figures = ReturnType<typeof fromLines>;

interface LinePick {
  pick: ReturnPick;
  index: number;
  line: Pick<OrderLine, 'id' | 'variantId'> & {description: string};
}

function partOf(line: OrderLine, qty: Decimal): OrderLine[] {
  const gross =
    line.gross && toAmount(exact(line.gross).times(qty).div(line.qty));
  return exact(qty).gt(0) ? [{...line, qty, ...(gross && {gross})}] : [];
}

function lessGoods(order: Order, picks: LinePick[]): Figures {
  const left = new Map(order.lines.map(line => [line.id, line.qty]));
  const keptOf = ({id}: {id: string}): Decimal => left.get(id) as Decimal;
  for (const {pick, index, line} of picks) {
    const qty = keptOf(line);
    demandReturnable(pick, index, {qty, amount: '0'}, line.description);
    left.set(line.id, toQuantity(exact(qty).minus(pick.qty ?? 0)));
  }
  const kept = order.lines.flatMap(line => partOf(line, keptOf(line)));
  const back = order.lines.flatMap(line =>
    partOf(line, toQuantity(exact(line.qty).minus(keptOf(line)))),
  );
  const [discountAmount] = splitDiscount(order, kept, back);
  return fromLines(kept, {
    pricesIncludeVat: order.pricesIncludeVat,
    discountAmount,
  });
}

/** Among many units no price may give the amount exactly. The line then stays a little dearer. */
function cheaperBy(line: OrderLine, amount: Decimal): OrderLine {
  const rest = exact(lineAmountOf(line)).minus(amount);
  if (line.gross) {
    const unitPrice = roundedPrice(rest.times(line.unitPrice).div(line.gross));
    return {...line, gross: toAmount(rest), unitPrice};
  }
  const price = rest.div(percentOf(line.qty, HUNDRED.minus(line.discountPct)));
  const nearest = {...line, unitPrice: roundedPrice(price)};
  return rest.lte(lineAmountOf(nearest))
    ? nearest
    : {...line, unitPrice: toPrice(price.round(PLACES.price, Big.roundUp))};
}

/** What a price cannot give goes onto the order's discount. */
function lessMoney(figures: Figures, picks: LinePick[]): Figures {
  const lines = new Map(figures.lines.map(line => [line.id, line]));
  let discount = exact(figures.discountAmount);
  for (const {pick, index, line: named} of picks) {
    const line = lines.get(named.id);
    const amount = line ? chargedAmountOf(line) : '0.00';
    demandReturnable(pick, index, {qty: '0', amount}, named.description);
    if (line && pick.amount) {
      const cheaper = cheaperBy(line, pick.amount);
      const given = exact(lineAmountOf(line)).minus(lineAmountOf(cheaper));
      lines.set(line.id, cheaper);
      if (isGoods(line)) {
        discount = discount.plus(pick.amount).minus(given);
      }
    }
  }
  return fromLines([...lines.values()], {
    ...figures,
    discountAmount: toAmount(discount),
  });
}

/** A customer's damaged goods leave the order, but not its cost. */
function damagedGoods(order: Order, picks: LinePick[]): OrderLine[] {
  const lineOf = lineFinder(order.lines);
  return picks.flatMap(({pick: {qty, restock}, line, index}) =>
    order.kind === 'sales' && qty && restock === false
      ? {...lineOf(line, index), qty}
      : [],
  );
}

/** A draft invoice would bill the goods as they were, so it goes. */
async function withoutDraft(
  context: RuleContext,
  {id, baseVersion}: {id: string; baseVersion?: number},
): Promise<Order> {
  const order = await load(context.records, 'orders', id);
  demandOrderRole(order, 'takeBack', context.actor.role);
  expectVersion(order, baseVersion);
  const invoice =
    order.invoiceId &&
    (await load(context.records, 'invoices', order.invoiceId));
  if (invoice && invoice.status === 'draft') {
    await cancelInvoice.run(context, {id: invoice.id});
  }
  return openOrder(context, {id}, 'takeBack');
}

export const takeBackOrder = defineCommand({
  summary:
    'Take goods off a shipped or received order whose invoice is not issued. Taking all of it cancels the order',
  method: 'POST',
  path: '/orders/:id/take-back',
  collection: 'orders',
  permissions: ['salesOrders', 'purchases'],
  schema: field.shape({...stepFields, lines: returnPicks}),
  async run(context, input): Promise<Order> {
    const order = await withoutDraft(context, input);
    if (input.lines.length === 0) {
      throw needsLine();
    }
    const lineOf = lineFinder(await documentLines(context.records, order));
    const picks = input.lines.map((pick, index) => ({
      pick,
      index,
      line: lineOf(pick, index),
    }));
    const smaller = lessGoods(
      order,
      picks.filter(({pick}) => !pick.amount),
    );
    const cheaper = lessMoney(
      smaller,
      picks.filter(({pick}) => pick.amount),
    );
    const goods = picks.flatMap(({pick: {qty, restock = true}, line}) =>
      qty && restock ? {...line, qty} : [],
    );
    const override = await moveReturned(
      context,
      order,
      goods,
      WAY_BACK[order.kind],
      input,
    );
    if (order.kind === 'purchase') {
      await correctReceivedCost(context, {...order, ...smaller}, cheaper.lines);
    }
    const edits = {
      ...(cheaper.lines.length > 0 ? cheaper : {status: 'cancelled' as const}),
      ...withUnbilledGoods(order, damagedGoods(order, picks), 'lost'),
    };
    return recordStep(context, order, 'takenBack', edits, override);
  },
  queue: {
    title: {en: 'Return', tr: 'İade'},
    effect: 'addition',
    remedies: overrideRemedy,
  },
});
