import {expect, test} from 'vitest';
import {
  addValues,
  draftOf,
  editRows,
  salePriceOf,
  splitValues,
  unclearCommaFault,
} from '../../src';
import {keysOf, openShop, withOptions} from './shop';

const prices = product =>
  product.variants.map(variant => Number(salePriceOf({product, variant})));

test.each(['stored', 'new'])(
  'each colour of a %s shirt costs what its size does',
  async kind => {
    const shop = openShop();
    const sizes = withOptions({Size: ['S', 'M']});
    let draft = editRows(sizes, keysOf(sizes, 'M')[1], {salePrice: '130'});
    if (kind === 'stored') draft = draftOf(await shop.save(draft));
    const coloured = await shop.save(
      withOptions({Colour: ['Red', 'Blue']}, draft),
    );
    expect(prices(coloured)).toEqual([100, 100, 130, 130]);

    draft = draftOf(coloured);
    draft = addValues(draft, keysOf(draft, 'Red')[0], ['Green']);
    draft = addValues(draft, keysOf(draft, 'S')[0], ['L']);
    expect(prices(await shop.save(draft))).toEqual([
      100, 100, 100, 130, 130, 130, 100, 100, 100,
    ]);
  },
);

test.each([
  ['37,37,5', '37|37,5'],
  ['37,5,38', '37,5|38'],
  ['36,36,5,37,37,5,', '36|36,5|37|37,5'],
  ['37 37,5 38', '37|37,5|38'],
  ['4, 4,5, 5', '4|4,5|5'],
  ['4,5,', '4,5'],
  ['37.5,38', '37.5|38'],
  ['0,33 L,0,5 L', '0,33 L|0,5 L'],
  ['20,25,30', '20|25|30'],
  ['32,33', '32|33'],
])('the sizes %s are %s', (text, values) => {
  expect(unclearCommaFault(text)).toBe(false);
  expect(splitValues(text).join('|')).toBe(values);
});

test.each(['4,5,6', '4,4,5'])('%s is asked about', text => {
  expect(unclearCommaFault(text)).toMatchObject({
    en: expect.stringContaining('4,5 one value or two'),
  });
});
