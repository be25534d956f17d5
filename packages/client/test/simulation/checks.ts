import {sumOf} from '@erp/domain';
import {expect} from 'vitest';
import type {PendingChange} from '../../src';

export function expectReservationsToAddUp({variants, orders}) {
  const held = orders
    .filter(order => order.kind === 'sales' && order.status === 'confirmed')
    .flatMap(order => order.lines);
  for (const {id, reservedQty} of variants) {
    const own = held.filter(line => line.variantId === id);
    expect(reservedQty, 'reserved').toBe(sumOf(own.map(l => l.qty)).toFixed());
  }
}

export function expectStockToAddUp({variants}, movements) {
  for (const {id, stockQty} of variants) {
    const own = movements.filter(movement => movement.variantId === id);
    expect(stockQty, 'on hand').toBe(sumOf(own.map(m => m.qty)).toFixed());
  }
}

/**
 * Judges by the server's records alone. A command that was neither set aside
 * nor dropped by its user made its record once, and moved each version once.
 */
export function expectEachOnce(
  commands: PendingChange[],
  isWithheld: (id: string) => boolean,
  start,
  end,
  movements,
) {
  const versioned = view => [
    ...view.contacts,
    ...view.products,
    ...view.orders,
    ...view.invoices,
  ];
  const applied = commands.filter(({id}) => !isWithheld(id));
  const stored = new Map(versioned(end).map(record => [record.id, record]));
  const firstVersion = new Map(versioned(start).map(r => [r.id, r.version]));

  for (const {id, version} of stored.values()) {
    const moves = applied.filter(({revises}) => revises.includes(id)).length;
    expect(version, `version of ${id}`).toBe(
      (firstVersion.get(id) ?? 1) + moves,
    );
  }
  for (const change of commands.filter(({op}) => op === 'create')) {
    const {id, variantId} = change.payload;
    const wasDeleted = applied.some(
      each => each.op === 'delete' && each.entityId === id,
    );
    const made = variantId
      ? movements.filter(movement => movement.id === id).length
      : Number(stored.has(id) || wasDeleted);
    expect(made, `effects of ${change.command}`).toBe(
      isWithheld(change.id) ? 0 : 1,
    );
  }
}
