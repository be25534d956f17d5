import {ApiUser, button, expect, field, signIn, test} from './support';

/** Ends the browser's sign-in on the server, and lets the app find that out. */
async function expire(page, ...otherTabs) {
  await page.request.post('/api/auth/logout', {
    data: {},
    headers: {'x-token-storage': 'cookie'},
  });
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
  for (const tab of [page, ...otherTabs])
    await expect(tab.getByText('Your sign-in has expired')).toBeVisible();
}

async function signInHere(page, {email, password}) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await field(page, 'Password').press('Enter');
  await expect(field(page, 'Password')).toBeHidden();
}

test('open forms and sheets keep their text, in every tab, and can be saved after signing in again', async ({
  app,
  api,
  context,
}) => {
  const {id} = await api.addContact();
  await app.goto(`/contacts/edit?id=${id}`);
  await field(app, 'Phone').fill('0532 111 22 33');
  const other = await context.newPage();
  await other.goto('/settings/team');
  await button(other, 'Invite someone').click();
  await field(other, 'E-mail').fill('ali@example.com');

  await expire(app, other);
  // One tab's write reaches another's storage late at times. Here it never does.
  await other.evaluate(() => {
    const before = {...localStorage};
    localStorage.constructor.prototype.getItem = key => before[key] ?? null;
  });
  await expect(field(app, 'Phone')).toBeHidden();
  await expect(button(other, 'Send invitation')).toBeHidden();
  await signInHere(app, api);

  await expect(field(app, 'Phone')).toHaveValue('0532 111 22 33');
  await button(app, 'Save').click();
  await expect
    .poll(() => api.get(`/contacts/${id}`))
    .toMatchObject({phone: '0532 111 22 33'});
  await button(other, 'Send invitation').click();
  await expect(other.getByRole('dialog')).toContainText('ali@example.com');

  await api.addMember('viewer', 'Live Again');
  await button(other, 'Done').click();
  await expect(other.getByRole('button', {name: 'Live Again'})).toBeVisible();
});

test('a product that was being entered is still there', async ({app, api}) => {
  await app.goto('/products/edit');
  await field(app, 'Name').fill('Keten gömlek');
  await expire(app);
  await signInHere(app, api);
  await expect(field(app, 'Name')).toHaveValue('Keten gömlek');
});

test('someone else who signs in gets none of it', async ({
  page,
  api,
  server,
}) => {
  await signIn(page, api);
  await page.goto('/contacts/edit');
  await field(page, 'Name').fill('Private');
  await expire(page);
  await signInHere(page, await ApiUser.owner(server.url, {name: 'Öteki A.Ş.'}));
  await expect(page.getByText('Öteki A.Ş.')).toBeVisible();
  await expect(page).toHaveURL('/');
  await expect(page.locator('input[value=Private]')).toHaveCount(0);
});
