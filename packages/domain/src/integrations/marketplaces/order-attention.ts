// What a person does about an imported order: map a line, or settle a flag.
import {
  actionFields,
  defineCommand,
  field,
  invalid,
  load,
  NO_SUCH_RECORD,
  wrongState,
  type RuleContext,
} from '../../core';
import {
  recordStep,
  type Marketplace,
  type Order,
  type OrderLine,
} from '../../orders';
import {
  demandLiveVariant,
  listingsWithKeys,
  matchListing,
  rememberListing,
  waitAfterSale,
} from './listings';
import {
  followDispatch,
  isImported,
  openImported,
  replaceLines,
  withVariant,
  type ImportedOrder,
} from './order-goods';

async function withVariants(
  context: RuleContext,
  order: ImportedOrder,
  variantOf: (line: OrderLine) => Promise<string | null> | string | null,
): Promise<void> {
  const lines: OrderLine[] = [];
  for (const line of order.lines) {
    const variantId = await variantOf(line);
    lines.push(
      variantId === line.variantId
        ? line
        : await withVariant(context, line, variantId),
    );
  }
  if (lines.some((line, at) => line.variantId !== order.lines[at]?.variantId)) {
    const mapped = await replaceLines(context, order, lines, 'mapped');
    await followDispatch(context, mapped);
  }
}

/** Tries the unmapped lines again, against today's catalogue and choices. */
export async function rematchOrders(context: RuleContext): Promise<void> {
  const waiting = await context.records.find('orders', 'attention', [
    'mapping',
  ]);
  for (const order of waiting.filter(isImported)) {
    await withVariants(
      context,
      order,
      ({variantId, listing}) =>
        variantId ??
        (listing ? matchListing(context, order.channel, listing) : null),
    );
  }
}

/** Gives every unshipped order of a listing the variant that was picked for it. */
export async function remapOrders(
  context: RuleContext,
  marketplace: Marketplace,
  key: string,
  variantId: string,
): Promise<void> {
  const unshipped = await context.records.find('orders', 'dispatchStage', [
    'ship',
  ]);
  for (const order of unshipped.filter(isImported)) {
    if (order.channel === marketplace) {
      await withVariants(context, order, line =>
        line.listing?.key === key ? variantId : line.variantId,
      );
    }
  }
  await rematchOrders(context);
}

export const mapOrderLine = defineCommand({
  summary:
    "Pick the variant of a marketplace order's line, for all unshipped and later orders",
  method: 'POST',
  path: '/orders/:id/map',
  collection: 'orders',
  permissions: ['salesOrders'],
  schema: field.shape({
    ...actionFields,
    lineId: field.id().required(),
    variantId: field.id().required(),
  }),
  async run(context, {lineId, variantId, ...target}): Promise<Order> {
    const {records} = context;
    const order = await openImported(context, target);
    if (order.status !== 'confirmed') {
      throw wrongState({
        en: 'Only the lines of an unshipped order can be mapped',
        tr: 'Yalnızca sevk edilmemiş siparişin satırları eşleştirilebilir',
      });
    }
    const listing = order.lines.find(line => line.id === lineId)?.listing;
    if (!listing) {
      throw invalid({lineId: NO_SUCH_RECORD});
    }
    await demandLiveVariant(records, variantId);
    const [known] = await listingsWithKeys(records, order.channel, [
      listing.key,
    ]);
    await rememberListing(context, order.channel, listing, {
      variantId,
      chosen: true,
      pushedQty: null,
      waitingSince: await waitAfterSale(context, order.channel, known),
    });
    await remapOrders(context, order.channel, listing.key, variantId);
    return load(records, 'orders', order.id);
  },
  queue: {
    title: {en: 'Line mapping', tr: 'Satır eşleştirme'},
    isDone: ({lineId, variantId}, {lines}: Order) =>
      lines.some(line => line.id === lineId && line.variantId === variantId),
  },
});

export const clearOrderFlag = defineCommand({
  summary: "Mark a marketplace order's flag as dealt with",
  method: 'POST',
  path: '/orders/:id/clear-flag',
  collection: 'orders',
  permissions: ['salesOrders'],
  schema: field.shape(actionFields),
  async run(context, target): Promise<Order> {
    const order = await openImported(context, target);
    const marketplace = {...order.marketplace, flag: null};
    return order.marketplace.flag
      ? recordStep(context, order, 'flagCleared', {marketplace})
      : order;
  },
  queue: {
    title: {en: 'Flag dealt with', tr: 'Uyarıyı kapatma'},
    effect: 'step',
    isDone: (_, order: Order) => !order.marketplace?.flag,
  },
});
