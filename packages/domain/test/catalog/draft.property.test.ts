import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  addOption,
  addValues,
  codeKey,
  combinationCount,
  draftOf,
  editRow,
  editRows,
  effectsOfSaving,
  giveExisting,
  liveRows,
  moveOption,
  moveValue,
  removeOption,
  removeValue,
  renameOption,
  renameValue,
  rowKey,
  skuOf,
  withSuggestedSkus,
} from '../../src';
import {figures, openShop, withOptions} from './shop';

const WORDS = ['S', 's', 'M', 'Işık', 'isik', 'Açık Mavi', '38,5', '385', '红'];

const KEEPING = {
  addOption: draft => addOption(draft, `Seçenek ${draft.nextKey}`),
  renameOption: (draft, {option, word}) =>
    renameOption(draft, option.key, `${word} ${option.key}`),
  moveOption: (draft, {option, by}) => moveOption(draft, option.key, by),
  addValues: (draft, {option, word}) => addValues(draft, option.key, [word]),
  renameValue: (draft, {option, value, word}) =>
    renameValue(draft, option.key, value, word),
  moveValue: (draft, {option, value, by}) =>
    moveValue(draft, option.key, value, by),
  giveExisting: (draft, {option, value}) =>
    option.isNew && value ? giveExisting(draft, option.key, value) : draft,
  setPrice: (draft, {value}) => editRows(draft, value, {salePrice: '12.5'}),
};
const EVERY = {
  ...KEEPING,
  removeOption: (draft, {option, value}) =>
    removeOption(draft, option.key, value),
  removeValue: (draft, {option, value}) =>
    value ? removeValue(draft, option.key, value) : draft,
  toggle: (draft, {n}) => editRow(draft, n % draft.rows.length, {on: n > 60}),
};

const steps = moves =>
  fc.array(
    fc.record({
      move: fc.constantFrom(...Object.keys(moves)),
      n: fc.nat(99),
      m: fc.nat(99),
      word: fc.constantFrom(...WORDS),
      by: fc.constantFrom(-1, 1),
    }),
    {maxLength: 25, size: 'max'},
  );

function play(start, played) {
  return played.reduce((draft, step) => {
    const option = draft.options[step.n % draft.options.length];
    const value = option?.values[step.m % option.values.length]?.key;
    return option
      ? EVERY[step.move](draft, {...step, option, value})
      : KEEPING.addOption(draft);
  }, start);
}

const shirt = shop =>
  shop.save(
    editRows(withOptions({Beden: ['S', 'M'], Renk: ['a', 'b']}), 'k1', {
      stockQty: '3',
    }),
  );
const SETTINGS = {seed: 2027, numRuns: 150};

test('every combination has one row, with a SKU of its own in ASCII', () => {
  fc.assert(
    fc.property(steps(EVERY), played => {
      const draft = withSuggestedSkus(play(draftOf(), played), 'GM');
      const count = combinationCount(draft.options);
      const skus = draft.rows.map(skuOf);
      expect(draft.rows).toHaveLength(count);
      expect(new Set(draft.rows.map(row => rowKey(row.picks))).size).toBe(
        count,
      );
      expect(new Set(skus.map(codeKey)).size).toBe(count);
      expect(skus.join('')).toMatch(/^[A-Z0-9-]+$/);
    }),
    SETTINGS,
  );
});

test('renaming, reordering and adding never cost a variant its id, SKU or stock', async () => {
  await fc.assert(
    fc.asyncProperty(steps(KEEPING), async played => {
      const shop = openShop();
      const before = await shirt(shop);
      const after = await shop.save(play(draftOf(before), played));
      for (const {id, sku, stockQty} of before.variants) {
        expect(after.variants.find(each => each.id === id)).toMatchObject({
          sku,
          stockQty,
          archived: false,
        });
      }
    }),
    SETTINGS,
  );
});

test('saving does what the summary said, and no stock is lost', async () => {
  await fc.assert(
    fc.asyncProperty(steps(EVERY), steps(EVERY), async (...sittings) => {
      const shop = openShop();
      let product = await shirt(shop);
      for (const played of sittings) {
        const draft = play(draftOf(product), played);
        fc.pre(liveRows(draft).length > 0);
        const said = await effectsOfSaving(shop.records, draft);
        const saved = await shop.save(draft).catch(error => {
          // A variant may not take the options of an archived one.
          fc.pre(!error.message.includes('same options'));
          throw error;
        });
        const stateIn = ({variants}, id) =>
          variants.find(each => each.id === id)?.archived;
        const ids = new Set(
          [...product.variants, ...saved.variants].map(each => each.id),
        );
        const went = (from, to) =>
          [...ids].filter(
            id => stateIn(product, id) === from && stateIn(saved, id) === to,
          ).length;
        expect(said.added).toHaveLength(went(undefined, false));
        expect(said.restored).toHaveLength(went(true, false));
        expect(said.archived).toHaveLength(went(false, true));
        expect(said.deleted).toHaveLength(went(false, undefined));
        expect(figures(saved.variants)).toBe('6 / 0 / 6');
        product = saved;
      }
    }),
    SETTINGS,
  );
});
