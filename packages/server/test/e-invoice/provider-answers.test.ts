import {describe, expect, onTestFinished, test} from 'vitest';
import {nilveraGateway} from '../../src/modules/integrations/e-invoice/nilvera';
import {
  COMPANY,
  invoiceTo,
  PERSON,
  PROFILE,
  sceneForFile,
  send,
  sendUntil,
  tryCancel,
  until,
} from './scene';

const scene = sceneForFile();
const client = () => nilveraGateway(scene.gateway.url, PROFILE.apiKey);
const heldNumbers = () =>
  [...scene.gateway.documents.values()].map(({number}) => number);
const KEY = {type: 'eArchive', scenario: 'EARSIVFATURA', uuid: 'any'} as const;

describe('the provider’s codes', () => {
  test.each([
    [
      422,
      [2000, 2002, 2032, 2051, 2052, 2064, 2075, 2076, 2077, 2078, 2999],
      'account',
    ],
    [404, [3001, 3009, 3010, 3011, 3012, 3017, 3030], 'account'],
    [409, [1000, 1005], 'account'],
    [422, [2004, 2005, 2011, 2057], 'unreachable'],
    [422, [2015, 2025, 2054, 2100], 'refused'],
  ])('%i with %j is %s', async (status, codes, problem) => {
    for (const code of codes) {
      scene.gateway.fail('send', {status, code});
      await expect(
        client().send(KEY, '<x/>', null),
        String(code),
      ).rejects.toMatchObject({problem});
    }
  });

  test('only a missing mailbox means an unregistered buyer', async () => {
    scene.gateway.fail('lookup', {status: 404, code: 3002});
    expect(await client().aliasOf('1')).toBeNull();
    scene.gateway.fail('lookup', {status: 404, code: 3030});
    await expect(client().aliasOf('1')).rejects.toMatchObject({
      problem: 'account',
    });
  });

  test.each([3003, 3004, 3006])('%i means a missing document', async code => {
    scene.gateway.fail('status', {status: 404, code});
    expect(await client().stateOf(KEY)).toEqual({state: 'missing'});
  });

  test('the default mailbox goes before others, and a sender’s label last', async () => {
    const body = ['defaultgb', 'subepk', 'defaultpk'].map(name => ({
      Name: `urn:mail:${name}@example.com`,
    }));
    scene.gateway.fail('lookup', {body});
    expect(await client().aliasOf('1')).toBe(body[2].Name);
    scene.gateway.fail('lookup', {body: body.slice(0, 2)});
    expect(await client().aliasOf('1')).toBe(body[1].Name);
  });
});

test('a shop that runs out of credits loses no invoice and no number', async () => {
  onTestFinished(() => void (scene.gateway.credits = Infinity));
  scene.gateway.credits = 0;
  const api = await scene.seller();
  const failed = [];
  for (const buyer of [PERSON, PERSON]) {
    failed.push(await sendUntil(api, await invoiceTo(api, buyer), 'failed'));
  }
  scene.gateway.credits = 2;
  for (const invoice of failed) {
    await sendUntil(api, invoice, 'accepted');
  }
  expect(heldNumbers().map(number => Number(number.slice(7)))).toEqual([1, 2]);
});

test('a public body’s invoice takes no number', async () => {
  scene.gateway.fail('lookup', {
    body: [{Name: 'urn:mail:defaultpk@example.com', Type: 'KAMU'}],
  });
  const api = await scene.seller();
  expect(
    await sendUntil(api, await invoiceTo(api, COMPANY), 'failed'),
  ).toMatchObject({eProblem: 'publicBody', eDocument: null});
});

test('a refused question about a sent invoice is shown', async () => {
  scene.gateway.fail('status', {status: 404, code: 3030});
  const api = await scene.seller();
  const invoice = await send(api, await invoiceTo(api, PERSON));
  await until(api, invoice, {eStatus: 'sent', eProblem: 'account'});
  scene.gateway.faults.clear();
  await until(api, invoice, {eStatus: 'accepted', eProblem: null});
});

test.each([
  [{status: 404, code: 3009}, /^YNI\d{4}0{8}1$/],
  ['loseReply', /^ARS/],
] as const)(
  'after %j and a corrected series, Retry sends %s',
  async (fault, number) => {
    scene.gateway.fail('send', fault);
    const api = await scene.seller();
    const failed = await sendUntil(api, await invoiceTo(api, PERSON), 'failed');
    scene.gateway.faults.clear();
    await api.put('/einvoice-profile', {...PROFILE, eArchiveSeries: 'YNI'});
    const {eDocument} = await sendUntil(api, failed, 'accepted');
    expect(eDocument.number).toMatch(number);
    expect(heldNumbers()).toEqual([eDocument.number]);
  },
);

test.each([2028, 2029])(
  'an e-Arşiv invoice that waits for the daily report is cancelled, past a “later” of code %i',
  async code => {
    scene.gateway.verdict = 'unreported';
    const api = await scene.seller();
    const invoice = await send(api, await invoiceTo(api, PERSON));
    await until(api, invoice, {eStatus: 'sent', eDocument: {awaits: 'report'}});
    scene.gateway.fail('cancel', {status: 422, code}, 1);
    expect((await tryCancel(api, invoice)).status).toBe(202);
    await until(api, invoice, {status: 'cancelled'});
    expect(scene.gateway.documents.get(invoice.eUuid)!.cancelled).toBe(true);
  },
);

test('a delivered commercial e-Fatura is accepted once the buyer’s days have run out', async () => {
  onTestFinished(() => scene.server.setTime(Date.now()));
  scene.gateway.verdict = 'awaitingBuyer';
  const api = await scene.seller({scenario: 'TICARIFATURA'});
  const invoice = await send(api, await invoiceTo(api, COMPANY));
  await until(api, invoice, {eStatus: 'sent', eDocument: {awaits: 'buyer'}});
  scene.server.setTime(Date.now() + 16 * 86_400_000);
  const stored = () =>
    scene.server.platform.database.reader
      .selectFrom('invoices')
      .select('data')
      .where('id', '=', invoice.id)
      .executeTakeFirstOrThrow();
  await expect
    .poll(async () => JSON.parse((await stored()).data).eStatus, {
      timeout: 40_000,
    })
    .toBe('accepted');
});
