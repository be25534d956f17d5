import {
  actionFields,
  defineCommand,
  expectVersion,
  field,
  invalid,
  load,
  revise,
  wrongState,
  type Instant,
  type RuleContext,
  type Wording,
} from '../../core';
import {
  MOST_LINES,
  moveGoodsAtCost,
  recordStep,
  withUnbilledGoods,
  type Order,
  type OrderLine,
} from '../../orders';
import {returnGoods} from '../../returns';
import {isOpenClaim, soldLineOf, type Claim} from './claim';
import {openImported} from './order-goods';

/** Why the claim's goods cannot be booked in; null if they can. */
export function receiptObstacle(
  claim: Claim,
  order: Order | null | undefined,
): Wording | null {
  if (claim.receivedAt || claim.status === 'withdrawn') {
    return {
      en: 'This claim is no longer expected',
      tr: 'Bu talep artık beklenmiyor',
    };
  }
  if (!claim.bringsGoods) {
    return {
      en: 'No goods come back with this claim. Answer it in the seller panel, and enter any refund as a return on its order',
      tr: 'Bu taleple ürün geri gelmiyor. Talebi satıcı panelinden yanıtlayın; para iadesi varsa siparişinden iade olarak girin',
    };
  }
  if (
    !order ||
    order.status === 'cancelled' ||
    !claim.lines.every(line => soldLineOf(order, line))
  ) {
    return {
      en: 'No sale here has these goods. If they come back and are not yet in stock, adjust the stock',
      tr: 'Bu ürünlerin satışı burada kayıtlı değil. Geri gelirlerse ve stoğa henüz girmedilerse stoğu düzeltin',
    };
  }
  return order.status === 'confirmed'
    ? {
        en: 'Its order has not shipped here. Ship that first',
        tr: 'Siparişi burada henüz sevk edilmemiş. Önce onu sevk edin',
      }
    : null;
}

/** The sale and its invoice stand, and the replacement bears the cost in place of these. */
async function restockExchanged(
  context: RuleContext,
  id: string,
  lines: OrderLine[],
  at?: Instant,
): Promise<void> {
  const order = await openImported(context, {id});
  await moveGoodsAtCost(context, order, lines, 'in', 'return', at);
  recordStep(
    context,
    order,
    'returned',
    withUnbilledGoods(order, lines, 'restocked'),
  );
}

export const receiveClaim = defineCommand({
  summary:
    "Book a claim's goods in, once. Refunded ones make a return, exchanged ones only move stock, and `damaged` ones stay out of stock",
  method: 'POST',
  path: '/claims/:id/receive',
  collection: 'claims',
  permissions: ['salesInvoices'],
  schema: field.shape({
    ...actionFields,
    damaged: field.list(
      field.shape({
        externalId: field.text().required(),
        qty: field.wholeNumber(0, 1_000_000).required(),
      }),
      MOST_LINES,
    ),
    returnId: field.id(),
    date: field.date(),
    at: field.instant(),
  }),
  async run(
    context,
    {id, baseVersion, damaged = [], ...booking},
  ): Promise<Claim> {
    const {records} = context;
    const claim = await load(records, 'claims', id);
    expectVersion(claim, baseVersion);
    const [order] = await records.get(
      'orders',
      claim.orderId ? [claim.orderId] : [],
    );
    const obstacle = receiptObstacle(claim, order);
    if (obstacle || !order) {
      throw wrongState(obstacle as Wording);
    }
    damaged.forEach(({externalId, qty}, index) => {
      const isFirst =
        damaged.findIndex(each => each.externalId === externalId) === index;
      if (
        !isFirst ||
        !claim.lines.some(
          line => line.externalId === externalId && qty <= line.qty,
        )
      ) {
        throw invalid({
          [`damaged[${index}].qty`]: {
            en: 'More than the claim has of this line',
            tr: 'Talepte bu satırdan bu kadar yok',
          },
        });
      }
    });

    const parts = claim.lines.map(line => {
      const lost =
        damaged.find(each => each.externalId === line.externalId)?.qty ?? 0;
      const lostRefunded = Math.max(0, lost - line.exchangedQty);
      return {
        sold: soldLineOf(order, line) as OrderLine,
        exchanged: Math.max(0, line.exchangedQty - lost),
        refunded: line.qty - line.exchangedQty - lostRefunded,
        lostRefunded,
      };
    });
    const isAny = ({qty}: {qty: string}): boolean => qty !== '0';
    const exchanged = parts
      .map(part => ({...part.sold, qty: String(part.exchanged)}))
      .filter(isAny);
    const credited = parts
      .flatMap(({sold, refunded, lostRefunded}) => [
        {id: sold.id, qty: String(refunded), restock: true},
        {id: sold.id, qty: String(lostRefunded), restock: false},
      ])
      .filter(isAny);
    if (exchanged.length > 0) {
      await restockExchanged(context, order.id, exchanged, booking.at);
    }
    const outcome =
      credited.length > 0
        ? await returnGoods.run(context, {
            ...booking,
            id: order.id,
            reason: claim.reason,
            lines: credited,
          })
        : null;
    return records.put(
      'claims',
      revise(context, claim, {
        status: 'received',
        receivedAt: context.now,
        returnId: outcome?.return?.id ?? null,
      }),
    );
  },
  pin: (input, {returnId}) => ({
    ...input,
    returnId: returnId ?? input.returnId,
  }),
  queue: {
    title: {en: 'Marketplace return', tr: 'Pazaryeri iadesi'},
    effect: 'step',
    isDone: (_, claim: Claim) => claim.receivedAt !== null,
  },
});

export const closeClaim = defineCommand({
  summary: 'Take a claim off the list, with no change to stock or money',
  method: 'POST',
  path: '/claims/:id/close',
  collection: 'claims',
  permissions: ['salesInvoices'],
  schema: field.shape(actionFields),
  async run(context, {id, baseVersion}): Promise<Claim> {
    const claim = await load(context.records, 'claims', id);
    expectVersion(claim, baseVersion);
    return isOpenClaim(claim)
      ? context.records.put(
          'claims',
          revise(context, claim, {status: 'closed'}),
        )
      : claim;
  },
  queue: {
    title: {en: 'Claim closed', tr: 'Talep kapatma'},
    effect: 'step',
    isDone: (_, claim: Claim) => !isOpenClaim(claim),
  },
});
