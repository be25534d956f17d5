import {execFileSync} from 'node:child_process';
import sharp from 'sharp';
import {expect, test} from 'vitest';
import {serverForFile, type ApiUser} from './support';
import {COMPANY, PROFILE} from './support/e-invoice-scene';
import {pdfBytes, pdfText} from './support/pdf';

const server = serverForFile({EINVOICE_URL: ''});
const IBAN = 'TR33 0006 1005 1978 6457 8413 26';

async function edit(owner: ApiUser, fields: object) {
  const route = `/workspaces/${owner.workspace.id}`;
  const {version: baseVersion} = await owner.get(route);
  return (await owner.attempt('PATCH', route, {baseVersion, ...fields})).body;
}

async function invoiceOf(owner: ApiUser) {
  const [{id: variantId}] = (await owner.addProduct()).variants;
  const {id: contactId} = await owner.addContact(COMPANY);
  return owner.addInvoice({contactId, lines: [{variantId, qty: 1}]});
}

test('documents carry the company without an e-invoice profile, and an issued invoice keeps what it had', async () => {
  const owner = await server.owner({taxNumber: '1234567890'});
  await edit(owner, {
    taxOffice: 'Konak',
    address: 'Liman Cad. 5',
    iban: IBAN.toLowerCase(),
  });
  const invoice = await invoiceOf(owner);
  await edit(owner, {address: 'Yeni Sok. 1'});
  const text = await pdfText(owner, `/invoices/${invoice.id}/pdf`);
  for (const part of ['Liman Cad. 5', 'Konak', '1234567890', `IBAN: ${IBAN}`])
    expect(text).toContain(part);
  expect(await pdfText(owner, `/orders/${invoice.orderId}/pdf`)).toContain(
    'Yeni Sok. 1',
  );

  // It was issued without the city that an e-invoice needs.
  await owner.put('/einvoice-profile', PROFILE);
  await owner.fetch('GET', `/invoices/${invoice.id}/einvoice/xml`);
  expect((await owner.get(`/invoices/${invoice.id}`)).company).toMatchObject({
    name: PROFILE.legalName,
    city: PROFILE.city,
  });
});

test('a mistyped IBAN is refused, and a foreign one is taken', async () => {
  const owner = await server.owner();
  const faultOf = async (iban: string) =>
    (await edit(owner, {iban})).fields?.iban;
  expect(await faultOf(IBAN.replace('26', '62'))).toContain('check digits');
  expect(await faultOf(IBAN.slice(0, -1))).toContain('24 digits');
  expect(await faultOf('GB82 WEST 1234 5698 7654 32')).toBeUndefined();
});

test('the workspace and its e-invoice profile follow each other', async () => {
  const owner = await server.owner();
  await owner.put('/einvoice-profile', PROFILE);
  const both = {city: 'Muğla', address: PROFILE.address};
  expect(await edit(owner, {city: 'Muğla'})).toMatchObject(both);
  expect(await owner.get('/einvoice-profile')).toMatchObject(both);
  expect((await edit(owner, {address: ''})).fields).toEqual({
    address: 'E-invoices need it',
  });
});

test('the logo heads each document until it is removed', async () => {
  const owner = await server.owner();
  const {id, orderId} = await invoiceOf(owner);
  const imagesIn = async (route: string) =>
    String(
      execFileSync('pdfimages', ['-list', '-'], {
        input: await pdfBytes(owner, route),
      }),
    )
      .match(/image +\d+ +\d+/g)
      ?.map(row => row.replace(/ +/g, ' '));
  const create = {
    width: 1200,
    height: 400,
    channels: 4,
    background: 'teal',
  } as const;
  const png = await sharp({create}).png().toBuffer();
  const {logoId} = await (await owner.upload('/logo', png)).json();
  expect((await owner.upload('/logo', Buffer.from('<svg/>'))).status).toBe(422);
  for (const route of [
    `/invoices/${id}/pdf`,
    `/orders/${orderId}/delivery-note`,
  ])
    expect(await imagesIn(route)).toEqual(['image 600 200']);

  await owner.delete('/logo');
  expect(await imagesIn(`/invoices/${id}/pdf`)).toBeUndefined();
  expect((await owner.fetch('GET', `/photos/${logoId}`)).status).toBe(404);
});
