// Several users act at random, at the same time, through the real API. A model
// is fed only the answers that said yes, and the server must agree with it.
import {accepting} from '@erp/domain';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {checkBooks} from '../src/operations/check';
import {serverForFile, type ApiUser} from './support';

const server = serverForFile();
const OPENING_STOCK = 12;
const STEPS = 75;

const choices = fc.record({
  kind: fc.constantFrom(
    ...([
      'create',
      'create',
      'advance',
      'advance',
      'advance',
      'advance',
      'advance',
    ] as const),
    ...([
      'shipPart',
      'edit',
      'cancel',
      'cancelInvoice',
      'pay',
      'adjust',
      'count',
      'return',
      'return',
      'cancelReturn',
    ] as const),
  ),
  pick: fc.nat(1000),
  override: fc.boolean(),
  /** How long the report was on its way. */
  lateMs: fc.constantFrom(0, 0, 50, 60_000),
  twice: fc.boolean(),
  lines: fc.array(
    fc.record({variant: fc.nat(1), qty: fc.integer({min: 1, max: 5})}),
    {minLength: 1, maxLength: 3},
  ),
});

async function scene() {
  const owner = await server.owner();
  const users = [
    owner,
    ...(await Promise.all(
      ['owner', 'sales', 'purchasing'].map(role => owner.addMember(role)),
    )),
  ];
  const contact = await owner.addContact({type: 'both'});
  const product = await owner.addProduct({
    stockQty: OPENING_STOCK,
    purchasePrice: 40,
  });
  return {
    owner,
    users,
    contactId: contact.id,
    variantIds: product.variants.map(({id}) => id),
  };
}

const sum = (values: Array<string | number>) =>
  values.reduce<number>((total, value) => total + Number(value), 0);

async function playAndCheck(seed: number) {
  const {owner, users, contactId, variantIds} = await scene();
  const orders = new Map();
  const adjustments: Array<{variantId: string; qty: string}> = [];
  const issued = new Set<string>();
  const paid = [];
  const overrides: Array<{taken: number; seen: number}> = [];
  const counts = [];
  const returns = new Map();
  const undone = new Set<string>();
  const refusals = new Set<string>();
  const learn = order =>
    order.version > (orders.get(order.id)?.version ?? 0) &&
    orders.set(order.id, order);

  async function act(user: ApiUser, step, key: string) {
    const send = async (method: string, route: string, body) => {
      const round = body.acceptedShortages ? 'again' : '';
      const attempt = () =>
        user.attempt(method, route, body, {'idempotency-key': key + round});
      const replies = await Promise.all(
        step.twice ? [attempt(), attempt()] : [attempt()],
      );
      expect(replies.filter(({status}) => status >= 500)).toEqual([]);
      replies.forEach(
        ({body: answer}) => answer.code && refusals.add(answer.code),
      );
      const answer = (replies.find(({status}) => status < 300) ?? replies[0])
        .body;
      // The user accepts what was shown, while colleagues go on selling.
      if (answer.canOverride && !round) {
        const seen = accepting(answer.shortages);
        const overridden = await send(method, route, {...body, ...seen});
        if (route.endsWith('/confirm'))
          for (const {variantId, qty} of overridden?.overriddenShortages ?? [])
            overrides.push({
              taken: Number(qty),
              seen: Number(
                seen.acceptedShortages.find(
                  each => each.variantId === variantId,
                )?.qty ?? 0,
              ),
            });
        return overridden;
      }
      return answer.code ? undefined : answer;
    };
    const {override, pick} = step;
    const at = step.lateMs
      ? new Date(Date.now() - step.lateMs).toISOString()
      : undefined;
    const lines = step.lines.map(({variant, qty}) => ({
      variantId: variantIds[variant],
      qty,
    }));
    const recent = [...orders.values()]
      .filter(({status}) => status !== 'cancelled')
      .slice(-4);
    const order = recent[pick % recent.length];

    if (step.kind === 'count') {
      const count = await send('POST', '/stock-movements', {
        variantId: lines[0].variantId,
        countedQty: pick % 9,
        at,
      });
      return count && counts.push(count);
    }
    if (step.kind === 'adjust') {
      const change = {
        variantId: lines[0].variantId,
        qty: lines[0].qty * (override ? 1 : -1),
        note: 'Sayım',
        at,
      };
      if (await send('POST', '/stock-movements', change))
        adjustments.push({...change, qty: String(change.qty)});
      return;
    }
    if (step.kind === 'create' || !order) {
      const created = await send('POST', '/orders', {
        kind: pick % 4 ? 'sales' : 'purchase',
        contactId,
        lines,
      });
      return created && learn(created);
    }
    const route = `/orders/${order.id}`;
    if (step.kind === 'return') {
      const outcome = await send('POST', `${route}/return`, {
        lines: [
          {id: order.lines[0].id, qty: pick % 2 ? 1 : order.lines[0].qty},
        ],
        override,
        at,
      });
      if (outcome?.return) returns.set(outcome.return.id, outcome.return);
    } else if (step.kind === 'cancelReturn') {
      const made = [...returns.values()][pick % (2 * returns.size)];
      if (
        made &&
        (await send('POST', `/returns/${made.id}/cancel`, {override, at}))
      ) {
        undone.add(made.id);
        learn(await user.get(`/orders/${made.orderId}`));
      }
    } else if (order.invoiceId && step.kind === 'cancelInvoice') {
      await send('POST', `/invoices/${order.invoiceId}/cancel`, {});
    } else if (order.invoiceId) {
      const payment = {amount: 150, method: 'cash'};
      if (await send('POST', `/invoices/${order.invoiceId}/payments`, payment))
        paid.push({...payment, kind: order.kind});
    } else if (step.kind === 'edit') {
      await send('PATCH', route, {baseVersion: order.version, lines, override});
    } else if (step.kind === 'cancel') {
      await send('POST', `${route}/cancel`, {override, at});
    } else if (step.kind === 'shipPart' && order.status === 'confirmed') {
      const shipped = await send('POST', `${route}/ship`, {
        override,
        at,
        lines: [{id: order.lines[0].id, qty: '0.5'}],
      });
      if (shipped?.backorderId)
        learn(await user.get(`/orders/${shipped.backorderId}`));
    } else if (['shipped', 'received'].includes(order.status)) {
      const invoice = await send('POST', '/invoices', {
        orderId: order.id,
        issue: true,
      });
      if (invoice) issued.add(invoice.number);
    } else {
      const fulfil = order.kind === 'sales' ? 'ship' : 'receive';
      await send(
        'POST',
        `${route}/${order.status === 'draft' ? 'confirm' : fulfil}`,
        {override, at},
      );
    }
    learn(await user.get(route));
  }

  await Promise.all(
    users.map(async (user, number) => {
      const steps = fc.sample(choices, {
        seed: seed * 100 + number,
        numRuns: STEPS,
        unbiased: true,
      });
      for (const [index, step] of steps.entries())
        await act(user, step, String(index));
    }),
  );

  const [{variants}] = await owner.list('products');
  const movements = await owner.list('stock-movements');
  const invoices = await owner.list('invoices');
  expect(
    new Map((await owner.list('orders')).map(order => [order.id, order])),
  ).toEqual(orders);

  const standing = [...returns.values()].filter(({id}) => !undone.has(id));
  const returned = (kind: string) =>
    standing.filter(each => each.kind === kind).flatMap(each => each.lines);
  for (const {id, stockQty, reservedQty} of variants) {
    const own = (rows: Array<{variantId: string; qty: string}>) =>
      sum(rows.filter(row => row.variantId === id).map(row => row.qty));
    const onOrders = (kind: string, ...statuses: string[]) =>
      own(
        [...orders.values()]
          .filter(
            order => order.kind === kind && statuses.includes(order.status),
          )
          .flatMap(order => order.lines),
      );
    expect(Number(reservedQty)).toBe(onOrders('sales', 'confirmed'));
    expect(Number(stockQty)).toBe(own(movements));
    const moved = movements.filter(each => !each.countedQty && !each.offsetOf);
    const latest = movements
      .filter(
        each =>
          each.variantId === id && counts.some(count => count.id === each.id),
      )
      .sort((one, other) => one.at.localeCompare(other.at))
      .pop() ?? {countedQty: OPENING_STOCK, at: ''};
    expect(Number(stockQty)).toBe(
      Number(latest.countedQty) +
        own(moved.filter(each => !each.opening && each.at > latest.at)),
    );
    expect(own(moved)).toBe(
      OPENING_STOCK +
        own(adjustments) +
        own(returned('sales')) -
        own(returned('purchase')) +
        onOrders('purchase', 'received', 'invoiced') -
        onOrders('sales', 'shipped', 'invoiced'),
    );
  }
  expect(new Set(invoices.map(invoice => invoice.number))).toEqual(issued);
  for (const kind of ['sales', 'purchase']) {
    const counts = invoices
      .filter(invoice => invoice.kind === kind)
      .map(({number}) => Number(number.slice(-6)));
    expect(counts.sort((a, b) => a - b)).toEqual(
      counts.map((_, index) => index + 1),
    );
  }
  for (const order of orders.values()) {
    const live = invoices.filter(
      ({orderId, status}) => orderId === order.id && status !== 'cancelled',
    );
    expect(live.map(invoice => invoice.grandTotal)).toEqual(
      order.status === 'invoiced' ? [order.grandTotal] : [],
    );
  }
  const billed = invoices.filter(({status}) => status !== 'cancelled');
  const owed = (rows, key: string) =>
    sum(rows.map(row => (row.kind === 'sales' ? row[key] : -row[key])));
  expect(
    Number((await owner.get(`/contacts/${contactId}/statement`)).closing),
  ).toBeCloseTo(
    owed(billed, 'grandTotal') -
      owed(standing, 'grandTotal') -
      owed(paid, 'amount'),
  );
  expect(
    invoices.filter(
      invoice => Number(invoice.paidAmount) > Number(invoice.grandTotal),
    ),
  ).toEqual([]);

  expect(overrides.filter(({taken, seen}) => taken > seen)).toEqual([]);

  return {
    overrides: overrides.length,
    offsets: movements.filter(each => each.offsetOf).length,
    invoices: issued.size,
    returns: returns.size,
    refusals: [...refusals],
  };
}

test('random users at the same time leave stock and money right', async () => {
  const runs = [];
  for (const seed of [1, 2, 3, 4]) runs.push(await playAndCheck(seed));
  expect((await checkBooks(server.platform.database)).faults).toEqual([]);
  // The runs are worth something only if they got this far.
  expect(sum(runs.map(run => run.invoices))).toBeGreaterThan(4);
  expect(sum(runs.map(run => run.returns))).toBeGreaterThan(0);
  expect(sum(runs.map(run => run.overrides))).toBeGreaterThan(0);
  expect(sum(runs.map(run => run.offsets))).toBeGreaterThan(0);
  expect(runs.flatMap(run => run.refusals)).toEqual(
    expect.arrayContaining(['INSUFFICIENT_STOCK', 'FORBIDDEN']),
  );
}, 240_000);
