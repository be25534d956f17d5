import {PROFILE} from '../../packages/server/test/support/e-invoice-scene';
import {expectStatus, expectStock, shop, shown} from '../orders/scene';
import {button, expect, field, inSheet, sheet, signIn, test} from '../support';
import {seriousFaults} from '../support/axe';
import {attentionBand, draftMugs, goOffline, goOnline, textOn} from './device';

test('the e-invoice profile and the workspace’s details offer Keep mine and Take theirs', async ({
  api,
  page: app,
}) => {
  await api.put('/einvoice-profile', PROFILE);
  await signIn(app, api);
  await app.goto('/settings/e-invoice');
  await field(app, 'Tax office').fill('Merter');
  await api.put('/einvoice-profile', {...PROFILE, city: 'Bursa'});
  await button(app, 'Save').click();
  await expect(sheet(app).getByRole('group')).toHaveText([
    /Tax officeMerterGüngören/,
    /CityİstanbulBursa/,
  ]);
  await inSheet(app, 'Keep mine').click();
  await expect
    .poll(() => api.get('/einvoice-profile'))
    .toMatchObject({taxOffice: 'Merter', city: 'Bursa'});
  await expect(field(app, 'Tax office')).toBeHidden();

  await app.goto('/settings/workspace');
  const name = app.getByRole('textbox', {name: 'Company name'});
  await name.fill('Mine Ltd');
  await api.patch(`/workspaces/${api.workspace.id}`, {
    baseVersion: 1,
    name: 'Theirs Ltd',
  });
  await button(app, 'Save').click();
  await expect(sheet(app).getByRole('group')).toHaveText([
    /NameMine LtdTheirs Ltd/,
  ]);
  await inSheet(app, 'Take theirs').click();
  await expect(name).toBeHidden();
  expect(await api.list('workspaces')).toMatchObject([{name: 'Theirs Ltd'}]);
});

test('an offline edit of an order that was shipped meanwhile keeps its price, and the rest on a new order', async ({
  api,
  app,
}) => {
  const {small, order} = await shop(api);
  const {id} = await order([[small, 2]], ['confirm']);
  await app.goto(`/orders/edit?id=${id}`);
  await field(app, 'Quantity: T-shirt (S)').fill('5');
  await field(app, /price: T-shirt/i).fill('80');
  await goOffline(app);
  await button(app, /^Save/).click();
  await expectStatus(app, 'Confirmed');
  await api.post(`/orders/${id}/ship`);
  await goOnline(app);

  await expect(sheet(app).getByRole('group')).toHaveText([
    /Unit price.*80.*100/,
    /Quantity52Yours can no longer be saved/,
    /StatusConfirmedShipped/,
  ]);
  expect(await seriousFaults(app, 'conflict')).toEqual([]);
  await inSheet(app, 'Keep mine').click();
  await expectStatus(app, 'Draft');
  await expect(attentionBand(app)).toBeHidden();
  await expect
    .poll(() => api.list('orders'))
    .toMatchObject([
      {status: 'draft', lines: [{qty: '3', unitPrice: '80.00'}]},
      {status: 'shipped', lines: [{qty: '2', unitPrice: '80.00'}]},
    ]);
});

test('packing names a colleague’s change, and keeps its counts for the packer’s return', async ({
  api,
  app,
}) => {
  const {small, mug, order} = await shop(api);
  const {id, lines} = await order(
    [
      [small, 3],
      [mug, 1],
    ],
    ['confirm'],
  );
  await app.goto(`/orders/${id}`);
  await button(app, 'Ship part').click();
  await button(app, 'Pack all').click();
  await api.patch(`/orders/${id}`, {
    baseVersion: 2,
    lines: [{id: lines[0].id, qty: 5}],
  });
  const notice = shown(app, 'goods-changed');
  await expect(notice).toContainText('T-shirt (S): now 5, was 3');

  await app.goBack();
  await expectStatus(app, 'Confirmed');
  await app.reload();
  await button(app, 'Ship part').click();
  await expect(field(app, 'To ship: T-shirt (S)')).toHaveValue('3');
  await expect(notice).toContainText('Mug: removed');
  await button(notice, 'Got it').click();
  await expect(notice).toBeHidden();
  await button(app, 'Ship packed').click();
  await expectStock(api, small, '7 / 2');
});

test('a removed member sees what was not sent, until they discard it', async ({
  api,
  openDevice,
}) => {
  await shop(api);
  const app = await openDevice(await api.addMember('sales'));
  await app.goto(`${api.serverUrl}/products`);
  await expect(textOn(app, 'Mug')).toBeVisible();
  await goOffline(app);
  await draftMugs(app, 'Deniz Market', 3);
  const {id} = (await api.list('memberships')).find(m => m.role === 'sales');
  await api.delete(`/memberships/${id}`);
  await app.context().setOffline(false);
  await expect(textOn(app, '1 change of yours was not sent')).toBeVisible();

  await app.reload();
  await button(app, 'Review').click();
  await expect(shown(app, 'left-change')).toHaveText(
    /New order · Deniz Market[^]*Mug · Quantity: 3 · Unit price: ₺40.00/,
  );
  expect(await seriousFaults(app, 'not sent')).toEqual([]);
  await inSheet(app, 'Discard all').click();
  await expect(sheet(app)).toContainText('Discard these changes?');
  await inSheet(app, 'Discard all').click();
  await expect(app.getByText('was not sent')).toHaveCount(0);
});
