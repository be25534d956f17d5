import {expect, onTestFinished, test, vi} from 'vitest';
import {deviceOf, expectSettled, serverForFile, shopOn} from './support';

const server = serverForFile();

test('counts and shipments keep their true order on devices whose clocks are slow', async () => {
  server.advanceMinutes(10);
  onTestFinished(() => server.advanceMinutes(-10));
  const {api, contact, small, device, draft} = await shopOn(server, {
    stockQty: 20,
  });
  const colleague = await deviceOf(api);
  // A device knows the server's time only to within an answer's delay, so a count takes a while.
  vi.useFakeTimers({toFake: ['Date'], shouldAdvanceTime: true});
  onTestFinished(() => void vi.useRealTimers());
  async function count(on, countedQty) {
    vi.setSystemTime(Date.now() + 20_000);
    await on.run('adjustStock', {variantId: small.id, countedQty});
    vi.setSystemTime(Date.now() + 20_000);
  }
  const shipOnServer = qty =>
    api.addOrder({contactId: contact.id, lines: [{variantId: small.id, qty}]}, [
      'confirm',
      'ship',
    ]);

  device.api.setOffline(true);
  await device.restart();
  await shipOnServer(3);
  await count(device, 17);
  await shipOnServer(2);
  device.api.setOffline(false);
  await expectSettled(device, api);
  expect(await api.stockOf(small)).toBe('15 / 0');

  // The shipment reaches the server after the count that saw it go.
  const {id} = await draft(5);
  await device.run('confirmOrder', {id});
  await device.run('shipOrder', {id});
  await count(colleague, 10);
  await expectSettled(colleague, api);
  await expectSettled(device, api);
  expect(await api.stockOf(small)).toBe('10 / 0');
});
