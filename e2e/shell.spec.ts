import {DESKTOP, expect, PHONE, test} from './support';

const heading = (page, name) =>
  page.getByRole('heading', {name, exact: true}).first();
const tab = (page, name) => page.getByRole('tab', {name});

test('on a phone every screen has a URL, and Back retraces the way', async ({
  app,
  api,
}) => {
  const {id} = await api.addContact();
  await tab(app, 'Contacts').click();
  await app.getByRole('button', {name: 'Deniz Market'}).click();
  await expect(app).toHaveURL(`/contacts/${id}`);
  await app.goBack();
  await expect(tab(app, 'Contacts')).toHaveAttribute('aria-selected', 'true');
  await app.goBack();
  await expect(heading(app, 'Dashboard')).toBeVisible();

  await app.goto(`/contacts/${id}`);
  await expect(heading(app, 'Deniz Market')).toBeVisible();
  await app.getByRole('button', {name: 'Back'}).click();
  await expect(app).toHaveURL('/contacts');

  await app.goto('/no/such/page');
  await app.getByRole('button', {name: 'Go to the start'}).click();
  await expect(heading(app, 'Dashboard')).toBeVisible();
});

test('a long list is where it was left after a look at a record', async ({
  app,
  api,
}) => {
  await Promise.all(
    Array.from({length: 120}, (_, index) =>
      api.addContact({name: `Customer ${100 + index}`}),
    ),
  );
  await tab(app, 'Contacts').click();
  await app.getByRole('button', {name: 'Customer 100'}).hover();
  const far = app.getByRole('button', {name: 'Customer 200'});
  await expect(async () => {
    await app.mouse.wheel(0, 600);
    await expect(far).toBeAttached({timeout: 100});
  }).toPass({intervals: [50]});
  await far.click();
  await expect(heading(app, 'Customer 200')).toBeVisible();
  await app.goBack();
  await expect(far).toBeInViewport();
});

test.describe('on a wide window', () => {
  test.use({viewport: DESKTOP});

  test('a record opens beside its list, survives a reload, and moves on top when the window narrows', async ({
    app,
    api,
  }) => {
    const {id} = await api.addContact();
    await tab(app, 'Contacts').click();
    await app.getByRole('button', {name: 'Deniz Market'}).click();
    await expect(app).toHaveURL(`/contacts?selected=${id}`);
    await app.reload();
    await expect(heading(app, 'Deniz Market')).toBeVisible();
    await expect(heading(app, 'Contacts')).toBeVisible();

    await app.setViewportSize(PHONE);
    await expect(app).toHaveURL(`/contacts/${id}`);
    await app.getByRole('button', {name: 'Back'}).click();
    await expect(app).toHaveURL('/contacts');
  });

  test('the rail asks before it leaves unsaved work', async ({app}) => {
    await app.goto('/settings/workspace');
    await app.getByRole('textbox', {name: 'Company name'}).fill('Unsaved');
    for (const name of ['Orders', 'Reports']) {
      await tab(app, name).click();
      await app.getByRole('button', {name: 'Keep editing'}).click();
    }
    await tab(app, 'Reports').click();
    await app.getByRole('button', {name: 'Discard'}).click();
    await expect(heading(app, 'Reports')).toBeVisible();
  });

  test('arrows move through a list, and Tab reaches what follows it', async ({
    app,
    api,
  }) => {
    for (const name of ['Ada', 'Bora', 'Can', 'Duru'])
      await api.addContact({name});
    await tab(app, 'Contacts').click();
    const card = name =>
      app.getByRole('button', {name: new RegExp(`^${name}`)});
    await expect(card('Duru')).toBeVisible();
    await card('Ada').press('ArrowDown');
    await expect(card('Bora')).toBeFocused();
    await app.keyboard.press('Enter');
    await expect(heading(app, 'Bora')).toBeVisible();
    await app.keyboard.press('Tab');
    await expect(card('New customer')).toBeFocused();
    await card('Can').click();
    await expect(heading(app, 'Can')).toBeVisible();
  });

  test('the keyboard never lands on a tab that is out of sight', async ({
    app,
  }) => {
    await tab(app, 'Contacts').click();
    await tab(app, 'Products').click();
    for (let step = 0; step < 25; step += 1) {
      await app.keyboard.press('Tab');
      await expect(app.locator('[aria-hidden=true] :focus')).toHaveCount(0);
    }
  });
});

test('in landscape, screens and sheets stay clear of a notch', async ({
  app,
  api,
}) => {
  const [width, notch] = [844, 59];
  await app.setViewportSize({width, height: 390});
  const browser = await app.context().newCDPSession(app);
  await browser.send('Emulation.setSafeAreaInsetsOverride', {
    insets: {left: notch, right: notch},
  });
  const {id} = await api.addContact();
  await app.goto(`/contacts/${id}`);
  const underNotch = () =>
    app.getByRole('button').evaluateAll(
      (buttons, [from, to]) =>
        buttons
          .filter(each => {
            const {left, right} = each.getBoundingClientRect();
            return left < from || right > to;
          })
          .map(each => each.ariaLabel ?? each.textContent),
      [notch, width - notch],
    );

  await expect(heading(app, 'Deniz Market')).toBeVisible();
  await expect.poll(underNotch).toEqual([]);
  await app.getByRole('button', {name: 'More actions'}).click();
  await expect(app.getByRole('dialog')).toBeVisible();
  await expect.poll(underNotch).toEqual([]);
});
