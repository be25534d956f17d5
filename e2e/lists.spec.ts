import {range} from 'es-toolkit';
import {button, expect, test} from './support';

test.describe('at a desk', () => {
  test.use({viewport: {width: 1440, height: 900}});

  test('orders are a table that sorts, filters, adds up and finds a number', async ({
    app,
    api,
  }) => {
    const [{id: variantId}] = (await api.addProduct({stockQty: 50})).variants;
    const deniz = await api.addContact();
    const isik = await api.addContact({name: 'Işık Elektrik'});
    for (const qty of range(1, 23))
      await api.addOrder(
        {
          contactId: (qty === 2 ? isik : deniz).id,
          lines: [{variantId, qty, unitPrice: 100}],
        },
        qty === 22 ? ['confirm', 'cancel'] : [],
      );
    await app.goto('/orders');
    const rows = app.getByTestId('table-row');
    const sum = app.getByTestId('list-sum');
    await expect(sum).toHaveText('22 orders₺27,720.00 without the cancelled');
    await expect(rows.nth(19)).toBeInViewport({ratio: 1});

    await button(app, 'Sort by Total').click();
    await button(app, 'Sort by Total: now descending').click();
    await expect(rows.first()).toContainText('₺120.00');
    await app.getByRole('searchbox').fill('2');
    await expect(rows.first()).toContainText('-000002');
    await app.getByRole('searchbox').fill('');

    await button(app, 'Filters').click();
    await button(app, 'Customer').click();
    await app.getByRole('dialog').getByRole('button', {name: 'Işık'}).click();
    await expect(sum).toHaveText('1 order₺240.00');
    await button(app, 'Filters').click();
    await app.getByRole('radio', {name: 'Trendyol'}).click();
    await expect(sum).toHaveText('0 orders₺0.00');
    await button(app, 'Remove the filter: Trendyol').click();
    await app.reload();
    await expect(rows).toHaveText([/Işık Elektrik/]);
  });

  test('a run goes on past a refusal and says why, also offline', async ({
    app,
    api,
  }) => {
    const [{id: variantId}] = (await api.addProduct({stockQty: 5})).variants;
    const {id: contactId} = await api.addContact();
    for (const qty of [1, 2, 50, 1])
      await api.addOrder({contactId, lines: [{variantId, qty}]});
    await app.goto('/orders');
    const box = (number: number) =>
      app.getByRole('checkbox', {name: `-00000${number}`});
    await box(4).click();
    await box(2).click({modifiers: ['Shift']});
    await expect(app.getByTestId('sync-band')).toBeHidden();
    await app.context().setOffline(true);

    const dialog = app.getByRole('dialog');
    for (const [step, count, reason] of [
      ['Confirm', 3, /-000003.*stock/],
      ['Ship', 2, /-000003.*status/],
      ['Create invoice', 2, /-000003.*status/],
    ] as const) {
      await button(app, `${step} (${count})`).click();
      await dialog.getByRole('button', {name: step}).click();
      await expect(dialog).toContainText('Done: 2');
      await expect(dialog.getByTestId('not-done')).toHaveText([reason]);
      await button(app, 'Done').click();
    }

    await app.context().setOffline(false);
    await expect
      .poll(async () =>
        (await api.list('orders'))
          .map(
            ({number, invoiceId}) => `${number.at(-1)} ${Boolean(invoiceId)}`,
          )
          .sort(),
      )
      .toEqual(['1 false', '2 true', '3 false', '4 true']);
    await app.getByRole('tab', {name: 'Invoices'}).click();
    await app.getByRole('checkbox', {name: 'Select all'}).click();
    await button(app, 'Issue invoice (2)').click();
    await button(app, 'Issue invoice').click();
    await expect(dialog).toContainText('Done: 2');
    await button(app, 'Done').click();
    const download = app.waitForEvent('download');
    await button(app, 'Print (2)').click();
    expect((await download).suggestedFilename()).toMatch(/^INV-.*\.pdf$/);
  });
});

test('a long press starts a selection, which can be archived', async ({
  app,
  api,
}) => {
  for (const name of ['Ada', 'Bora', 'Can']) await api.addContact({name});
  await app.goto('/contacts');
  const card = (name: string) => app.getByRole('button', {name});
  await card('Ada').hover();
  await app.mouse.down();
  await expect(app.getByText('1 selected')).toBeVisible();
  await app.mouse.up();
  await card('Bora').click();
  await button(app, 'Archive (2)').click();
  await button(app, 'Archive').click();
  await button(app, 'Done').click();
  await expect(app.getByTestId('list-sum')).toContainText('1 contact');
  await expect(button(app, 'New customer')).toBeVisible();
});
