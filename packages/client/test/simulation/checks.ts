import {buildStatement, momentOf, postingsOf, sumOf} from '@erp/domain';
import {sortBy} from 'es-toolkit';
import {expect} from 'vitest';
import {accountFaults} from '../../../server/src/operations/account-faults';
import {contactBalance, type PendingChange} from '../../src';
import {COMPOUND} from './returns';

/** The balance that a device shows closes its statement, and every share is matched. */
export async function expectAccountsToAddUp(device) {
  const {contacts, invoices, accountEntries} = await device.view();
  const records = [...invoices, ...accountEntries];
  for await (const fault of accountFaults(records)) expect.fail(fault);
  for (const {id} of contacts) {
    const own = records.filter(record => record.contactId === id);
    expect(await device.store.read(contactBalance, id), 'balance').toBe(
      buildStatement(own.flatMap(postingsOf)).closing,
    );
  }
}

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

/** Stock is the latest count plus what moved after it, whatever order they arrived in. */
export function expectCountsToHold({variants}, movements) {
  for (const {id, stockQty} of variants) {
    const own = movements.filter(movement => movement.variantId === id);
    const count = sortBy<any>(
      own.filter(each => each.countedQty),
      [momentOf],
    ).at(-1);
    if (!count) continue;
    const since = own.filter(
      each => !each.opening && momentOf(each) > momentOf(count),
    );
    expect(stockQty, 'counted').toBe(
      sumOf([count.countedQty, ...since.map(each => each.qty)]).toFixed(),
    );
  }
}

/** No order is short by more than a user was shown and accepted. */
export function expectOverridesToBeSeen({orders}, commands: PendingChange[]) {
  const lineage = id =>
    id
      ? [id, ...lineage(orders.find(order => order.id === id).backorderOf)]
      : [];
  for (const {id, overriddenShortages = []} of orders) {
    const accepted = commands
      .filter(
        ({entityId, creates}) =>
          lineage(id).includes(entityId) || creates.includes(id),
      )
      .flatMap(({payload}): any => payload.acceptedShortages ?? []);
    for (const {variantId, qty} of overriddenShortages)
      expect(
        accepted.some(
          each => each.variantId === variantId && +each.qty >= +qty,
        ),
        `override on ${id}`,
      ).toBe(true);
  }
}

/**
 * Judges by the server's records alone. A command that was neither set aside
 * nor dropped by its user made its record once, and moved each version once.
 * `commands` are in the order in which the server took them.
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
    ...view.accountEntries,
  ];
  const applied = commands.filter(({id}) => !isWithheld(id));
  const stored = new Map(versioned(end).map(record => [record.id, record]));
  const firstVersion = new Map(versioned(start).map(r => [r.id, r.version]));

  const movesShares = ({command, payload}: PendingChange) =>
    payload.onAccount ||
    ['voidAccountPayment', 'setOpeningBalance'].includes(command);
  const unforeseen = new Set(
    applied
      .filter(({command}) => COMPOUND.includes(command))
      .flatMap(({entityId, creates, revises}) => [
        entityId,
        ...creates,
        ...revises,
      ]),
  );
  const isCreation = (change, id) =>
    change.op === 'create' && change.payload.id === id;

  for (const {id, version, shares, payments, orderId} of stored.values()) {
    // Only the server knows where a share falls, so no command can foretell these versions.
    if (shares || payments?.some(payment => payment.sourceId)) continue;
    if (unforeseen.has(id) || unforeseen.has(orderId)) continue;
    // A record that was deleted and created again starts afresh.
    const born = applied.findLastIndex(change => isCreation(change, id));
    const moves = applied
      .slice(born + 1)
      .filter(change => !movesShares(change))
      .filter(({revises}) => revises.includes(id)).length;
    expect(version, `version of ${id}`).toBe(
      (born < 0 ? (firstVersion.get(id) ?? 1) : 1) + moves,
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
      Number(
        firstVersion.has(id) || applied.some(each => isCreation(each, id)),
      ),
    );
  }
}
