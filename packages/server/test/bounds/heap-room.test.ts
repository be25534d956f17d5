import v8 from 'node:v8';
import {range} from 'es-toolkit';
import {expect, test, vi} from 'vitest';
import {serverForFile} from '../support';

const server = serverForFile();

test('an import that outgrows the heap is refused whole, with the cause', async () => {
  const api = await server.owner();
  const file = Buffer.from(
    ['Name,SKU,Price', ...range(5000).map(n => `Mug ${n},M${n},5`)].join('\n'),
  );
  const atFirst = v8.getHeapStatistics();
  const heap = vi
    .spyOn(v8, 'getHeapStatistics')
    .mockReturnValueOnce(atFirst)
    .mockReturnValue({...atFirst, used_heap_size: atFirst.heap_size_limit});

  const reply = await api.upload('/imports/products', file);
  heap.mockRestore();

  expect(await reply.json()).toMatchObject({
    code: 'TOO_LARGE',
    message: expect.stringContaining('too little memory'),
  });
  expect(await api.list('products')).toEqual([]);
});
