import {expect, test} from 'vitest';
import {ApiUser, serverForFile} from './support';

const server = serverForFile();

test('a large page of changes travels compressed', async () => {
  const api = await ApiUser.owner(server.url);
  for (let index = 0; index < 10; index++) {
    await api.addProduct({sku: `TS${index}`});
  }
  const reply = await api.fetch('GET', '/sync');
  expect(reply.headers.get('content-encoding')).toBe('gzip');
  const {changes} = await reply.json();
  expect(changes.filter(each => each.collection === 'products')).toHaveLength(
    10,
  );
});

test('only a field that must be given is called required', async () => {
  const api = await ApiUser.owner(server.url);
  const {status, body} = await api.attempt('POST', '/orders', {
    kind: 'sales',
    contactId: null,
    date: null,
  });
  expect(status).toBe(422);
  expect(body.fields).toEqual({contactId: 'Required', date: 'Cannot be empty'});
});
