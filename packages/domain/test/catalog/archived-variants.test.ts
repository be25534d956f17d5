import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  addValues,
  draftOf,
  editRow,
  editRows,
  giveExisting,
  liveVariants,
  moveOption,
  removeOption,
  removeValue,
  renameOption,
  renameValue,
} from '../../src';
import {keysOf, openShop, rowAt, variantOf, withOptions} from './shop';

/** A shirt with 5 of each variant, and a function that saves one sitting in its form. */
async function shirt(
  options: object = {Size: ['S', 'M'], Colour: ['Red', 'Blue']},
) {
  const shop = openShop();
  const first = await shop.save(
    editRows(withOptions(options), undefined, {stockQty: '5'}),
  );
  const edit = async (...steps) =>
    shop.save(
      steps.reduce(
        (draft, step) => step(draft),
        draftOf(await shop.product(first.id)),
      ),
    );
  return {shop, first, edit};
}
const tick = (label, on) => draft => editRow(draft, rowAt(draft, label), {on});
const rename = (from, to) => draft =>
  renameValue(draft, ...keysOf(draft, from), to);
const remove = value => draft => removeValue(draft, ...keysOf(draft, value));
const addBeside = (value, added) => draft =>
  addValues(draft, keysOf(draft, value)[0], [added]);

test('an archived variant follows a renamed value and a new option, and comes back with its stock', async () => {
  const {first, edit} = await shirt();
  await edit(tick('M / Blue', false));
  await edit(rename('Blue', 'Navy'));
  await edit(
    draft => withOptions({Fit: ['Slim', 'Wide']}, draft),
    draft => giveExisting(draft, ...keysOf(draft, 'Wide')),
  );
  const back = await edit(tick('M / Navy / Wide', true));
  expect(variantOf(back, 'M / Navy / Wide')).toMatchObject({
    id: variantOf(first, 'M / Blue').id,
    stockQty: '5',
    archived: false,
  });
});

test('it follows a rename that no live variant shows', async () => {
  const {first, edit} = await shirt({Size: ['S', 'M']});
  await edit(rename('M', 'Medium'), tick('Medium', false));
  const back = await edit(addBeside('S', 'Medium'));
  expect(liveVariants(back).map(each => each.id)).toEqual(
    first.variants.map(each => each.id),
  );
});

test('it follows an edit over the API, which lists only the live variants', async () => {
  const {shop, edit} = await shirt();
  const product = await edit(tick('M / Blue', false));
  const saved = await shop.run('updateProduct', {
    id: product.id,
    baseVersion: product.version,
    variants: liveVariants(product).map(({id, sku, options}) => ({
      id,
      sku,
      options: {
        Renk: {Red: 'Al', Blue: 'Mavi'}[options.Colour],
        Beden: options.Size,
        constructor: 'Acme',
      },
    })),
  });
  expect(saved.variants.at(-1).options).toEqual({
    Beden: 'M',
    Renk: 'Mavi',
    constructor: 'Acme',
  });
});

test('the variants of a removed option return when it does', async () => {
  const {first, edit} = await shirt();
  await edit(draft => removeOption(draft, ...keysOf(draft, 'Red')));
  await edit(rename('M', 'Medium'));
  const back = await edit(draft =>
    withOptions({Colour: ['Red', 'Blue']}, draft),
  );
  expect(liveVariants(back).map(each => each.id)).toEqual(
    first.variants.map(each => each.id),
  );
});

test('a rename onto an archived variant names it', async () => {
  const {edit} = await shirt({Size: ['S', 'M']});
  await edit(remove('M'));
  await expect(edit(rename('S', 'M'))).rejects.toThrow('archived variant GM-M');
});

test('after any renames, moves and new options, a removed value brings its own variants back', async () => {
  const moves = [
    (draft, n) =>
      renameOption(
        draft,
        draft.options[n % draft.options.length].key,
        `Option ${n}`,
      ),
    (draft, n) => {
      const {key, values} = draft.options[n % draft.options.length];
      const value = values[n % values.length];
      return renameValue(draft, key, value.key, `${value.name}${n}`);
    },
    (draft, n) =>
      moveOption(draft, draft.options[n % draft.options.length].key, 1),
    draft =>
      draft.options.length < 3
        ? withOptions({Fit: ['Narrow', 'Wide']}, draft)
        : draft,
  ];
  const sitting = fc.array(fc.tuple(fc.constantFrom(...moves), fc.nat(5)), {
    maxLength: 5,
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(sitting, {maxLength: 3}),
      sitting,
      async (saved, last) => {
        let turn = 0;
        const steps = played =>
          played.map(
            ([move, n]) =>
              draft =>
                move(draft, 6 * turn++ + n),
          );
        const {edit} = await shirt({
          Size: ['S', 'M', 'L'],
          Colour: ['Red', 'Blue'],
        });
        await edit(remove('L'));
        for (const played of saved) await edit(...steps(played));
        const back = await edit(...steps(last), draft => {
          const sizes = draft.options.find(({values}) =>
            values[0].name.startsWith('S'),
          );
          return addValues(draft, sizes.key, ['L']);
        });
        expect(back.variants.filter(each => each.archived)).toEqual([]);
      },
    ),
    {seed: 2027, numRuns: 200},
  );
});
