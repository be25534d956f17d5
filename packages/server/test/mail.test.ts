import {once} from 'node:events';
import net from 'node:net';
import {text} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';
import {expect, onTestFinished, test, vi} from 'vitest';
import {readSettings} from '../src';
import {sendMail} from '../src/platform';
import {TestServer} from './support';

const eventually = check => vi.waitFor(check, 30_000);

/** A real SMTP server on the loopback. It offers STARTTLS with a certificate of its own making. */
async function relay(options = {}) {
  const seen = {logins: [] as object[], mails: [] as string[]};
  const smtp = new SMTPServer({
    allowInsecureAuth: true,
    authOptional: true,
    disableReverseLookup: true,
    onAuth({username, password}, {secure}, done) {
      seen.logins.push({password, secure});
      done(null, {user: username});
    },
    async onData(stream, _session, done) {
      seen.mails.push(await text(stream));
      done();
    },
    ...options,
  }).on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void smtp.server.close());
  return {...seen, host: `127.0.0.1:${smtp.server.address().port}`};
}
const ANY_CERTIFICATE = '?tls.rejectUnauthorized=false';

async function inviteThrough(SMTP_URL: string) {
  const server = await new TestServer().start({
    SMTP_URL,
    MAIL_FROM: 'Shop <erp@example.com>',
  });
  onTestFinished(() => server.remove());
  const owner = await server.owner();
  const invite = () =>
    owner.post('/memberships', {email: 'guest@example.com', role: 'sales'});
  const {id} = await invite();
  const untilFailed = (failed: boolean) =>
    eventually(async () =>
      expect('mailFailedAt' in (await owner.get(`/memberships/${id}`))).toBe(
        failed,
      ),
    );
  return {invite, untilFailed};
}

test.each(['', '?requireTLS=false&ignoreTLS=true'])(
  'a relay without STARTTLS gets no password%s, and the invitation is marked',
  async query => {
    const {host, logins, mails} = await relay({disabledCommands: ['STARTTLS']});
    const {untilFailed} = await inviteThrough(
      `smtp://erp:hunter2@${host}${query}`,
    );
    await untilFailed(true);
    expect([logins, mails]).toEqual([[], []]);
  },
);

test.each(['smtp', 'smtps'])(
  '%s signs in over TLS and delivers',
  async scheme => {
    const {host, logins, mails} = await relay({secure: scheme === 'smtps'});
    await inviteThrough(`${scheme}://erp:hunter2@${host}${ANY_CERTIFICATE}`);
    await eventually(() => expect(mails).toHaveLength(1));
    expect(mails[0]).toContain('From: Shop <erp@example.com>');
    expect(logins).toEqual([{password: 'hunter2', secure: true}]);
  },
);

test.each([
  [451, 'the next try'],
  [550, 'a new code'],
])(
  'an invitation refused with %i is marked until %s gets through',
  async responseCode => {
    let refusal: Error | null = Object.assign(new Error('No'), {responseCode});
    const {host, mails} = await relay({
      disabledCommands: ['STARTTLS'],
      onRcptTo: (_address, _session, done) => done(refusal),
    });
    const {invite, untilFailed} = await inviteThrough(`smtp://${host}`);
    await untilFailed(true);
    refusal = null;
    if (responseCode === 550) await invite();
    await untilFailed(false);
    await eventually(() => expect(mails).toHaveLength(1));
  },
);

test.each([
  ['says nothing', '', 15_000],
  ['stalls after its greeting', '220 hello\r\n', 45_000],
  ['stalls while the server stops', '220 hello\r\n', 0],
])('a relay that %s is given up', async (_, greeting, afterMs) => {
  const stalled = net.createServer().listen(0, '127.0.0.1');
  await once(stalled, 'listening');
  vi.useFakeTimers({toFake: ['setTimeout', 'clearTimeout']});
  onTestFinished(() => {
    vi.useRealTimers();
    stalled.close();
  });
  const stopping = new AbortController();
  const settings = readSettings({
    SMTP_URL: `smtp://127.0.0.1:${stalled.address().port}`,
    MAIL_FROM: 'erp@example.com',
  });
  const mail = {to: 'guest@example.com', subject: 'A', text: 'B'};
  const failure = sendMail(settings, mail, stopping.signal).catch(
    error => error,
  );
  const [socket] = await once(stalled, 'connection');
  socket.on('error', () => {}).write(greeting);
  if (greeting) await once(socket, 'data');
  if (afterMs) vi.advanceTimersByTime(afterMs);
  else stopping.abort();
  expect(await failure).toBeInstanceOf(Error);
});

test('SMTP needs a sender that a relay would take', () => {
  const senderWith = (user, MAIL_FROM?) =>
    readSettings({SMTP_URL: `smtps://${user}:x@127.0.0.1`, MAIL_FROM}).mailFrom;
  for (const from of [undefined, 'erp@localhost', 'Shop', 'Shop <erp>'])
    expect(() => senderWith('erp', from)).toThrow(/^MAIL_FROM: /);
  expect(senderWith('erp%40example.com')).toBe('erp@example.com');
});
