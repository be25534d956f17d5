import {openReview} from '@erp/domain';
import {countBy, range, uniq} from 'es-toolkit';
import {expect, test} from 'vitest';
import {systemActor} from '../../src';
import {eventually, openFullShop} from './shop';

const ORDERS = 24;

function dice(seed: number) {
  return () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;
}

test(
  'with lost replies, 429s and restarts, each order, invoice, write-back and return is there once',
  {timeout: 240_000},
  async () => {
    const {
      server,
      owner,
      trendyol,
      hepsiburada,
      gateway,
      sync,
      orders,
      dispatch,
      adjust,
      stock,
    } = await openFullShop();
    await adjust(90);
    const sales = range(ORDERS / 2).map(() => ({
      parcel: trendyol.sell({lines: [{sku: 'TS-S'}]}),
      lines: hepsiburada.sell({lines: [{sku: 'TS-S', qty: 2}]}),
    }));
    const roll = dice(1923);
    const faults = ['loseReply', 'loseReply', 'drop', 429, 429, 503] as const;
    trendyol.weather = hepsiburada.weather = ({method}) => {
      const status = faults[Math.floor(roll() * (method === 'GET' ? 120 : 14))];
      return status && {status};
    };
    gateway.fail('send', 'loseReply', 9);
    gateway.fail('status', {status: 429}, 9);
    /** Polls with the jobs' back-off cut short. */
    const settled = read =>
      expect.poll(
        async () => {
          await server.platform.database.db
            .updateTable('jobs')
            .set({run_at: 0})
            .where('kind', 'like', 'writeBack%')
            .execute();
          return read();
        },
        {timeout: 120_000, interval: 200},
      );

    await settled(async () => (await sync()).length).toBe(ORDERS);
    const all = await orders();
    await owner.post('/orders/start-packing', {
      ids: all.slice(0, 16).map(({id}) => id),
      waitSeconds: 0,
    });
    for (const [at, order] of all.entries()) {
      await dispatch(order);
      if (at % 6 === 1) {
        await server.restart();
      }
    }
    await settled(async () => {
      const failed = (await owner.list('invoices')).filter(
        ({eStatus}) => eStatus === 'failed',
      );
      await Promise.all(failed.map(({orderId}) => dispatch({id: orderId})));
      const tasks = (await sync()).flatMap(order =>
        Object.values<any>(order.marketplace.writeBack ?? {}),
      );
      return countBy(tasks, task => task.state);
    }).toEqual({done: (ORDERS / 2) * 5});

    expect([...trendyol.effects, ...hepsiburada.effects].sort()).toEqual(
      sales
        .flatMap(({parcel, lines}) => [
          ...['Picking', 'Invoiced', 'InvoiceFile'].map(
            deed => `${deed} ${parcel.shipmentPackageId}`,
          ),
          ...['Packaged', 'InvoiceLink'].map(
            deed => `${deed} ${lines[0].orderNumber}`,
          ),
        ])
        .sort(),
    );
    const counts = [...gateway.documents.values()].map(({number}) =>
      Number(number.slice(7)),
    );
    expect(counts.sort((a, b) => a - b)).toEqual(range(1, ORDERS + 1));
    expect(await owner.list('invoices')).toHaveLength(ORDERS);
    expect([
      uniq((await orders()).map(order => order.status)),
      await stock(),
    ]).toEqual([['invoiced'], '64 / 0']);

    for (const {parcel, lines} of sales.slice(0, 4)) {
      trendyol.claim(parcel);
      hepsiburada.claim(lines[0]);
    }
    for (const round of range(2)) {
      await settled(() => sync().then(() => owner.list('claims'))).toHaveLength(
        8,
      );
      for (const {id} of await owner.list('claims')) {
        expect(
          (await owner.attempt('POST', `/claims/${id}/receive`, {})).status,
        ).toBe(round ? 422 : 200);
      }
      await server.restart();
    }
    expect([(await owner.list('returns')).length, await stock()]).toEqual([
      8,
      '76 / 0',
    ]);
  },
);

test('a restored workspace tells no marketplace anything before its review', async () => {
  const {server, owner, trendyol, ty, sync} = await openFullShop();
  trendyol.sell({lines: [{sku: 'TS-S'}]});
  const [{id, workspaceId}] = await sync();
  await server.platform.writer.write(
    {workspaceId, actor: systemActor('Restore')},
    unit => openReview(unit, {cause: 'restore', backupAt: null}),
  );
  await owner.post(`/orders/${id}/ship`);
  expect(
    (await owner.attempt('POST', `${ty.route}/listings/read`, {})).status,
  ).toBe(422);
  const job = () =>
    server.platform.database.reader
      .selectFrom('jobs')
      .select('run_at')
      .where('kind', 'like', 'writeBack%')
      .executeTakeFirst();
  await eventually(async () => Number((await job())?.run_at)).toBeGreaterThan(
    Date.now() + 60_000,
  );
  expect(trendyol.effects).toEqual([]);
  await owner.post('/restore-review/finish', {withoutGateway: true});
  await eventually(() => trendyol.effects).toHaveLength(1);
});
