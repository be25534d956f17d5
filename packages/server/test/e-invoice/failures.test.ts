import {describe, expect, onTestFinished, test} from 'vitest';
import {nilveraGateway} from '../../src/modules/integrations/e-invoice/nilvera';
import {ServerProcess} from '../support/server-process';
import {ApiUser, newDatabaseUrl} from '../support';
import {
  SELLER_TAX_NUMBER,
  COMPANY,
  eventually,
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
const heldUuids = () => [...scene.gateway.documents.keys()];

describe('a send that goes wrong', () => {
  test.each([
    'loseReply',
    'drop',
    {status: 502},
    {status: 429},
    {status: 200},
  ] as const)(
    'once, with %j, is repeated and makes one document',
    async fault => {
      scene.gateway.fail('send', fault, 1);
      const api = await scene.seller();
      const invoice = await sendUntil(
        api,
        await invoiceTo(api, COMPANY),
        'accepted',
      );
      expect(heldUuids()).toEqual([invoice.eUuid]);
      expect(invoice.eDocument.number).toMatch(/000000001$/);
    },
  );

  test('every time is failed and of unknown fate, and Retry keeps its UUID and number', async () => {
    scene.gateway.fail('send', 'loseReply');
    const api = await scene.seller();
    const failed = await sendUntil(api, await invoiceTo(api, PERSON), 'failed');
    expect((await tryCancel(api, failed)).body.message).toMatch(
      /may have reached/,
    );

    scene.gateway.faults.clear();
    expect(await sendUntil(api, failed, 'accepted')).toMatchObject({
      eUuid: failed.eUuid,
      eDocument: {number: failed.eDocument.number},
      eMessage: null,
    });
    expect(heldUuids()).toEqual([failed.eUuid]);
  });

  test('is not rejected for the refusal of a repeat, when the first upload arrived', async () => {
    scene.gateway.fail('send', 'loseReply');
    const api = await scene.seller();
    const invoice = await send(api, await invoiceTo(api, PERSON));
    await eventually(() => expect(heldUuids()).toHaveLength(1));
    scene.gateway.fail('send', {status: 409, code: 1004});
    await until(api, invoice, {eStatus: 'accepted'});
  });

  test.each([
    [{status: 422, code: 2015}, 'rejected', 'refused'],
    [{status: 409, code: 1004}, 'rejected', 'refused'],
    [{status: 422, code: 2000}, 'failed', 'account'],
    [{status: 404, code: 3009}, 'failed', 'account'],
    [{status: 403, code: 1}, 'failed', 'unauthorised'],
  ])(
    'with %j is %s, and the invoice can be cancelled',
    async (fault, eStatus, eProblem) => {
      scene.gateway.fail('send', {
        ...fault,
        description: `Hata ${PROFILE.apiKey}`,
      });
      const api = await scene.seller();
      const invoice = await sendUntil(
        api,
        await invoiceTo(api, COMPANY),
        eStatus,
      );
      expect(invoice).toMatchObject({eProblem, eMessage: 'Hata …'});
      expect((await tryCancel(api, invoice)).status).toBe(200);
    },
  );

  test('for a wrong API key takes no number, and goes through with the right one', async () => {
    const api = await scene.seller({apiKey: 'wrong'});
    const failed = await sendUntil(
      api,
      await invoiceTo(api, COMPANY),
      'failed',
    );
    expect(failed).toMatchObject({eProblem: 'unauthorised', eDocument: null});
    await api.put('/einvoice-profile', PROFILE);
    await sendUntil(api, failed, 'accepted');
  });

  test("at the lookup never guesses the buyer's registration", async () => {
    scene.gateway.fail('lookup', {status: 404});
    const api = await scene.seller();
    const failed = await sendUntil(
      api,
      await invoiceTo(api, COMPANY),
      'failed',
    );
    expect(failed.eDocument).toBeNull();
    expect(scene.gateway.calls).not.toContain('send');
  });

  test('between the tax authority and the buyer can be sent again', async () => {
    scene.gateway.verdict = 'undelivered';
    const api = await scene.seller();
    const failed = await sendUntil(
      api,
      await invoiceTo(api, COMPANY),
      'failed',
    );
    scene.gateway.verdict = 'accepted';
    await sendUntil(api, failed, 'accepted');
    expect(heldUuids()).toEqual([failed.eUuid]);
  });

  test('only in its status calls stays sent until they answer', async () => {
    scene.gateway.fail('status', {status: 401});
    const api = await scene.seller();
    const invoice = await send(api, await invoiceTo(api, PERSON));
    await until(api, invoice, {eStatus: 'sent', eProblem: 'unauthorised'});
    scene.gateway.faults.clear();
    await until(api, invoice, {eStatus: 'accepted', eProblem: null});
  });

  test('because the server is stopped in mid-upload goes on after the restart', async () => {
    scene.gateway.fail('send', 'stall', 1);
    const api = await scene.seller();
    const invoice = await send(api, await invoiceTo(api, PERSON));
    await eventually(() => expect(heldUuids()).toHaveLength(1));
    await scene.server.restart();
    await until(api, invoice, {eStatus: 'accepted'});
    expect(heldUuids()).toEqual([invoice.eUuid]);
  });

  test('by never being answered times out', async () => {
    scene.gateway.fail('lookup', 'stall');
    const gateway = nilveraGateway(scene.gateway.url, PROFILE.apiKey, {
      timeoutMs: 50,
    });
    await expect(gateway.aliasOf(COMPANY.taxNumber)).rejects.toMatchObject({
      problem: 'unreachable',
    });
  });

  test(
    'because the server is killed in mid-upload ends with one document',
    {timeout: 150_000},
    async () => {
      const {gateway} = scene;
      const server = await ServerProcess.start({
        DATABASE_URL: await newDatabaseUrl(),
        EINVOICE_URL: gateway.url,
      });
      onTestFinished(() => server.remove());
      const api = await ApiUser.owner(server.url, {
        taxNumber: SELLER_TAX_NUMBER,
      });
      await api.put('/einvoice-profile', PROFILE);
      const invoice = await invoiceTo(api, COMPANY);

      gateway.fail('send', 'stall', 1);
      const {eUuid} = await send(api, invoice);
      await eventually(() => expect(heldUuids()).toEqual([eUuid]));
      await server.restart();

      const accepted = await until(api, invoice, {eStatus: 'accepted'});
      expect(heldUuids()).toEqual([eUuid]);
      expect(accepted.eDocument.number).toBe(
        gateway.documents.get(eUuid)!.number,
      );
    },
  );
});

test.each([
  ['TEMELFATURA', 'succeed', null, 1300, 'accepted'],
  ['TEMELFATURA', 'unknown', null, null, 'pending'],
  ['TEMELFATURA', 'a new code', null, null, 'pending'],
  ['TEMELFATURA', 'error', null, 1210, 'pending'],
  ['TEMELFATURA', 'error', null, 1230, 'undelivered'],
  ['TEMELFATURA', 'error', null, 1160, 'refused'],
  ['TICARIFATURA', 'succeed', 'unknown', 1300, 'pending'],
  [
    'TICARIFATURA',
    'succeed',
    'documentAnsweredAutomatically',
    1300,
    'accepted',
  ],
] as const)(
  'a %s in state %s, with answer %s and code %s, is %s',
  async (scenario, Code, AnswerCode, GIBCode, state) => {
    const body = {
      InvoiceStatus: {Code},
      Answer: {AnswerCode},
      EnvelopeInfo: {GIBCode},
    };
    scene.gateway.fail('status', {body});
    const gateway = nilveraGateway(scene.gateway.url, PROFILE.apiKey);
    expect(
      await gateway.stateOf({type: 'eInvoice', scenario, uuid: 'any'}),
    ).toMatchObject({state});
  },
);
