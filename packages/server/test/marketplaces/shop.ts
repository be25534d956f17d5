import {HepsiburadaStandIn, TrendyolStandIn} from '@erp/stand-ins';
import {expect, onTestFinished} from 'vitest';
import {TestServer} from '../support';

export const DAY = 86_400_000;
const PAUSE_MS = 30;

export const eventually = <Value>(read: () => Value) =>
  expect.poll(read, {timeout: 40_000, interval: 100});

export async function startStandIns() {
  // A timer may fire a millisecond early, so the stand-in asks for a little less.
  const trendyol = await new TrendyolStandIn(PAUSE_MS - 5).start();
  const hepsiburada = await new HepsiburadaStandIn().start();
  onTestFinished(async () => {
    await trendyol.close();
    await hepsiburada.close();
  });
  return {trendyol, hepsiburada};
}

/** A server of its own, both stand-ins, and a seller of T-shirts: 10 of TS-S and 10 of TS-M. */
export async function openShop(workspace = {}) {
  const {trendyol, hepsiburada} = await startStandIns();
  const server = await new TestServer().start({
    TRENDYOL_URL: trendyol.url,
    HEPSIBURADA_ORDERS_URL: hepsiburada.url,
    HEPSIBURADA_LISTINGS_URL: hepsiburada.url,
    MARKETPLACE_PAUSE_MS: String(PAUSE_MS),
  });
  onTestFinished(() => server.remove());
  const owner = await server.owner(workspace);
  const [small, medium] = (await owner.addProduct()).variants;

  async function connect(standIn: {connection: object}) {
    const {id} = await owner.post('/integrations', standIn.connection);
    const route = `/integrations/${id}`;
    return {
      id,
      route,
      sync: () => owner.post(`${route}/sync`),
      read: () => owner.get(route),
    };
  }

  const orders = async () =>
    (await owner.list('orders')).sort((a, b) =>
      a.number.localeCompare(b.number),
    );
  return {
    server,
    owner,
    trendyol,
    hepsiburada,
    small,
    medium,
    connect,
    orders,
    statuses: async () => (await orders()).map(order => order.status),
    stock: (variant = small) => owner.stockOf(variant),
    adjust: (qty: number, variant = small) =>
      owner.post('/stock-movements', {
        variantId: variant.id,
        qty,
        note: 'count',
      }),
  };
}
