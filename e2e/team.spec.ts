import {ApiUser, button, expect, field, register, test} from './support';
import {mailedLink} from './support/mail';

const heading = (page, name) => page.getByRole('heading', {name, exact: true});

test('an owner invites a colleague, changes their role and removes them', async ({
  app,
  api,
  browser,
  server,
}) => {
  const email = `colleague-${api.email}`;
  await button(app, 'Settings').click();
  await app.getByRole('button', {name: 'Team'}).click();
  await button(app, 'Invite someone').click();
  await field(app, 'E-mail').fill(email);
  await app.getByRole('radio', {name: 'Viewer'}).click();
  await button(app, 'Send invitation').click();
  const code = await field(app, 'Invitation code').inputValue();
  await expect(app.getByRole('dialog')).toContainText(
    'not set up to send e-mail',
  );
  await button(app, 'Done').click();
  const link = await mailedLink(server, email);
  expect(link).toBe(`/join?code=${code}`);

  const colleague = await browser.newPage();
  await colleague.goto(server.url + link);
  await register(colleague, email);
  await button(colleague, 'Settings').click();
  await expect(colleague.getByText('Viewer', {exact: true})).toBeVisible();
  await expect(
    colleague.getByRole('button', {name: /Team|API keys|Workspace details/}),
  ).toHaveCount(0);
  await colleague.goto(`${server.url}/settings/team`);
  await expect(
    colleague.getByText('Your role does not allow this.'),
  ).toBeVisible();

  await app.getByRole('button', {name: 'Zeynep Kaya'}).click();
  await app.getByRole('radio', {name: 'Owner'}).click();
  await button(app, 'Save').click();
  await expect(button(colleague, 'Invite someone')).toBeVisible();

  await app.getByRole('button', {name: 'Zeynep Kaya'}).click();
  await button(app, 'Remove from the team').click();
  await button(app, 'Remove').click();
  await expect(
    colleague.getByText('You are no longer a member of Test Ltd.'),
  ).toBeVisible();
  await colleague.close();
});

test('the last owner is told how to step down, and is not offered it', async ({
  app,
}) => {
  await app.goto('/settings/team');
  await app.getByRole('button', {name: '(You)'}).click();
  await expect(app.getByRole('dialog')).toContainText('You are the only owner');
  await expect(app.getByRole('radio')).toHaveCount(0);
});

test("an owner is warned that a partner's keys end with their ownership", async ({
  app,
  api,
}) => {
  const partner = await api.addMember('owner');
  await partner.post('/api-keys', {name: 'Web shop', role: 'sales'});
  await app.goto('/settings/api-keys');
  await expect(app.getByText('Mehmet Demir')).toBeVisible();

  await app.goto('/settings/team');
  await app.getByRole('button', {name: 'Mehmet Demir'}).click();
  await app.getByRole('radio', {name: /^Viewer/}).click();
  await expect(app.getByRole('dialog')).toContainText('stop working');
  await button(app, 'Save').click();
  await expect.poll(() => api.list('api-keys')).toEqual([]);
});

test('an invitation is sent again in the role just chosen, and withdrawn', async ({
  app,
  api,
}) => {
  const email = `guest-${api.email}`;
  await api.post('/memberships', {email, role: 'sales'});
  await app.goto('/settings/team');
  const card = app.getByRole('button', {name: email});
  await card.click();
  await app.getByRole('radio', {name: /^Viewer/}).click();
  await button(app, 'Send a new code').click();
  await button(app, 'Done').click();
  await expect(card).toContainText('Viewer');

  await card.click();
  await button(app, 'Withdraw the invitation').click();
  await button(app, 'Withdraw').click();
  await expect(card).toBeHidden();
});

test('where registration is closed, the form asks for the invitation code', async ({
  page,
  api,
  server,
}) => {
  const email = `guest-${api.email}`;
  const {inviteCode} = await api.post('/memberships', {email, role: 'sales'});
  await server.restart({REGISTRATION: 'closed'});
  try {
    await page.goto('/register');
    await register(page, email);
    await expect(page.getByRole('alert')).toContainText('need an invitation');
    await field(page, 'Invitation code').fill(inviteCode);
    await field(page, 'Invitation code').press('Enter');
    await expect(heading(page, 'Dashboard')).toBeVisible();
  } finally {
    await server.restart({REGISTRATION: undefined});
  }
});

test('a member joins a second workspace by its code, and switches between the two', async ({
  app,
  api,
  server,
}) => {
  const other = await ApiUser.owner(server.url, {name: 'Öteki A.Ş.'});
  const {inviteCode} = await other.post('/memberships', {
    email: api.email,
    role: 'sales',
  });
  await button(app, 'Settings').click();
  await button(app, 'Switch workspace').click();
  await button(app, 'Join with an invitation code').click();
  await field(app, 'Invitation code').fill('WRONG');
  await button(app, 'Join').click();
  await expect(field(app, 'Invitation code')).toHaveAccessibleDescription(
    /wrong/,
  );
  await field(app, 'Invitation code').fill(inviteCode.toLowerCase());
  await field(app, 'Invitation code').press('Enter');

  await button(app, 'Settings').click();
  await expect(heading(app, 'Öteki A.Ş.')).toBeVisible();
  await button(app, 'Switch workspace').click();
  await app.getByRole('button', {name: 'Test Ltd'}).click();
  await button(app, 'Settings').click();
  await expect(heading(app, 'Test Ltd')).toBeVisible();
});
