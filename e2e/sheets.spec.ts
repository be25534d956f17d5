import {button, DESKTOP, expect, field, test} from './support';

for (const [url, opener, label] of [
  ['/settings/team', 'Invite someone', 'E-mail'],
  ['/settings/api-keys', 'Create a key', 'Name'],
  ['/settings/integrations', 'Connect Trendyol', 'Seller ID'],
  ['/orders/edit?kind=sales', 'New customer', 'Name'],
])
  test(`a tap outside “${opener}” asks before typed text is dropped`, async ({
    app,
  }) => {
    await app.goto(url);
    await button(app, opener).click();
    await field(app, label).fill('Typed');
    await app.mouse.click(10, 10);
    await button(app, 'Keep editing').click();
    await expect(field(app, label)).toHaveValue('Typed');
    await app.mouse.click(10, 10);
    await button(app, 'Discard').click();
    await expect(field(app, label)).toBeHidden();
  });

test.describe('with a keyboard', () => {
  test.use({viewport: DESKTOP});

  test('Escape closes only the top sheet, and the focus goes back to where it was', async ({
    app,
    api,
  }) => {
    await api.addMember('sales');
    await app.goto('/settings/team');
    const member = app.getByRole('button', {name: 'Mehmet Demir'});
    await member.press('Enter');
    await app
      .getByRole('button', {name: 'Remove from the team'})
      .press('Enter');
    await expect(app.getByRole('dialog', {name: /^Remove/})).toBeVisible();
    await app.keyboard.press('Escape');
    await expect(app.getByRole('dialog')).toHaveAccessibleName('Mehmet Demir');
    await app.keyboard.press('Escape');
    await expect(app.getByRole('dialog')).toBeHidden();
    await expect(member).toBeFocused();
  });

  test('a sheet over a sheet starts in its field', async ({app}) => {
    await app.goto('/orders/edit?kind=sales');
    await button(app, 'New customer').press('Enter');
    await expect(app.getByRole('dialog')).toHaveAccessibleName('New customer');
    await expect(field(app, 'Name')).toBeFocused();
    await app.keyboard.press('Escape');
    await expect(button(app, 'New customer')).toBeFocused();
  });

  test('a sheet that focuses its field gives the focus back too', async ({
    app,
  }) => {
    await app.goto('/settings/team');
    await button(app, 'Invite someone').press('Enter');
    await expect(field(app, 'E-mail')).toBeFocused();
    await app.keyboard.press('Escape');
    await expect(button(app, 'Invite someone')).toBeFocused();
  });
});

test('a long drag down closes a sheet and a short one does not', async ({
  app,
}) => {
  await app.goto('/settings/team');
  await app.getByRole('button', {name: '(You)'}).click();
  const sheet = app.getByRole('dialog');
  async function dragDown(distance: number) {
    await sheet.getByRole('heading').first().hover();
    const {x, y, height} = await sheet
      .getByRole('heading')
      .first()
      .boundingBox();
    await app.mouse.down();
    await app.mouse.move(x, y + height / 2 + distance, {steps: 20});
    await app.mouse.up();
  }
  await dragDown(40);
  await expect(sheet).toBeVisible();
  await dragDown(120);
  await expect(sheet).toBeHidden();
});
