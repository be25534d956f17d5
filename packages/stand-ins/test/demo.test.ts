import {isLowOnStock, liveItemsOf, localMoment} from '@erp/domain';
import {uniq} from 'es-toolkit';
import {expect, onTestFinished, test} from 'vitest';
import {ApiUser} from '../../server/test/support/api-user';
import {startDemo} from '../src/demo';

test('the demo has a month of business, and its three stand-ins answer', async () => {
  // Settings of the real product must not reach it.
  const demo = await startDemo({
    PORT: '0',
    DATABASE_URL: 'postgres://127.0.0.1:1/real',
  });
  onTestFinished(() => demo.close());
  const api = new ApiUser(demo.url);
  Object.assign(
    api,
    await api.post('/auth/login', {email: demo.email, password: demo.password}),
  );
  [api.workspace] = await api.list('workspaces');
  expect(api.workspace.demo).toBe(true);

  const orders = await api.list('orders');
  const kinds = (records, name) =>
    uniq(records.map(record => record[name])).sort();
  expect(kinds(orders, 'channel')).toEqual([
    'direct',
    'marketplaceA',
    'marketplaceB',
  ]);
  expect(kinds(orders, 'status')).toEqual([
    'cancelled',
    'confirmed',
    'draft',
    'invoiced',
    'shipped',
  ]);
  expect(kinds(orders, 'date').length).toBeGreaterThanOrEqual(30);
  expect(kinds(orders, 'date').at(-1)).toBe(
    localMoment(new Date(), 'Europe/Istanbul').date,
  );
  expect(orders.filter(order => order.needsMapping)).toHaveLength(1);
  expect(kinds(await api.list('invoices'), 'status')).toEqual([
    'issued',
    'paid',
    'partially_paid',
  ]);
  expect(
    (await api.list('products')).flatMap(liveItemsOf).some(isLowOnStock),
  ).toBe(true);
  await expect
    .poll(async () => kinds(await api.list('invoices'), 'eStatus'), {
      timeout: 60_000,
    })
    .toEqual(['accepted', 'none']);

  for (const {id} of await api.list('integrations')) {
    expect(await api.post(`/integrations/${id}/sync`)).toMatchObject({
      enabled: true,
      lastError: null,
    });
  }
  expect(await api.list('orders')).toHaveLength(orders.length + 2);
}, 180_000);
