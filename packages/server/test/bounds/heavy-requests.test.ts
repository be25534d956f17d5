import {range} from 'es-toolkit';
import {expect, test} from 'vitest';
import {openShop, startProcess} from '../operations/support';

test('large bodies and large writes, many at once, are all answered within a heap of 256 MB', async () => {
  const server = await startProcess({NODE_OPTIONS: '--max-old-space-size=256'});
  const {api, order, variants} = await openShop(server);
  const junk = Buffer.from(`[${'{},'.repeat(1_390_000)}{}]`);
  const lines = Array(1000).fill(order.lines[0]);

  const refused = await Promise.all(
    [...Array(6).fill(junk), junk.subarray(1)].map(body =>
      api.fetch('POST', '/orders', body),
    ),
  );
  expect(refused.map(({status}) => status)).toEqual([
    ...Array(6).fill(422),
    400,
  ]);

  // They are too many for one batch.
  const drafts = await Promise.all(
    range(8).map(() => api.addOrder({...order, lines})),
  );
  await Promise.all(drafts.map(({id}) => api.post(`/orders/${id}/confirm`)));
  expect(await api.stockOf(variants[0])).toBe('1000000 / 8000');
});
