import {
  EInvoiceStandIn,
  HepsiburadaStandIn,
  TrendyolStandIn,
} from '@erp/stand-ins';
import {expect, onTestFinished} from 'vitest';
import {TestServer} from '../support';
import {PROFILE, SELLER_TAX_NUMBER} from '../support/e-invoice-scene';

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
export async function openShop(workspace = {}, settings = {}) {
  const {trendyol, hepsiburada} = await startStandIns();
  const server = await new TestServer().start({
    TRENDYOL_URL: trendyol.url,
    HEPSIBURADA_ORDERS_URL: hepsiburada.url,
    HEPSIBURADA_LISTINGS_URL: hepsiburada.url,
    MARKETPLACE_PAUSE_MS: String(PAUSE_MS),
    ...settings,
  });
  onTestFinished(() => server.remove());
  const owner = await server.owner(workspace);
  const [small, medium] = (await owner.addProduct()).variants;

  async function connect(standIn: {connection: object}, more = {}) {
    const {id} = await owner.post('/integrations', {
      ...standIn.connection,
      ...more,
    });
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

/** A shop with both marketplaces connected, an e-invoice gateway and a public address. */
export async function openFullShop() {
  const gateway = await EInvoiceStandIn.start();
  onTestFinished(() => gateway.close());
  const shop = await openShop(
    {taxNumber: SELLER_TAX_NUMBER},
    {EINVOICE_URL: gateway.url},
  );
  const {server, owner} = shop;
  await server.restart({PUBLIC_URL: server.url});
  await owner.put('/einvoice-profile', PROFILE);
  const ty = await shop.connect(shop.trendyol);
  const hb = await shop.connect(shop.hepsiburada);
  const read = ({id}) => owner.get(`/orders/${id}`);
  return {
    ...shop,
    gateway,
    ty,
    hb,
    read,
    async sync() {
      await ty.sync();
      await hb.sync();
      return shop.orders();
    },
    dispatch: ({id}) =>
      owner.post(`/orders/${id}/dispatch`, {sendEInvoice: true}),
    writeBacks: order => async () => (await read(order)).marketplace.writeBack,
  };
}
