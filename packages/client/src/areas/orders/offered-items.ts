import {
  loadCustomerTerms,
  loadItems,
  quoteEntry,
  repricedFor,
  withListPrices,
  type CustomerTerms,
  type Order,
  type RecordReader,
} from '@erp/domain';
import {isEqual} from 'es-toolkit';
import type {EditingState} from './editing-state';
import {takeIn} from './take-in';

/** The customer's terms, and those of the order's items that are new or have changed, with that customer's prices. */
export async function readOffers(
  records: RecordReader,
  state: EditingState,
  order: Order | undefined,
  rereads: boolean,
): Promise<Pick<EditingState, 'terms' | 'items'>> {
  const {contactId} = takeIn(state, order).entry ?? state.entry;
  const read = await loadCustomerTerms(
    records,
    (order ?? state).kind === 'sales' ? contactId : null,
  );
  const terms = isEqual(read, state.terms) ? state.terms : read;
  const ordered = [...(order?.lines ?? []), ...state.entry.lines].flatMap(
    line => line.variantId ?? [],
  );
  const wanted =
    rereads || terms.list?.id !== state.terms.list?.id
      ? [...ordered, ...state.items.keys()]
      : ordered.filter(id => !state.items.has(id));
  const items = await withListPrices(records, terms.list, [
    ...(await loadItems(records, wanted)).values(),
  ]);
  const fresh = items.filter(
    item => !isEqual(item, state.items.get(item.variant.id)),
  );
  return {terms, items: new Map(fresh.map(item => [item.variant.id, item]))};
}

/** A customer on other terms than the last: an empty order takes the kind of their list, and any other is offered their prices. */
export function onNewCustomer(
  {terms, entry, items}: EditingState,
  former: CustomerTerms,
  usuallyWithVat = false,
): Partial<EditingState> {
  if (isEqual(terms, former)) {
    return {};
  }
  return entry.lines.length === 0
    ? {entry: quoteEntry(entry, terms.list?.pricesIncludeVat ?? usuallyWithVat)}
    : {offersRepricing: repricedFor(terms, entry, items).changes.length > 0};
}
