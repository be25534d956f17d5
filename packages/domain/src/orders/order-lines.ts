import type {InferType} from 'yup';
import {isLive, loadItems} from '../catalog';
import {
  convertPrice,
  field,
  fieldMessages,
  invalid,
  mapById,
  merged,
  NO_SUCH_RECORD,
  type Decimal,
  type RuleContext,
} from '../core';
import {
  loadCustomerTerms,
  NO_TERMS,
  offeredPriceOf,
  withListPrices,
  type OfferedItem,
} from '../prices';
import type {Order, OrderLine} from './order';
import type {UnpricedLine} from './load-and-save';
import {discountInProportion} from './order-discount';
import {PLAIN_TERMS, type PriceTerms} from './totals';

export const orderLineSchema = field.shape({
  id: field.id(),
  variantId: field.id().nullable(),
  /** Makes a line without a variant a service. */
  description: field.text(),
  qty: field.quantity(),
  unitPrice: field.price(),
  discountPct: field.percent(),
  vatRate: field.percent(),
});
export type OrderLineInput = InferType<typeof orderLineSchema>;

export interface OrderPricing extends Pick<Order, 'kind' | 'pricesIncludeVat'> {
  /** By variant id, items with the customer's list prices. */
  offers?: ReadonlyMap<string, OfferedItem>;
}

/** The price that a new line starts from. A purchase price never includes VAT. */
export function listPriceOf(item: OfferedItem, order: OrderPricing): Decimal {
  const {product} = item;
  return order.kind === 'sales'
    ? offeredPriceOf(order.offers?.get(item.variant.id) ?? item, order)
    : convertPrice(
        product.purchasePrice ?? '0.00',
        product.vatRate,
        PLAIN_TERMS,
        order,
      );
}

/** The same prices and discount, with or without VAT. */
export function quotedAs<Line extends UnpricedLine>(
  order: PriceTerms & {lines: Line[]},
  to: Pick<PriceTerms, 'pricesIncludeVat'>,
): {lines: Line[]; discountAmount: Decimal} {
  if (order.pricesIncludeVat === to.pricesIncludeVat) {
    return order;
  }
  const lines = order.lines.map(line => ({
    ...line,
    unitPrice: convertPrice(line.unitPrice, line.vatRate, order, to),
  }));
  return {
    lines,
    discountAmount: discountInProportion(
      order.discountAmount,
      order.lines,
      lines,
    ),
  };
}

/** The input that gives exactly this line again. */
export function toLineInput(line: UnpricedLine): OrderLineInput {
  const {id, variantId, qty, unitPrice, discountPct, vatRate} = line;
  return {
    id,
    ...(variantId ? {variantId} : {description: line.description}),
    qty,
    unitPrice,
    discountPct,
    vatRate,
  };
}

/** Fills in what the inputs leave out: from the known line, else from the customer's terms and the product. */
export async function resolveLines(
  context: RuleContext,
  order: OrderPricing & Pick<Order, 'contactId'>,
  inputs: OrderLineInput[],
  existing: OrderLine[],
): Promise<UnpricedLine[]> {
  const byId = mapById(existing);
  const onOrder = new Set(existing.map(line => line.variantId));
  const {records} = context;
  const terms =
    order.kind === 'sales' && inputs.some(input => !input.unitPrice)
      ? await loadCustomerTerms(records, order.contactId)
      : NO_TERMS;
  const plain = await loadItems(
    records,
    inputs.flatMap(input => input.variantId ?? []),
  );
  const offered = await withListPrices(records, terms.list, [
    ...plain.values(),
  ]);
  const items = new Map(offered.map(item => [item.variant.id, item]));
  const ids = new Set<string>();

  return inputs.map((input, index) => {
    const path = `lines[${index}]`;
    const id = input.id ?? context.newId();
    if (ids.has(id)) {
      throw invalid({[`${path}.id`]: fieldMessages.repeated});
    }
    ids.add(id);

    const known = byId.get(id);
    const qty = input.qty ?? known?.qty;
    if (!qty) {
      throw invalid({[`${path}.qty`]: fieldMessages.required});
    }
    const given = (start: Omit<UnpricedLine, 'qty'>): UnpricedLine =>
      merged(start, {
        qty,
        unitPrice: input.unitPrice ?? start.unitPrice,
        discountPct: input.discountPct ?? start.discountPct,
        vatRate: input.vatRate ?? start.vatRate,
      });
    const variantId = input.variantId ?? known?.variantId ?? null;
    const {description = known?.description} = input;
    // A line that was read has an id, and may have a marketplace's text.
    if (variantId && input.description && !input.id) {
      throw invalid({
        [`${path}.description`]: {
          en: 'Only a service has one; goods take the name of their product',
          tr: 'Yalnızca hizmet satırında olur; ürün satırı ürünün adını alır',
        },
      });
    }
    if (!variantId && description) {
      const unitPrice = input.unitPrice ?? known?.unitPrice;
      if (!unitPrice) {
        throw invalid({[`${path}.unitPrice`]: fieldMessages.required});
      }
      const {discountPct = 0, vatRate = context.workspace.defaultVat} =
        known ?? {};
      return given({
        id,
        type: 'service',
        variantId,
        description,
        unitPrice,
        discountPct,
        vatRate,
      });
    }
    if (known && variantId === known.variantId) {
      return given(known);
    }

    const item = input.variantId ? items.get(input.variantId) : undefined;
    if (!item) {
      const fault = input.variantId ? NO_SUCH_RECORD : fieldMessages.required;
      throw invalid({[`${path}.variantId`]: fault});
    }
    if (!isLive(item) && !onOrder.has(item.variant.id)) {
      throw invalid({[`${path}.variantId`]: fieldMessages.archived});
    }
    const {vatRate = item.product.vatRate} = input;
    // VAT comes off a price at its product's rate, and goes on at the line's.
    const taxed = order.pricesIncludeVat
      ? {...item, product: {...item.product, vatRate}}
      : item;
    return given({
      id,
      type: 'goods',
      variantId: item.variant.id,
      unitPrice: listPriceOf(taxed, order),
      discountPct:
        known?.discountPct ?? (input.unitPrice ? 0 : terms.discountPct),
      vatRate,
    });
  });
}
