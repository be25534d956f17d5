import {
  availableQty,
  exact,
  itemsWith,
  optionValue,
  type OptionValues,
  type ProductOption,
  type ProductWithVariants,
} from '@erp/domain';
import {ChipRow, FieldFrame, type ChipOption} from '@erp/ui';
import {omit} from 'es-toolkit';
import type {ReactElement} from 'react';

/** One row of chips per option. A value that does not go with the others starts the choice anew. */
export function OptionChooser({
  product,
  chosen,
  marksSoldOut,
  onChange,
}: {
  product: ProductWithVariants;
  chosen: OptionValues;
  /** Marks the values of which, with the others chosen, nothing is available. */
  marksSoldOut: boolean;
  onChange: (chosen: OptionValues) => void;
}): ReactElement[] {
  function choose(name: string, value: string): void {
    const next = {...chosen, [name]: value};
    onChange(itemsWith(product, next).length > 0 ? next : {[name]: value});
  }
  function optionsOf({name, values}: ProductOption): Array<ChipOption<string>> {
    const inStock = new Set(
      itemsWith(product, omit(chosen, [name]))
        .filter(({variant}) => exact(availableQty(variant)).gt(0))
        .map(({variant}) => optionValue(variant.options, name)),
    );
    return values.map(value => ({
      value,
      label: value,
      ...(marksSoldOut &&
        !inStock.has(value) && {tone: 'error', icon: 'cancel'}),
    }));
  }
  return product.options.map(({name, values}) => (
    <FieldFrame key={name} label={name}>
      <ChipRow
        wrap
        label={name}
        options={optionsOf({name, values})}
        value={optionValue(chosen, name)}
        onChange={value => choose(name, value)}
      />
    </FieldFrame>
  ));
}
