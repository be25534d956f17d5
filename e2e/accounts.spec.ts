import AxeBuilder from '@axe-core/playwright';
import {
  ApiUser,
  button,
  expect,
  field,
  register,
  signIn,
  signUp,
  test,
} from './support';
import {mailedLink} from './support/mail';

const heading = (page, name) => page.getByRole('heading', {name, exact: true});

test('a newcomer registers, creates a workspace and stays signed in', async ({
  page,
  server,
}) => {
  const email = await signUp(page);
  await page.reload();
  await expect(heading(page, 'Dashboard')).toBeVisible();

  const api = new ApiUser(server.url);
  Object.assign(
    api,
    await api.post('/auth/login', {email, password: api.password}),
  );
  expect((await api.get('/workspaces')).items).toMatchObject([
    {
      name: 'Test Ltd',
      role: 'owner',
      currency: 'USD',
      defaultVat: 20,
      timeZone: 'Europe/Istanbul',
    },
  ]);
});

test('bad input is named beside its field, and what was typed stays', async ({
  page,
  api,
}) => {
  await page.goto('/register');
  await button(page, 'Create account').click();
  await expect(field(page, 'Your name')).toHaveAccessibleDescription(
    'Required',
  );
  await expect(field(page, 'Your name')).toBeFocused();
  await field(page, 'Password').fill('short');
  await expect(field(page, 'Password')).toHaveAttribute('aria-invalid', 'true');

  await register(page, api.email);
  await expect(page.getByRole('alert')).toContainText(/already/i);
  await expect(field(page, 'Your name')).toHaveValue('Zeynep Kaya');

  await button(page, 'I already have an account').click();
  await field(page, 'E-mail').fill(api.email);
  await field(page, 'Password').fill('not the password');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText(/password/i);
});

test('a link opened while signed out is followed after signing in', async ({
  page,
  api,
}) => {
  await page.goto('/settings/team');
  await field(page, 'E-mail').fill(api.email);
  await field(page, 'Password').fill(api.password);
  await button(page, 'Sign in').click();
  await expect(heading(page, 'Team')).toBeVisible();
  await expect(page).toHaveURL('/settings/team');
});

test('a forgotten password is replaced through the mailed link, once', async ({
  page,
  api,
  server,
}) => {
  await page.goto('/');
  await button(page, 'Forgot your password?').click();
  await field(page, 'E-mail').fill(api.email);
  await button(page, 'Send the link').click();
  await expect(page.getByText('not set up to send e-mail')).toBeVisible();

  const link = await mailedLink(server, api.email);
  await page.goto(link);
  await field(page, 'New password').fill('a brand new password');
  await button(page, 'Save and sign in').click();
  await expect(heading(page, 'Dashboard')).toBeVisible();
  await api.post('/auth/login', {
    email: api.email,
    password: 'a brand new password',
  });

  await page.goto(link);
  await field(page, 'New password').fill('yet another password');
  await button(page, 'Save and sign in').click();
  await expect(page.getByRole('alert')).toContainText(/expired|used/);
});

test.describe('on a Turkish device', () => {
  test.use({locale: 'tr-TR'});

  test('acceptance check 11: the app starts in Turkish, and Settings switches it to English for good', async ({
    page,
    api,
  }) => {
    await page.goto('/');
    await expect(button(page, 'Giriş yap')).toBeVisible();
    await signIn(page, api);
    await expect(page.getByRole('tab', {name: 'Siparişler'})).toBeVisible();

    await button(page, 'Ayarlar').click();
    await expect(page.getByRole('radio', {name: '₺1.250,00'})).toBeChecked();
    await page.getByRole('radio', {name: 'English'}).click();
    await expect(heading(page, 'Settings')).toBeVisible();
    await expect(page.getByRole('radio', {name: '₺1,250.00'})).toBeChecked();

    await page.reload();
    await button(page, 'Back').click();
    await expect(page.getByRole('tab', {name: 'Orders'})).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', 'en');
  });
});

test("workspace details are saved, and the browser's Back asks before dropping an edit", async ({
  app,
  api,
}) => {
  await button(app, 'Settings').click();
  await app.getByRole('button', {name: 'Workspace details'}).click();
  await field(app, 'Company name').fill('Yeni Ad Ltd');
  await field(app, 'Default VAT rate').fill('12,5');
  await app.goBack();
  await button(app, 'Keep editing').click();
  await button(app, 'Save').click();
  await expect(heading(app, 'Yeni Ad Ltd')).toBeVisible();
  expect(await api.get(`/workspaces/${api.workspace.id}`)).toMatchObject({
    name: 'Yeni Ad Ltd',
    defaultVat: 12.5,
  });

  await app.getByRole('button', {name: 'Workspace details'}).click();
  await field(app, 'Company name').fill('Dropped');
  await app.goBack();
  await button(app, 'Discard').click();
  await expect(heading(app, 'Yeni Ad Ltd')).toBeVisible();
  await expect(app).toHaveURL('/settings');
});

test('the currency is offered only until an order exists', async ({
  app,
  api,
}) => {
  await app.goto('/settings/workspace');
  const euro = app.getByRole('radio', {name: 'EUR'});
  await expect(euro).toBeEnabled();
  await api.addOrder({contactId: (await api.addContact()).id, lines: []});
  await expect(euro).toBeDisabled();
});

test('an API key is shown once, works, and stops when revoked', async ({
  app,
  api,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.goto('/settings/api-keys');
  await button(app, 'Create a key').click();
  await field(app, 'Name').fill('Web shop');
  await button(app, 'Create').click();
  await button(app, 'Copy').click();
  const key = await app.evaluate(() => navigator.clipboard.readText());
  await expect(field(app, 'API key')).toHaveValue(key);
  await button(app, 'Done').click();
  await expect(field(app, 'API key')).toBeHidden();

  const status = async () =>
    (
      await api.fetch('GET', '/contacts', undefined, {
        authorization: `Bearer ${key}`,
      })
    ).status;
  expect(await status()).toBe(200);
  await button(app, 'Revoke Web shop').click();
  await button(app, 'Revoke').click();
  await expect(app.getByText('A key lets another system')).toBeVisible();
  expect(await status()).toBe(401);
});

test('signing out lasts over a reload', async ({app}) => {
  await button(app, 'Settings').click();
  await button(app, 'Sign out').click();
  await expect(heading(app, 'Sign in')).toBeVisible();
  await app.reload();
  await expect(heading(app, 'Sign in')).toBeVisible();
});

test('signing out warns about a change that has not been sent', async ({
  app,
  context,
}) => {
  await app.goto('/contacts/edit');
  await field(app, 'Name').fill('Deniz Market');
  await context.setOffline(true);
  await button(app, 'Save').click();
  await expect(heading(app, 'Deniz Market').first()).toBeVisible();
  await button(app, 'Back').click();
  await button(app, 'Settings').click();
  await button(app, 'Sign out').click();
  await expect(app.getByRole('dialog')).toContainText(
    'One change has not reached the server.',
  );
  await button(app, 'Sign out anyway').click();
  await expect(heading(app, 'Sign in')).toBeVisible();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the account screens pass axe in ${colorScheme} mode`, async ({
    page,
    api,
  }) => {
    await page.emulateMedia({colorScheme});
    async function check(url, title) {
      await page.goto(url);
      await expect(heading(page, title)).toBeVisible();
      expect((await new AxeBuilder({page}).analyze()).violations).toEqual([]);
    }
    await check('/', 'Sign in');
    await check('/register', 'Create your account');
    await signIn(page, api);
    await check('/workspaces/new', 'Create workspace');
    await check('/settings', 'Settings');
    await check('/settings/team', 'Team');
  });
}
