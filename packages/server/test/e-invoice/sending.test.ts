import {describe, expect, test} from 'vitest';
import {pollDelayMs} from '../../src/modules/integrations/e-invoice/sending';
import {
  COMPANY,
  eventually,
  invoiceTo,
  PERSON,
  PROFILE,
  readUbl,
  sceneForFile,
  send,
  sendUntil,
  tryCancel,
  until,
  xmlOf,
} from './scene';

const scene = sceneForFile();
const yearOf = invoice => invoice.issueDate.slice(0, 4);
const held = invoice => scene.gateway.documents.get(invoice.eUuid)!;

describe('who may send what', () => {
  test('a refusal lists every reason, and each fix takes one away', async () => {
    const api = await scene.server.owner();
    const invoice = await invoiceTo(api, {name: 'Deniz Market'});
    const route = `/invoices/${invoice.id}/einvoice/send`;
    const reasons = async () =>
      (await api.attempt('POST', route)).body.message.split('. ');
    expect(await reasons()).toEqual([
      'The customer has no tax number',
      "The customer's district is missing",
      "The customer's city is missing",
      'Your company has no tax number',
      'Your company has no e-invoice profile',
    ]);

    const contact = `/contacts/${invoice.contactId}`;
    await api.patch(contact, {
      ...COMPANY,
      name: 'Renamed',
      taxOffice: null,
      baseVersion: 1,
    });
    await api.patch(`/workspaces/${api.workspace.id}`, {
      taxNumber: '1234567890',
      baseVersion: 1,
    });
    await api.put('/einvoice-profile', {...PROFILE, apiKey: undefined});
    expect(await reasons()).toEqual([
      "The customer's tax office is missing",
      'The e-invoice profile has no API key',
    ]);

    await api.patch(contact, {taxOffice: 'Konak', baseVersion: 2});
    await api.put('/einvoice-profile', PROFILE);
    expect(await sendUntil(api, invoice, 'accepted')).toMatchObject({
      party: {
        name: 'Deniz Market',
        taxNumber: COMPANY.taxNumber,
        city: 'İzmir',
      },
      company: {name: PROFILE.legalName, taxNumber: '1234567890'},
    });
  });

  test('only owners set the profile, and only they and sales staff send', async () => {
    const api = await scene.seller();
    const invoice = await invoiceTo(api, PERSON);
    const statuses: Record<string, number[]> = {};
    for (const role of ['viewer', 'purchasing', 'sales']) {
      const member = await api.addMember(role);
      statuses[role] = [
        (await member.attempt('PUT', '/einvoice-profile', PROFILE)).status,
        (await member.attempt('POST', `/invoices/${invoice.id}/einvoice/send`))
          .status,
      ];
    }
    expect(statuses).toEqual({
      viewer: [403, 403],
      purchasing: [403, 403],
      sales: [403, 200],
    });
    await until(api, invoice, {eStatus: 'accepted'});
  });

  test('the API key is sealed, never comes back, and outlasts a save without it', async () => {
    const api = await scene.seller();
    const saved = await api.put('/einvoice-profile', {
      ...PROFILE,
      apiKey: '',
      eArchiveSeries: 'ias',
    });
    expect(saved).toMatchObject({hasApiKey: true, eArchiveSeries: 'IAS'});
    const {reader} = scene.server.platform.database;
    const everything = [
      await api.get('/einvoice-profile'),
      await reader.selectFrom('credentials').selectAll().execute(),
      await reader.selectFrom('e_invoice_profiles').selectAll().execute(),
    ];
    expect(JSON.stringify(everything)).not.toContain(PROFILE.apiKey);
    await sendUntil(api, await invoiceTo(api, PERSON), 'accepted');
  });

  test.each([
    [{eInvoiceSeries: 'İST'}, 'eInvoiceSeries'],
    [{eArchiveSeries: PROFILE.eInvoiceSeries}, 'eArchiveSeries'],
    [{apiKey: 'two\nlines'}, 'apiKey'],
    [{city: ' '}, 'city'],
  ])('a profile with %j is refused', async (fields, name) => {
    const api = await scene.server.owner();
    const {status, body} = await api.attempt('PUT', '/einvoice-profile', {
      ...PROFILE,
      ...fields,
    });
    expect([status, Object.keys(body.fields)]).toEqual([422, [name]]);
  });
});

describe('a send', () => {
  test('makes an e-Fatura for a registered buyer and an e-Arşiv invoice for others, each in its own series', async () => {
    const api = await scene.seller();
    const numbers: string[] = [];
    for (const buyer of [COMPANY, PERSON, COMPANY]) {
      const invoice = await invoiceTo(api, buyer);
      expect(await send(api, invoice)).toMatchObject({eStatus: 'queued'});
      const accepted = await until(api, invoice, {eStatus: 'accepted'});
      expect(accepted.version).toBe(invoice.version);
      expect(held(accepted).xml).toBe(await xmlOf(api, invoice));
      numbers.push(
        `${held(accepted).channel} ${accepted.eDocument.number.replace(yearOf(invoice), '-')}`,
      );
    }
    expect(numbers).toEqual([
      'einvoice EFA-000000001',
      'earchive ARS-000000001',
      'einvoice EFA-000000002',
    ]);
  });

  test('of twenty invoices at once, each tapped twice, numbers them without a gap or a double', async () => {
    const api = await scene.seller();
    const invoices = await Promise.all(
      Array.from({length: 20}, () => invoiceTo(api, PERSON)),
    );
    await Promise.all([...invoices, ...invoices].map(each => send(api, each)));
    await Promise.all(
      invoices.map(each => until(api, each, {eStatus: 'accepted'})),
    );
    await send(api, invoices[0]);
    const counts = [...scene.gateway.documents.values()].map(({number}) =>
      Number(number.slice(7)),
    );
    expect(counts.sort((a, b) => a - b)).toEqual(
      invoices.map((_, index) => index + 1),
    );
    expect(scene.gateway.calls.filter(call => call === 'send')).toHaveLength(
      20,
    );
  });

  test('stays sent, and keeps the invoice from being cancelled, until the buyer answers', async () => {
    scene.gateway.verdict = 'awaitingBuyer';
    const api = await scene.seller({scenario: 'TICARIFATURA'});
    const invoice = await sendUntil(api, await invoiceTo(api, COMPANY), 'sent');
    await eventually(() =>
      expect(
        scene.gateway.calls.filter(call => call === 'status').length,
      ).toBeGreaterThan(1),
    );
    expect((await tryCancel(api, invoice)).body.message).toMatch(/under way/);

    held(invoice).verdict = 'buyerRejected';
    await until(api, invoice, {
      eStatus: 'rejected',
      eProblem: 'buyerRejected',
      eMessage: 'Fiyat hatalı',
    });
  });

  test('that is rejected cannot be repeated, but its invoice can be cancelled and reissued', async () => {
    scene.gateway.verdict = 'refused';
    const api = await scene.seller();
    const first = await sendUntil(
      api,
      await invoiceTo(api, COMPANY),
      'rejected',
    );
    await expect(send(api, first)).rejects.toThrow(/was rejected/);
    expect((await tryCancel(api, first)).body.status).toBe('cancelled');

    scene.gateway.verdict = 'accepted';
    const reissued = await api.post('/invoices', {
      orderId: first.orderId,
      issue: true,
    });
    const second = await sendUntil(api, reissued, 'accepted');
    expect(second.eUuid).not.toBe(first.eUuid);
    expect(second.eDocument.number).toBe(`EFA${yearOf(first)}000000002`);
  });

  test('is followed at least every 30 seconds for ten minutes, then less often', () => {
    for (let seconds = 0; seconds < 600; seconds += 7) {
      expect(pollDelayMs(seconds * 1000)).toBeLessThanOrEqual(15_000);
    }
    expect(pollDelayMs(600_000)).toBe(60_000);
    expect(pollDelayMs(8 * 86_400_000)).toBe(3_600_000);
  });
});

test('with a gateway, downloading an unsent invoice takes no legal number', async () => {
  const api = await scene.seller();
  const [unsent, sent] = [
    await invoiceTo(api, PERSON),
    await invoiceTo(api, PERSON),
  ];
  expect(
    (await api.attempt('GET', `/invoices/${unsent.id}/einvoice/xml`)).status,
  ).toBe(422);
  await send(api, sent);
  expect(readUbl(await xmlOf(api, sent)).ID).toBe(
    `ARS${yearOf(sent)}000000001`,
  );
  await until(api, sent, {eStatus: 'accepted'});
});
