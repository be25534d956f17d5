import {expect, test} from 'vitest';
import {returnFaults} from '../../src/operations/return-faults';
import {serverForFile} from '../support';
import {returnsShop} from './shop';

const server = serverForFile();

test('the check of the books finds a return that differs from its invoice, its credit or its stock', async () => {
  const {owner, invoice, credit, line} = await returnsShop(server);
  const made = await credit(await invoice([line(1)]), [line(1)]);
  const {changes} = await owner.get('/sync');
  const movements = await owner.list('stock-movements');
  async function faultsWith(...returns) {
    const found = [];
    for await (const fault of returnFaults(async function* (name) {
      yield* (
        {returns, movements}[name] ??
        changes
          .filter(each => each.collection === name)
          .map(each => each.record)
      );
    }))
      found.push(fault);
    return found.join('\n');
  }
  expect(await faultsWith(made)).toBe('');
  expect(await faultsWith(made, {...made, id: 'twin'})).toMatch(
    /More was returned.*credits its contact 0\.00.*stock movements/s,
  );
  expect(await faultsWith()).toMatch(
    /0 standing returns.*credited, but missing/s,
  );
});
