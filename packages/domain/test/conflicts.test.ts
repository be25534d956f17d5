import fc from 'fast-check';
import {expect, test} from 'vitest';
import {differences, keepMine} from '../src';

const figure = fc.integer({min: 1, max: 3});
const lines = fc.uniqueArray(
  fc.record({
    id: fc.constantFrom('a', 'b', 'c', 'd'),
    qty: figure,
    price: figure,
  }),
  {selector: line => line.id},
);
const content = fc.record({note: figure, date: figure, lines});
const holds = (check: (base, mine, theirs) => void) =>
  fc.assert(
    fc.property(content, content, content, (...all) => void check(...all)),
    {seed: 5, numRuns: 500},
  );
const merged = (base, mine, theirs) => ({
  ...theirs,
  ...keepMine(base, mine, theirs),
});
const byId = record =>
  Object.fromEntries(record.lines.map(l => [l.id, {...l}]));

test('if I changed nothing, their version stands', () =>
  holds((base, _, theirs) =>
    expect(merged(base, base, theirs)).toEqual({...theirs}),
  ));

test('if they changed nothing, my version stands', () =>
  holds((base, mine) => {
    const result = merged(base, mine, base);
    expect({...result, lines: byId(result)}).toEqual({
      ...mine,
      lines: byId(mine),
    });
  }));

test('a line that either of us added survives, and one that I removed does not', () =>
  holds((base, mine, theirs) => {
    const [was, my, their, result] = [
      base,
      mine,
      theirs,
      merged(base, mine, theirs),
    ].map(byId);
    for (const id of Object.keys({...was, ...my, ...their})) {
      if (!was[id]) expect(result[id]).toEqual(my[id] ?? their[id]);
      else if (!my[id]) expect(result[id]).toBeUndefined();
    }
  }));

test('the side that the sheet marks is the one that keeping mine gives', () =>
  holds((base, mine, theirs) => {
    const result = merged(base, mine, theirs);
    for (const each of differences(base, mine, theirs)) {
      const holder = each.part
        ? byId(result)[each.part.content.id as string]
        : result;
      expect(each.field ? holder[each.field] : holder).toEqual(
        each.isMine ? each.mine : each.theirs,
      );
    }
  }));
