import type {InferType} from 'yup';
import {isLive, loadItems, salePriceOf, type Item} from '../catalog';
import {
  field,
  fieldMessages,
  invalid,
  merged,
  NO_SUCH_RECORD,
  type Decimal,
  type RuleContext,
} from '../core';
import type {OrderKind, OrderLine} from './order';
import type {UnpricedLine} from './load-and-save';

export const orderLineSchema = field.shape({
  id: field.id(),
  variantId: field.id(),
  qty: field.quantity(),
  unitPrice: field.price(),
  discountPct: field.percent(),
  vatRate: field.percent(),
});
export type OrderLineInput = InferType<typeof orderLineSchema>;

/** The price that a new line starts from. */
export function listPriceOf(item: Item, kind: OrderKind): Decimal {
  return kind === 'sales'
    ? salePriceOf(item)
    : (item.product.purchasePrice ?? '0.00');
}

/** The input that gives exactly this line again. */
export function toLineInput(line: OrderLine): OrderLineInput {
  const {id, variantId, qty, unitPrice, discountPct, vatRate} = line;
  return {
    id,
    variantId: variantId ?? undefined,
    qty,
    unitPrice,
    discountPct,
    vatRate,
  };
}

/** Fills in what the inputs leave out: from the known line, else from the product. */
export async function resolveLines(
  context: RuleContext,
  kind: OrderKind,
  inputs: OrderLineInput[],
  existing: OrderLine[],
): Promise<UnpricedLine[]> {
  const byId = new Map(existing.map(line => [line.id, line]));
  const onOrder = new Set(existing.map(line => line.variantId));
  const items = await loadItems(
    context.records,
    inputs.flatMap(input => input.variantId ?? []),
  );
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
    if (known && (input.variantId ?? known.variantId) === known.variantId) {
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
    return given({
      id,
      variantId: item.variant.id,
      unitPrice: listPriceOf(item, kind),
      discountPct: known?.discountPct ?? 0,
      vatRate: item.product.vatRate,
    });
  });
}
