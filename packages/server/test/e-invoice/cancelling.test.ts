import {describe, expect, test} from 'vitest';
import {
  COMPANY,
  invoiceTo,
  PERSON,
  sceneForFile,
  sendUntil,
  tryCancel,
  until,
} from './scene';

const scene = sceneForFile();

describe('cancelling an accepted', () => {
  async function accepted(buyer: object) {
    const api = await scene.seller();
    const invoice = await sendUntil(
      api,
      await invoiceTo(api, buyer),
      'accepted',
    );
    return {api, invoice, held: scene.gateway.documents.get(invoice.eUuid)!};
  }

  test('e-Fatura is refused', async () => {
    const {api, invoice} = await accepted(COMPANY);
    expect(await tryCancel(api, invoice)).toMatchObject({
      status: 422,
      body: {code: 'WRONG_STATE'},
    });
  });

  test.each([0, 1])(
    'e-Arşiv invoice happens at the provider, then here (%i replies lost)',
    async lost => {
      const {api, invoice, held} = await accepted(PERSON);
      scene.gateway.fail('cancel', 'loseReply', lost);
      expect(await tryCancel(api, invoice)).toMatchObject({
        status: 200,
        body: {status: 'cancelled', eDocument: {cancellation: 'done'}},
      });
      expect(held.cancelled).toBe(true);
      expect((await api.get(`/orders/${invoice.orderId}`)).status).toBe(
        'shipped',
      );
    },
  );

  test('e-Arşiv invoice that the provider refuses leaves it standing', async () => {
    const {api, invoice} = await accepted(PERSON);
    scene.gateway.fail('cancel', {
      status: 400,
      code: 400,
      description: 'Süre doldu',
    });
    const {status, body} = await tryCancel(api, invoice);
    expect([status, body.message]).toEqual([
      422,
      expect.stringContaining('Süre doldu'),
    ]);
    const paid = await api.post(`/invoices/${invoice.id}/payments`, {
      amount: 324,
      method: 'cash',
    });
    expect(paid).toMatchObject({status: 'paid', eStatus: 'accepted'});
  });

  test('e-Arşiv invoice waits for a provider that is down, and takes no payment meanwhile', async () => {
    const {api, invoice, held} = await accepted(PERSON);
    scene.gateway.fail('cancel', {status: 503});
    expect(await tryCancel(api, invoice)).toMatchObject({
      status: 202,
      body: {status: 'issued'},
    });
    await expect(
      api.post(`/invoices/${invoice.id}/payments`, {amount: 1, method: 'cash'}),
    ).rejects.toThrow(/being cancelled/);
    scene.gateway.faults.clear();
    await until(api, invoice, {status: 'cancelled'});
    expect(held.cancelled).toBe(true);
  });

  test('e-Arşiv invoice with a payment never reaches the provider', async () => {
    const {api, invoice} = await accepted(PERSON);
    await api.post(`/invoices/${invoice.id}/payments`, {
      amount: 1,
      method: 'cash',
    });
    expect((await tryCancel(api, invoice)).status).toBe(422);
    expect(scene.gateway.calls).not.toContain('cancel');
  });
});
