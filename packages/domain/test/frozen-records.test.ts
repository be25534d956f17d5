import {expect, test} from 'vitest';
import {NO_RECORDS, WorkingSet} from '../src';

test('under test, a shared record cannot be changed in place', async () => {
  const records = new WorkingSet(NO_RECORDS);
  records.put('orders', {id: 'a', lines: [{qty: '1'}]} as any);
  const [order] = await records.get('orders', ['a']);
  expect(() => (order.lines[0].qty = '2')).toThrow('read only');
});
