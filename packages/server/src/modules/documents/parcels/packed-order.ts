import {
  documentLines,
  loadItems,
  WorkingSet,
  type ImportedOrder,
  type InvoiceLine,
  type RecordReader,
  type Contact,
  load,
} from '@erp/domain';

export interface PackedOrder {
  order: ImportedOrder;
  contact: Contact;
  lines: InvoiceLine[];
}

export async function packedOrders(
  stored: RecordReader,
  orders: ImportedOrder[],
): Promise<PackedOrder[]> {
  // Read together now, so that the loop finds them in memory.
  const records = new WorkingSet(stored);
  await records.get(
    'contacts',
    orders.map(order => order.contactId),
  );
  await loadItems(
    records,
    orders.flatMap(({lines}) => lines.flatMap(line => line.variantId ?? [])),
  );
  const packed: PackedOrder[] = [];
  for (const order of orders) {
    packed.push({
      order,
      contact: await load(records, 'contacts', order.contactId),
      lines: await documentLines(records, order),
    });
  }
  return packed;
}
