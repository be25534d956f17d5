import {expectStatus, expectStock, shop} from '../orders/scene';
import {button, expect, field, test} from '../support';
import {
  attentionBand,
  goOffline,
  goOnline,
  openContact,
  savePhone,
  textOn,
  typePhone,
} from './device';

const sheetOn = page =>
  page.getByRole('dialog').filter({hasText: 'Changed by someone else'});

for (const [choice, phone] of [
  ['Keep mine', '0532 111'],
  ['Take theirs', '0212 999'],
])
  test(`a conflict shows both sides, and "${choice}" settles it`, async ({
    api,
    app,
  }) => {
    const contact = await api.addContact({email: 'same@example.com'});
    const route = `/contacts/${contact.id}`;
    await openContact(app, contact);
    await goOffline(app);
    await savePhone(app, '0532 111');
    await api.patch(route, {baseVersion: 1, phone: '0212 999', city: 'İzmir'});
    await goOnline(app);

    const sheet = sheetOn(app);
    await expect(sheet.getByRole('group')).toHaveText([
      /Phone0532 1110212 999/,
      /CityEmptyİzmir/,
    ]);
    await button(sheet, choice).click();
    await expect(attentionBand(app)).toBeHidden();
    await expect(textOn(app, phone)).toBeVisible();
    await expect
      .poll(() => api.get(route))
      .toMatchObject({phone, city: 'İzmir'});
  });

test('a colleague’s edit leaves an open form alone, and is asked about on saving', async ({
  api,
  app,
}) => {
  const contact = await api.addContact();
  const route = `/contacts/${contact.id}`;
  await openContact(app, contact);
  await typePhone(app, '0532 111');
  await api.patch(route, {baseVersion: 1, name: 'Deniz Gıda'});
  // The detail under the form follows.
  await expect(app.getByText('Deniz Gıda').first()).toBeAttached();
  await expect(field(app, 'Name')).toHaveValue('Deniz Market');

  await button(app, 'Save').click();
  await button(sheetOn(app), 'Keep mine').click();
  await expect
    .poll(() => api.get(route))
    .toMatchObject({phone: '0532 111', name: 'Deniz Gıda'});
});

test('two users sell the last unit, one of them offline', async ({
  api,
  app,
  openDevice,
}) => {
  const {small, order} = await shop(api, 1);
  const [mine, theirs] = [await order([[small, 1]]), await order([[small, 1]])];
  const colleague = await openDevice(await api.addMember('sales'));
  await app.goto(`/orders/${mine.id}`);
  await expectStatus(app, 'Draft');
  await goOffline(app);
  await button(app, 'Confirm').click();
  await expectStatus(app, 'Confirmed');

  await colleague.goto(`${api.serverUrl}/orders/${theirs.id}`);
  await button(colleague, 'Confirm').click();
  await expectStock(api, small, '1 / 1');
  await colleague.goto(`${api.serverUrl}/orders/${mine.id}`);

  await goOnline(app);
  await expectStatus(app, 'Draft');
  await attentionBand(app).click();
  const card = app.getByTestId('refused-change');
  await expect(card).toContainText('T-shirt (S): 1 wanted, 0 available');
  await expectStock(api, small, '1 / 1');

  await button(card, 'Override').click();
  await expectStock(api, small, '1 / 2');
  await expect(attentionBand(app)).toBeHidden();
  await expectStatus(colleague, 'Confirmed');
});

async function takeSkuMeanwhile(api, app) {
  await app.goto('/products');
  await goOffline(app);
  await app.goto('/products/edit');
  await field(app, 'Name').fill('Cup');
  await field(app, 'SKU').fill('CUP');
  await field(app, 'Sale price').fill('40');
  await button(app, 'Save').click();
  await expect(textOn(app, '1 change pending')).toBeVisible();
  await api.addProduct({name: 'Trophy', sku: 'CUP', variants: []});
  await goOnline(app);
  await attentionBand(app).click();
}

test('a SKU that was taken meanwhile is fixed without typing the product again', async ({
  api,
  app,
}) => {
  await takeSkuMeanwhile(api, app);
  await button(app, 'Fix').click();
  await field(app.getByRole('dialog'), 'SKU').fill('CUP-2');
  await button(app, 'Send again').click();
  await expect
    .poll(() => api.list('products'))
    .toMatchObject([
      {name: 'Trophy'},
      {
        name: 'Cup',
        sku: 'CUP-2',
        salePrice: '40.00',
        variants: [{sku: 'CUP-2'}],
      },
    ]);
});

test('a refused change outlasts a reload, and is discarded only after a question', async ({
  api,
  app,
}) => {
  await takeSkuMeanwhile(api, app);
  await app.reload();
  await button(app, 'Discard').click();
  await button(app.getByRole('dialog'), 'Discard').click();
  await expect(textOn(app, 'Everything is saved on the server.')).toBeVisible();
  expect(await api.list('products')).toHaveLength(1);
});
