import {sumBy} from 'es-toolkit';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {openShop} from './catalog/shop';

const price = fc.integer({min: 0, max: 20_000}).map(cents => cents / 100);
const steps = fc.array(
  fc.record({
    kind: fc.constantFrom('buy', 'buy', 'sell', 'undo', 'correct', 'count'),
    qty: fc.integer({min: 1, max: 30}),
    unitPrice: price,
    which: fc.nat(),
  }),
  {maxLength: 14, size: 'max'},
);

const scaled = (money: number | string) => Math.round(Number(money) * 10_000);

/** The slow, plain way: the whole history again, in whole ten-thousandths. */
function trueCost(opening: number, purchasePrice: number | null, history) {
  const standIn = purchasePrice === null ? null : scaled(purchasePrice);
  const levels = [opening];
  const cameInAt: number[] = [];
  const eachOf = new Map<object, number | null>();
  let average: number | null = null;
  for (const event of history) {
    const {kind, qty, target} = event;
    const onHand = levels.at(-1)!;
    const cost = average ?? standIn;
    const comeIn = (units: number, each: number) => {
      const blends = onHand > 0 && cost !== null;
      cameInAt.push(each, ...(blends && average === null ? [cost] : []));
      average = blends
        ? Math.round((onHand * cost + units * each) / (onHand + units))
        : each;
    };
    const was = eachOf.get(target) ?? null;
    let change = 0;
    if (kind === 'count') {
      change = qty - onHand;
    } else if (kind === 'sell') {
      eachOf.set(event, cost);
      change = -qty;
    } else if (kind === 'buy') {
      eachOf.set(event, scaled(event.unitPrice));
      comeIn(qty, scaled(event.unitPrice));
      change = qty;
    } else if (kind === 'correct') {
      const now = scaled(event.unitPrice);
      const left = Math.min(
        target.qty,
        ...levels.slice(history.indexOf(target) + 1),
      );
      eachOf.set(target, now);
      cameInAt.push(now);
      if (left > 0) {
        const corrected = average! + ((now - was!) * left) / onHand;
        average = corrected < 0 ? Math.min(...cameInAt) : Math.round(corrected);
      }
    } else if (target.kind === 'sell') {
      if (was !== null && (average !== null || was !== standIn))
        comeIn(target.qty, was);
      change = target.qty;
    } else {
      change = -target.qty;
      const value = onHand * average! - target.qty * was!;
      const left = onHand + change;
      const [low, high] = [Math.min(...cameInAt), Math.max(...cameInAt)];
      if (
        left > 0 &&
        value >= low * left - onHand &&
        value <= high * left + onHand
      )
        average = Math.min(high, Math.max(low, Math.round(value / left)));
    }
    levels.push(onHand + change);
  }
  return average;
}

async function shopWith(stockQty: number, purchasePrice: number | null) {
  const shop = openShop();
  const {variants} = await shop.run('createProduct', {
    name: 'Kupa',
    sku: 'K',
    unit: 'piece',
    salePrice: 10,
    purchasePrice,
    variants: [{sku: 'K', stockQty}],
  });
  const variantId = variants[0].id;
  const contact = await shop.run('createContact', {type: 'both', name: 'Mavi'});
  async function trade(kind: string, qty: number, more = {}, unitPrice = 1) {
    const lines = [{variantId, qty, unitPrice}];
    const {id} = await shop.run('createOrder', {
      kind,
      contactId: contact.id,
      lines,
    });
    await shop.run('confirmOrder', {id, override: true});
    const step = kind === 'sales' ? 'shipOrder' : 'receiveOrder';
    return shop.run(step, {id, override: true, ...more});
  }
  const variant = async () =>
    (await shop.records.get('variants', [variantId]))[0];
  return {...shop, variantId, trade, variant};
}

test('the average cost equals a recalculation from the whole history, after every step', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.nat(20),
      fc.option(price),
      steps,
      async (opening, purchasePrice, all) => {
        const shop = await shopWith(opening, purchasePrice);
        const history: any[] = [];
        for (const {kind, qty, unitPrice, which} of all) {
          shop.waitAMinute();
          const standing = history.filter(
            each => each.order && (kind === 'undo' || each.kind === 'buy'),
          );
          const target = standing[which % standing.length];
          const event: any = {kind, qty, unitPrice, target};
          if (kind === 'buy' || kind === 'sell') {
            event.order = await shop.trade(
              kind === 'buy' ? 'purchase' : 'sales',
              qty,
              {},
              unitPrice,
            );
          } else if (kind === 'count') {
            await shop.run('adjustStock', {
              variantId: shop.variantId,
              countedQty: qty,
            });
          } else if (!target) {
            continue;
          } else if (kind === 'undo') {
            await shop.run('cancelOrder', {
              id: target.order.id,
              override: true,
            });
            target.order = null;
          } else {
            const {id, version: baseVersion} = target.order;
            target.order = await shop.run('updateOrder', {
              id,
              baseVersion,
              lines: [{unitPrice}],
            });
          }
          history.push(event);
          const {averageCost} = await shop.variant();
          expect(averageCost && scaled(averageCost)).toBe(
            trueCost(opening, purchasePrice, history),
          );
        }
      },
    ),
    {seed: 20, numRuns: 300},
  );
});

const reports = fc.uniqueArray(
  fc.record({
    kind: fc.constantFrom(
      'find',
      'find',
      'recount',
      'clear',
      'sales',
      'purchase',
    ),
    qty: fc.integer({min: 1, max: 9}),
    minute: fc.integer({min: 10, max: 40}),
  }),
  {maxLength: 10, size: 'max', selector: report => report.minute},
);

test('a posted count gives the same stock in whatever order its entries and the sales were reported', async () => {
  await fc.assert(
    fc.asyncProperty(reports, async all => {
      const shop = await shopWith(20, 60);
      const {id} = await shop.run('startStockCount', {});
      for (const {kind, qty, minute} of all) {
        const at = `2027-01-06T08:${minute}:00Z`;
        const entry = {
          find: {qty},
          recount: {countedQty: qty},
          clear: {countedQty: null},
        }[kind];
        await (entry
          ? shop.run('enterCount', {
              id,
              at,
              lines: [{variantId: shop.variantId, ...entry}],
            })
          : shop.trade(kind, qty, {at}));
      }

      let counted: number | null = null;
      let moved: typeof all = [];
      for (const report of all.toSorted((a, b) => a.minute - b.minute)) {
        const {kind, qty} = report;
        if (kind === 'sales' || kind === 'purchase') {
          moved.push(report);
        } else {
          counted = {find: (counted ?? 0) + qty, recount: qty, clear: null}[
            kind
          ];
          moved = [];
        }
      }
      const posting = shop.run('postStockCount', {id});
      if (counted === null) {
        await expect(posting).rejects.toThrow();
        return;
      }
      await posting;
      expect(Number((await shop.variant()).stockQty)).toBe(
        counted +
          sumBy(moved, ({kind, qty}) => (kind === 'sales' ? -qty : qty)),
      );
    }),
    {seed: 20, numRuns: 200},
  );
});
