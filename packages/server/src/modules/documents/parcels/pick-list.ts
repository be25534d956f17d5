import {
  formatDate,
  MARKETPLACE_NAMES,
  sortKey,
  sumOf,
  toQuantity,
  type CalendarDate,
  type InvoiceLine,
  type Language,
  type Party,
} from '@erp/domain';
import {countBy, groupBy, sortBy} from 'es-toolkit';
import type {Printout} from '../printout';
import {unpricedParts, unpricedRows} from '../printout-parts';
import {TEXTS} from '../texts';
import type {PackedOrder} from './packed-order';

/** Each item once, for the walk along the shelves; then what goes into which parcel. */
export function pickListPrintout(
  packed: PackedOrder[],
  {company, date}: {company: Party; date: CalendarDate},
  language: Language,
): Printout {
  const t = TEXTS[language];
  const byItem = groupBy(
    packed.flatMap(({lines}) => lines),
    line => `${line.variantId} ${line.description}`,
  );
  const totals = Object.values(byItem).map(lines => ({
    ...(lines[0] as InvoiceLine),
    qty: toQuantity(sumOf(lines.map(line => line.qty))),
  }));
  const lines = sortBy(totals, [line => sortKey(line.description)]);
  const channels = countBy(
    packed,
    ({order}) => MARKETPLACE_NAMES[order.channel],
  );
  return {
    ...unpricedParts({company, party: company, lines}, language),
    fileName: 'pick-list',
    title: t.pickList,
    number: null,
    stamp: null,
    company: {name: company.name, lines: []},
    partyHeading: t.pickedOrders,
    party: {
      name: Object.entries(channels)
        .map(([name, count]) => `${name}: ${count}`)
        .join('  ·  '),
      lines: [],
    },
    facts: [{label: t.date, value: formatDate(date, language)}],
    toFollow: {
      heading: t.byOrder,
      rows: packed.flatMap(({order, contact, lines: own}) =>
        unpricedRows(own, language).map(row => ({
          ...row,
          description: `${order.marketplace.recipient?.name ?? contact.name}: ${row.description}`,
          sku: `${MARKETPLACE_NAMES[order.channel]} ${order.marketplace.orderNumber}`,
        })),
      ),
    },
  };
}
