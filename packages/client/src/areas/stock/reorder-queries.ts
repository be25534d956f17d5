import {sortKey, type Contact, type ReorderLine} from '@erp/domain';
import {readReorderLines, type ReorderQuestion} from '@erp/store';
import {groupBy, sortBy} from 'es-toolkit';
import type {LocalQuery} from '../../database/query';

export interface ReorderGroup {
  /** Null for what was never bought, or only from someone now archived. */
  supplier: Contact | null;
  lines: ReorderLine[];
}

/** What is due to be bought, by last supplier. */
export const reorderGroups: LocalQuery<ReorderQuestion, ReorderGroup[]> = {
  name: 'reorderGroups',
  reads: ['products', 'variants', 'orders', 'contacts'],
  async run({db, records}, question) {
    const {none, ...bySupplier} = groupBy(
      await readReorderLines(db, '', question),
      line => line.supplierId ?? 'none',
    );
    const suppliers = await records.get('contacts', Object.keys(bySupplier));
    const groups = sortBy(suppliers, [({name}) => sortKey(name)]).map(
      supplier => ({supplier, lines: bySupplier[supplier.id] ?? []}),
    );
    return none ? [...groups, {supplier: null, lines: none}] : groups;
  },
};
