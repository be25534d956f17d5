import {DESKTOP, expect, field, test} from './support';

const card = (page, name) => page.getByRole('button', {name});
const onServer = api => expect.poll(() => api.list('contacts'));

async function chooseFromMenu(page, name) {
  await page.getByRole('button', {name: 'More actions'}).click();
  await page.getByRole('dialog').getByRole('button', {name}).click();
}

test('a contact is created, corrected, found in both lists and deleted', async ({
  app,
  api,
}) => {
  await app.getByRole('tab', {name: 'Contacts'}).click();
  await expect(app.getByText('No customers yet.')).toBeVisible();
  await app.getByRole('button', {name: 'New customer'}).first().click();

  await field(app, 'Tax number').fill('123');
  await app.getByRole('button', {name: 'Save'}).click();
  await expect(app.getByText('Required')).toBeVisible();
  await expect(app.getByText('Must be 10 or 11 digits')).toBeVisible();

  await field(app, 'Name').fill('Işık Tekstil');
  await app.getByRole('radio', {name: 'Both'}).click();
  await field(app, 'Tax number').fill('1234567891');
  await expect(app.getByText('The check digit does not match')).toBeVisible();
  await field(app, 'Tax office').fill('Kadıköy');
  await field(app, 'City').fill('İstanbul');
  await field(app, 'Payment terms').fill('30');
  await app.getByRole('button', {name: 'Save'}).click();
  await card(app, 'Details').click();
  await expect(app.getByText('30 days', {exact: true})).toBeVisible();

  await app.getByRole('button', {name: 'Edit'}).click();
  await field(app, 'Phone').fill('0532 111 22 33');
  await field(app, 'Tax office').fill('');
  await app.getByRole('button', {name: 'Save'}).click();
  await onServer(api).toMatchObject([
    {
      name: 'Işık Tekstil',
      type: 'both',
      phone: '0532 111 22 33',
      taxNumber: '1234567891',
      taxOffice: null,
      paymentTermsDays: 30,
    },
  ]);

  await app.getByRole('button', {name: 'Back'}).click();
  await expect(card(app, 'Işık Tekstil')).toBeVisible();
  await app.getByRole('radio', {name: 'Suppliers'}).click();
  await app.getByRole('searchbox').fill('nobody');
  await expect(app.getByText('Nothing matches')).toBeVisible();
  await app.getByRole('searchbox').fill('isik');
  await card(app, 'Işık Tekstil').click();

  await chooseFromMenu(app, 'Delete');
  await app.getByRole('dialog').getByRole('button', {name: 'Delete'}).click();
  await expect(app.getByText('Nothing matches')).toBeVisible();
  await onServer(api).toEqual([]);
});

test('a contact with history shows it, is archived instead of deleted, and comes back', async ({
  app,
  api,
}) => {
  const {id: contactId} = await api.addContact();
  const {variants} = await api.addProduct();
  const lines = [{variantId: variants[0].id, qty: 2}];
  const invoice = await api.addInvoice({contactId, lines});

  await app.getByRole('tab', {name: 'Contacts'}).click();
  await card(app, /Deniz Market.*₺240\.00/).click();
  await expect(app.getByTestId('balance')).toContainText('₺240.00Owes you');
  await app.getByRole('radio', {name: 'Orders'}).click();
  await expect(card(app, invoice.orderNumber)).toBeVisible();
  await app.getByRole('radio', {name: 'Invoices'}).click();
  await expect(card(app, invoice.number)).toBeVisible();

  await chooseFromMenu(app, 'Delete');
  await app.getByRole('dialog').getByRole('button', {name: 'Delete'}).click();
  await expect(app.getByText('This contact is archived')).toBeVisible();
  await expect(card(app, 'New sales order')).toBeHidden();
  await onServer(api).toMatchObject([{archived: true}]);

  await app.getByRole('button', {name: 'Back'}).click();
  await expect(app.getByText('No customers yet.')).toBeVisible();
  await app.getByRole('checkbox', {name: 'Archived'}).click();
  await card(app, 'Deniz Market').click();
  await app.getByRole('button', {name: 'Restore'}).click();
  await expect(card(app, 'New sales order')).toBeVisible();
  await onServer(api).toMatchObject([{archived: false}]);
});

test('a long name can be read in full', async ({app, api}) => {
  const name =
    'Karadenizoğulları Tekstil İthalat İhracat San. ve Tic. Ltd. Şti.';
  await app.goto(`/contacts/${(await api.addContact({name})).id}`);
  await card(app, 'Details').click();
  const isWhole = text => text.scrollWidth <= text.clientWidth;
  const inFacts = app.getByText(name).filter({visible: true}).nth(1);
  expect(await inFacts.evaluate(isWhole)).toBe(true);
});

test('a viewer reads contacts and is offered no change', async ({
  api,
  openDevice,
}) => {
  await api.addContact();
  const page = await openDevice(await api.addMember('viewer'));
  await page.getByRole('tab', {name: 'Contacts'}).click();
  await expect(card(page, 'Deniz Market')).toBeVisible();
  await expect(card(page, 'New customer')).toBeHidden();
  await card(page, 'Deniz Market').click();
  await expect(page.getByText('Nothing is owed')).toBeVisible();
  await expect(card(page, /Edit|More actions|New sales order/)).toHaveCount(0);
});

test.describe('at a desk', () => {
  test.use({viewport: DESKTOP});

  test('the picker chooses and creates customers from the keyboard', async ({
    app,
    api,
  }) => {
    await api.addContact({name: 'Ada Butik'});
    const {id: contactId} = await api.addContact({name: 'Zeytin Gıda'});
    await api.addOrder({contactId, lines: []});
    const picker = app.getByRole('dialog', {name: 'Choose a customer'});

    await app.goto('/orders/edit?kind=sales');
    await expect(card(picker, /Ada|Zeytin/)).toHaveText([/Zeytin/, /Ada/]);
    await app.keyboard.press('ArrowDown');
    await app.keyboard.press('Enter');
    await expect(picker).toBeHidden();
    await card(app, 'Ada Butik').click();

    await expect(picker.getByRole('searchbox')).toBeFocused();
    await app.keyboard.type('Yeni Moda');
    await app.keyboard.press('Enter');
    for (const name of ['Name', 'Phone', 'Tax number']) {
      await expect(field(app, name)).toBeFocused();
      await app.keyboard.press('Enter');
    }
    await expect(app.getByRole('dialog')).toHaveCount(0);
    await expect(card(app, 'Yeni Moda')).toBeVisible();
    await onServer(api).toContainEqual(
      expect.objectContaining({name: 'Yeni Moda', type: 'customer'}),
    );
  });
});
