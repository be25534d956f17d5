import {
  exact,
  isStandingReturn,
  quantitiesByVariant,
  uncreditedOf,
  type Quantities,
  type Return,
} from '@erp/domain';
import {groupBy} from 'es-toolkit';
import type {Faults, Records} from './faults';

async function* creditFaults(records: Records, standing: Return[]): Faults {
  const byInvoice = groupBy(standing, each => each.invoiceId);
  for await (const invoice of records('invoices')) {
    const {id, number, status, hasReturns = false} = invoice;
    const own = byInvoice[id] ?? [];
    if (
      hasReturns !== own.length > 0 ||
      (hasReturns && status === 'cancelled')
    ) {
      yield `${number} is ${status}, and does not fit its ${own.length} standing returns`;
    }
    const left = own.length > 0 ? [...uncreditedOf(invoice, own).values()] : [];
    if (left.flatMap(Object.values).some(figure => exact(figure).lt(0))) {
      yield `More was returned on ${number} than it bills`;
    }
  }
}

async function* accountFaults(
  records: Records,
  returns: Map<string, Return>,
): Faults {
  const credited = new Map<string, string>();
  for await (const {id, type, amount, voidedAt, reference} of records(
    'accountEntries',
  )) {
    if (type === 'return' && !voidedAt) {
      credited.set(id, amount);
      if (!returns.has(id)) {
        yield `${reference} is credited, but missing`;
      }
    }
  }
  for (const each of returns.values()) {
    const amount = credited.get(each.id) ?? '0.00';
    if (amount !== (isStandingReturn(each) ? each.grandTotal : '0.00')) {
      yield `${each.number} is ${each.status} at ${each.grandTotal}, but credits its contact ${amount}`;
    }
  }
}

async function* movementFaults(
  records: Records,
  returns: Map<string, Return>,
): Faults {
  const moved = new Map<string, Array<Quantities[number]>>(
    [...returns.keys()].map(id => [id, []]),
  );
  for await (const {refId, variantId, qty} of returns.size > 0
    ? records('movements')
    : []) {
    moved.get(refId ?? '')?.push({variantId, qty});
  }
  for (const each of returns.values()) {
    const undone = each.lines
      .filter(line => line.restock && isStandingReturn(each))
      .map(({variantId, qty}) => ({
        variantId,
        qty: each.kind === 'sales' ? `-${qty}` : qty,
      }));
    const rest = quantitiesByVariant([
      ...(moved.get(each.id) ?? []),
      ...undone,
    ]);
    if ([...rest.values()].some(qty => !qty.eq(0))) {
      yield `The stock movements of ${each.number} differ from its lines`;
    }
  }
}

/** No invoice is credited more than it bills, and each return has moved just its own goods and money. */
export async function* returnFaults(records: Records): Faults {
  const returns = new Map<string, Return>();
  for await (const each of records('returns')) {
    returns.set(each.id, each);
  }
  yield* creditFaults(records, [...returns.values()].filter(isStandingReturn));
  yield* accountFaults(records, returns);
  yield* movementFaults(records, returns);
}
