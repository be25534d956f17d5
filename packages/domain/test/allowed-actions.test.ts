import {expect, test} from 'vitest';
import {editReach, mayRepeat, orderPapers, packingState} from '../src';

const order = (fields = {}) => ({
  kind: 'sales',
  status: 'confirmed',
  channel: 'direct',
  lines: [
    {id: 'a', qty: '2'},
    {id: 'b', qty: '0.5'},
  ],
  ...fields,
});

test.each([
  ['direct', {}, false],
  ['direct', {a: '1'}, true],
  ['direct', {a: '1', b: '0.6'}, false],
  ['direct', {a: '1', b: 'x'}, false],
  ['marketplaceA', {a: '2'}, false],
  ['marketplaceA', {a: '2', b: '0.50'}, true],
])('a %s order packed as %j can ship: %s', (channel, texts, canShip) => {
  expect(packingState(order({channel}), texts).canShip).toBe(canShip);
});

test.each([
  [{status: 'draft'}, ['quotation']],
  [{}, ['confirmation', 'deliveryNote']],
  [{kind: 'purchase', status: 'draft'}, ['confirmation']],
  [{status: 'cancelled'}, []],
  [{status: 'draft', lines: []}, []],
])('the papers of %j are %j', (fields, papers) => {
  expect(orderPapers(order(fields))).toEqual(papers);
});

test('editing and repeating follow the state, the role and the contact', () => {
  expect(editReach(null, 'purchase', 'sales')).toBeUndefined();
  expect(editReach(order(), 'sales', 'sales')).toBe('edit');
  expect(editReach(order({status: 'shipped'}), 'sales', 'sales')).toBe(
    'editPrices',
  );
  expect(mayRepeat(order(), {archived: false}, 'sales')).toBe(true);
  expect(mayRepeat(order(), {archived: true}, 'sales')).toBe(false);
  expect(mayRepeat(order(), {archived: false}, 'viewer')).toBe(false);
});
