import {once} from 'node:events';
import {SMTPServer} from 'smtp-server';
import {button, expect, field, inSheet, sheet, signIn, test} from './support';

test('a user changes their name, their password and the time zone', async ({
  api,
  app,
  openDevice,
}) => {
  const tablet = await openDevice(api);
  await tablet.goto('/settings');
  await app.goto('/settings');
  await button(app, 'Change your name').click();
  await field(app, 'Your name').fill('Ayşe Demir');
  await inSheet(app, 'Save').click();
  await expect(app.getByText('Ayşe Demir')).toBeVisible();
  await expect(tablet.getByText('Ayşe Demir')).toBeVisible();

  await button(app, 'Change password').click();
  await field(app, 'Current password').fill('not this one');
  await field(app, 'New password').fill('a brand new one');
  await inSheet(app, 'Save').click();
  await expect(app.getByText('This is not your password')).toBeVisible();
  await field(app, 'Current password').fill(api.password);
  await inSheet(app, 'Save').click();
  await expect(app.getByText('Password changed')).toBeVisible();
  await tablet.reload();
  await expect(button(tablet, 'Sign in')).toBeVisible();

  await app.goto('/settings/workspace');
  await button(app, 'Time zone: Europe/Istanbul').click();
  const search = sheet(app).getByRole('searchbox');
  for (const typed of ['Istanbul', 'İSTANBUL', 'ankara', 'Türkiye']) {
    await search.fill(typed);
    await expect(inSheet(app, /\//)).toHaveText([/Europe\/Istanbul/]);
  }
  await search.fill('new york');
  await search.press('Enter');
  await button(app, 'Save').click();
  await expect(app.getByText('Saved')).toBeVisible();
  Object.assign(
    api,
    await api.post('/auth/login', {
      email: api.email,
      password: 'a brand new one',
    }),
  );
  expect(await api.list('workspaces')).toMatchObject([
    {timeZone: 'America/New_York'},
  ]);
});

test('an owner learns that an invitation was not delivered, wherever they are', async ({
  api,
  page,
  server,
}) => {
  const relay = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onRcptTo: (_address, _session, done) => done(new Error('No such mailbox')),
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  try {
    await server.restart({
      SMTP_URL: `smtp://127.0.0.1:${relay.server.address().port}`,
      MAIL_FROM: 'erp@example.com',
    });
    await signIn(page, api);
    await api.post('/memberships', {email: 'ali@example.com', role: 'sales'});
    const band = button(page, /ali@example.com was not delivered/);
    await band.click();
    await expect(page.getByText('E-mail not delivered')).toBeVisible();
    await expect(band).toHaveCount(0);

    await button(page, 'Invite someone').click();
    await field(page, 'E-mail').fill('can@example.com');
    await inSheet(page, 'Send invitation').click();
    await expect(sheet(page)).toContainText(
      'can@example.com could not be delivered',
    );
  } finally {
    await server.restart({SMTP_URL: ''});
    relay.server.close();
  }
});
