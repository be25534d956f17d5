import {randomUUID} from 'node:crypto';
import {range, sumBy} from 'es-toolkit';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  admit,
  commandNamed,
  fromCents,
  importOrder,
  NO_RECORDS,
  Refusal,
  toCents,
  WorkingSet,
} from '../src';

const SKUS = ['A', 'B', 'unknown'];
const source = {
  marketplace: 'marketplaceA',
  firstSyncAt: '2027-01-01T00:00:00.000Z',
} as const;

const line = fc.record({
  sku: fc.constantFrom(...SKUS),
  qty: fc.integer({min: 1, max: 9}),
  cents: fc.integer({min: 0, max: 500_000}),
  vatRate: fc.constantFrom(0, 1, 10, 20),
});
/** Any state at any time, so replies come late, twice and out of order. */
const report = fc
  .record({
    id: fc.nat(3),
    minute: fc.nat(9),
    state: fc.constantFrom(
      'unpaid',
      'open',
      'open',
      'open',
      'shipped',
      'returned',
      'cancelled',
      'split',
    ),
    lines: fc.array(line, {minLength: 1, maxLength: 3}),
    isPart: fc.boolean(),
  })
  .map(({id, minute, state, lines, isPart}) => ({
    externalId: String(id),
    changedAt: `2027-01-06T08:0${minute}:00.000Z`,
    state,
    ...(['open', 'shipped', 'returned'].includes(state) && {
      orderNumber: String(id),
      placedAt: '2027-01-06T07:00:00.000Z',
      dispatchedAt: null,
      currency: 'TRY',
      paymentMethod: 'card',
      carrier: null,
      buyer: {
        customerId: '1',
        name: 'Elif',
        taxNumber: null,
        taxOffice: null,
        address: null,
        district: null,
        city: null,
      },
      replaces: isPart && id > 0 ? ['0'] : [],
      lines: lines.map(({sku, qty, cents, vatRate}, index) => ({
        externalId: `${index}${sku}`,
        listing: {key: sku, sku, barcode: null},
        description: sku,
        qty: String(qty),
        gross: fromCents(cents),
        vatRate,
      })),
    }),
  }));
const deed = fc.record({
  command: fc.constantFrom('shipOrder', 'cancelOrder', 'mapOrderLine'),
  on: fc.nat(3),
});

async function play(steps) {
  const records = new WorkingSet(NO_RECORDS);
  async function write(work) {
    const attempt = new WorkingSet(records);
    await work({
      records: attempt,
      workspace: {
        id: 'w',
        currency: 'TRY',
        defaultVat: 20,
        timeZone: 'Europe/Istanbul',
      },
      actor: {userId: 'u', name: 'Ayşe', role: 'owner'},
      now: '2027-01-06T09:00:00.000Z',
      newId: randomUUID,
      nextCount: () => 1,
    });
    records.apply(attempt.changes());
    return attempt.changes();
  }
  const run = (name, input) =>
    write(context =>
      commandNamed(name).run(
        context,
        admit(commandNamed(name), 'owner', input),
      ),
    );
  const orders = () =>
    records.find('orders', 'externalId', range(4).map(String));
  const variants = () => records.find('variants', 'skuKey', ['a', 'b']);
  await run('createProduct', {
    name: 'P',
    sku: 'P',
    unit: 'piece',
    salePrice: 1,
    variants: ['A', 'B'].map(sku => ({
      options: {Size: sku},
      sku,
      stockQty: 10,
    })),
  });

  const cancelled = new Set<string>();
  for (const step of steps) {
    if ('command' in step) {
      const order = (await orders())[step.on];
      const input = {
        id: order?.id,
        override: true,
        lineId: order?.lines[0].id,
        variantId: (await variants())[0].id,
      };
      await (order && run(step.command, input))?.catch(error =>
        expect(error).toBeInstanceOf(Refusal),
      );
    } else {
      await write(context => importOrder(context, source, step));
      expect(
        await write(context => importOrder(context, source, step)),
      ).toEqual([]);
    }

    const all = await orders();
    expect(new Set(all.map(order => order.externalId)).size).toBe(all.length);
    for (const {id, status, lines, grandTotal} of all) {
      expect(toCents(grandTotal)).toBe(
        sumBy(lines, each => toCents(each.gross!)),
      );
      expect(cancelled.has(id) && status !== 'cancelled').toBe(false);
      if (status === 'cancelled') cancelled.add(id);
    }
    for (const {id, stockQty, reservedQty} of await variants()) {
      const qtyOn = (status: string) =>
        sumBy(
          all
            .filter(order => order.status === status)
            .flatMap(order => order.lines),
          each => (each.variantId === id ? Number(each.qty) : 0),
        );
      expect([Number(stockQty), Number(reservedQty)]).toEqual([
        10 - qtyOn('shipped'),
        qtyOn('confirmed'),
      ]);
    }
  }
}

test('whatever a marketplace reports, in any order, stock and totals stay true and a repeat changes nothing', async () => {
  const steps = fc.array(fc.oneof(report, report, deed), {
    maxLength: 25,
    size: 'max',
  });
  await fc.assert(fc.asyncProperty(steps, play), {seed: 7, numRuns: 300});
});
