import {
  liveItemsOf,
  type Item,
  type OptionValues,
  type ProductWithVariants,
} from '@erp/domain';
import {ChipRow, FieldFrame} from '@erp/ui';
import type {ReactElement} from 'react';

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

/** One row of chips per option. A value that does not go with the others starts the choice anew. */
export function OptionChooser({
  product,
  chosen,
  onChange,
}: {
  product: ProductWithVariants;
  chosen: OptionValues;
  onChange: (chosen: OptionValues) => void;
}): ReactElement[] {
  function choose(name: string, value: string): void {
    const next = {...chosen, [name]: value};
    onChange(itemsWith(product, next).length > 0 ? next : {[name]: value});
  }
  return product.options.map(({name, values}) => (
    <FieldFrame key={name} label={name}>
      <ChipRow
        wrap
        label={name}
        options={values.map(value => ({value, label: value}))}
        value={chosen[name]}
        onChange={value => choose(name, value)}
      />
    </FieldFrame>
  ));
}
