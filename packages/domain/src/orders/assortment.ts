// A product's variants laid out for taking an order: rows of colours, cells of sizes.
import {chunk, groupBy, meanBy, minBy, omit, sortBy} from 'es-toolkit';
import {
  optionsKey,
  variantLabel,
  type Item,
  type OptionValues,
  type ProductWithVariants,
} from '../catalog';

const MOST_CELLS_IN_ROW = 24;

export interface AssortmentRow {
  key: string;
  /** The values of the other options; empty for a product with one option. */
  title: string;
  /** A combination that the product lacks has no item, and keeps its column. */
  cells: Array<{value: string; item: Item | undefined}>;
}

export function liveItemsOf(product: ProductWithVariants): Item[] {
  return product.variants
    .filter(variant => !variant.archived)
    .map(variant => ({product, variant}));
}

/** The live items that have every one of the values. */
export function itemsWith(
  product: ProductWithVariants,
  chosen: OptionValues,
): Item[] {
  const pairs = Object.entries(chosen);
  return liveItemsOf(product).filter(({variant}) =>
    pairs.every(([name, value]) => variant.options[name] === value),
  );
}

/** The option with the shortest values, such as S, M and L, runs across. */
export function assortmentOf(product: ProductWithVariants): AssortmentRow[] {
  const choices = product.options.filter(({values}) => values.length > 1);
  const across = minBy(choices, ({values}) =>
    meanBy(values, value => value.length),
  );
  if (!across) {
    return [];
  }
  const others = ({variant}: Item): Item['variant'] => ({
    ...variant,
    options: omit(variant.options, [across.name]),
  });
  const inOrder = sortBy(
    liveItemsOf(product),
    product.options
      .filter(option => option !== across)
      .map(
        ({name, values}) =>
          ({variant}: Item) =>
            values.indexOf(variant.options[name] ?? ''),
      ),
  );
  const rows = groupBy(inOrder, item => optionsKey(others(item).options));
  return Object.entries(rows).flatMap(([key, items]) => {
    const byValue = new Map(
      items.map(item => [item.variant.options[across.name], item]),
    );
    const title = variantLabel({product, variant: others(items[0] as Item)});
    const cells = across.values.map(value => ({
      value,
      item: byValue.get(value),
    }));
    return chunk(cells, MOST_CELLS_IN_ROW)
      .filter(part => part.some(cell => cell.item))
      .map((part, index) => ({key: `${key}${index}`, title, cells: part}));
  });
}
