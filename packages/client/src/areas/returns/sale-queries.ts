import {
  Refusal,
  returnableLines,
  type Order,
  type OrderKind,
  type ReturnableLine,
  type ReturnGoodsInput,
  type ReturnOutcome,
  type Wording,
  type Workspace,
  WorkingSet,
} from '@erp/domain';
import {parseRows} from '@erp/store';
import {compact} from 'es-toolkit';
import {sql} from 'kysely';
import type {LocalQuery, PagedQuery} from '../../database/query';
import {runRule} from '../../queue/rules';

export const returnableOn: LocalQuery<string, ReturnableLine[]> = {
  name: 'returnableOn',
  reads: ['orders', 'invoices', 'returns'],
  async run({records}, orderId) {
    const [order] = await records.get('orders', [orderId]);
    return order ? returnableLines(records, order) : [];
  },
};

export interface ReturnPreview {
  input: ReturnGoodsInput;
  outcome?: ReturnOutcome;
  fault?: Wording;
}

/** Runs the rule dry, so that the figures shown are those that saving gives. Shortages are asked about on saving. */
export const returnPreview: LocalQuery<
  {workspace: Workspace; input: ReturnGoodsInput},
  ReturnPreview
> = {
  name: 'returnPreview',
  reads: [
    'orders',
    'invoices',
    'returns',
    'accountEntries',
    'products',
    'variants',
    'listPrices',
  ],
  async run({records}, {workspace, input}) {
    try {
      const {result} = await runRule(
        records,
        {workspace, actor: {userId: null, name: '', role: 'owner'}},
        'returnGoods',
        {...input, override: true, overrideCredit: true},
        new Date().toISOString(),
      );
      return {input, outcome: result as ReturnOutcome};
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      return {input, fault: error.wording};
    }
  },
};

export interface SaleOfItem {
  order: Order;
  contactName: string;
  /** Those with the item. */
  lines: ReturnableLine[];
}

/** The orders on which an item has left or come, newest first. */
export const salesOfItem: PagedQuery<
  {variantId: string; kind: OrderKind; contactId?: string},
  SaleOfItem
> = {
  name: 'salesOfItem',
  reads: ['orders', 'invoices', 'returns', 'contacts'],
  async run(reader, {variantId, kind, contactId, limit, offset}) {
    const {rows} = await sql<{
      data: string;
    }>`select data from orders where rowid in (
        select sale.rowid from order_variants as item
        cross join orders as sale indexed by orders_by_id on sale.id = item.order_id
        where item.workspace_id = '' and item.variant_id = ${variantId} and kind = ${kind}
          and status in ('shipped', 'received', 'invoiced')
          and contact_id = coalesce(${contactId ?? null}, contact_id)
        order by date desc, created_at desc, id limit ${limit} offset ${offset})
      order by date desc, created_at desc, id`.execute(reader.db);
    const orders = parseRows('orders', rows);
    // Read together, and then found in memory for each sale.
    const records = new WorkingSet(reader.records);
    await records.get(
      'invoices',
      compact(orders.map(order => order.invoiceId)),
    );
    await records.get(
      'contacts',
      orders.map(order => order.contactId),
    );
    const sales: SaleOfItem[] = [];
    for (const order of orders) {
      const [contact] = await records.get('contacts', [order.contactId]);
      const lines = await returnableLines(records, order);
      sales.push({
        order,
        contactName: contact?.name ?? '',
        lines: lines.filter(line => line.variantId === variantId),
      });
    }
    return sales;
  },
};
