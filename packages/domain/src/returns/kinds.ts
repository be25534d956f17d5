import {kindOf, searchKey, toCents} from '../core';
import {costOf} from '../orders';
import type {Return} from './return';

/** Only what is back in stock gives its cost back. */
function regainedBy({lines}: Return): ReturnType<typeof costOf> {
  return costOf({
    lines: lines.map(line => (line.restock ? line : {...line, qty: '0'})),
  });
}

export const returns = kindOf<Return>()({
  route: '/returns',
  onDevices: true,
  keys: {invoiceId: each => each.invoiceId, contactId: each => each.contactId},
  texts: {
    kind: each => each.kind,
    status: each => each.status,
    channel: each => each.channel,
    number: each => each.number,
    numbers: each => searchKey([each.number, each.documentNumber].join(' ')),
    date: each => each.date,
    createdAt: each => each.createdAt,
  },
  numbers: {
    netCents: each => toCents(each.subtotal),
    totalCents: each => toCents(each.grandTotal),
    costCents: each => toCents(regainedBy(each).cost),
    uncostedCents: each => toCents(regainedBy(each).netWithoutCost),
  },
  serverIndexes: {by_date: '(workspace_id, date)'},
  deviceIndexes: {
    by_date:
      '(kind, date, created_at, status, total_cents, channel, invoice_id, numbers)',
    by_number: '(kind, number)',
    by_total: '(kind, total_cents)',
  },
});
