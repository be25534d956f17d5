// Which variant each of a product's lines is, and the options that it then has.
import {mapKeys, memoize} from 'es-toolkit';
import {codeKey, fieldMessages, type Wording} from '../../core';
import type {ImportLog} from '../../importing';
import {
  MOST_VARIANTS,
  optionsKey,
  optionValue,
  type OptionValues,
  type Variant,
} from '../product';
import type {LineGroup} from './group-lines';
import {readOptionsAs} from './line-options';
import {aboutField, rowMessages} from './row-messages';
import {hasOptions, type SheetLine} from './sheet-lines';

export interface PlacedLine {
  line: SheetLine;
  /** The variant that it is, if that exists. */
  variant?: Variant;
  /** The variant's, with the line's laid over them. */
  options: OptionValues;
}

export interface Placement {
  placed: PlacedLine[];
  /** The product's own row. */
  parent?: SheetLine;
}

const ONE_PER_PRODUCT = ['unit', 'vatRate', 'pricesIncludeVat'] as const;

/** A function that names a cell in which a line disagrees with the first that fills it. */
function disagreementCheck(
  lines: SheetLine[],
): (line: SheetLine) => Wording | undefined {
  const firsts = ONE_PER_PRODUCT.flatMap(name => {
    const first = lines.find(line => line[name] !== undefined);
    return first ? {name, value: first[name], row: first.row} : [];
  });
  return line => {
    const other = firsts.find(
      ({name, value}) => (line[name] ?? value) !== value,
    );
    return other && aboutField(other.name, rowMessages.differsFrom(other.row));
  };
}

/** Refuses the lines that would leave some of a stored product's variants without one of its options. */
function withWholeOptions(
  placed: PlacedLine[],
  live: Variant[],
  log: ImportLog,
): PlacedLine[] {
  const optionsAfter = new Map(
    placed.map(each => [each.variant, each.options]),
  );
  const after = live.map(variant => ({
    sku: variant.sku,
    options: optionsAfter.get(variant) ?? variant.options,
  }));
  const oldNames = new Set(live.flatMap(({options}) => Object.keys(options)));
  const skuWithout = memoize(
    (name: string) =>
      after.find(({options}) => !optionValue(options, name))?.sku,
  );
  const common = Object.keys(after[0]?.options ?? {}).filter(
    name => !skuWithout(name),
  );
  return placed.filter(({line, options}) => {
    const lacking = common.find(name => !optionValue(options, name));
    const partial = Object.keys(options).find(
      name => !oldNames.has(name) && skuWithout(name),
    );
    const fault =
      (lacking && rowMessages.lacksOption(lacking)) ||
      (partial && rowMessages.optionOfSome(partial, skuWithout(partial) ?? ''));
    if (fault) {
      log.refuse(line.row, fault);
    }
    return !fault;
  });
}

/** Pairs each good line with its variant, and refuses those that cannot be one. */
export function placeLines(
  {existing, ...group}: LineGroup,
  log: ImportLog,
): Placement {
  const lines = group.lines.filter(line => !line.isBad);
  const variants = existing?.variants ?? [];
  const live = variants.filter(each => !each.archived);
  const bySku = new Map(variants.map(each => [codeKey(each.sku), each]));
  const byOptions = new Map(
    variants.map(each => [optionsKey(each.options), each]),
  );
  const withSku = ({sku = ''}: SheetLine): Variant | undefined =>
    bySku.get(codeKey(sku));
  const {optionsOf, otherNames} = readOptionsAs(
    existing?.options ?? [],
    lines,
    withSku,
  );
  const disagreement = disagreementCheck(lines);
  const rowOf = new Map<string, number>();
  const placed: PlacedLine[] = [];
  let parent: SheetLine | undefined;
  let count = live.length;

  function newVariantFault(line: SheetLine): Wording | false {
    const hasPrice =
      existing ||
      (line.variantPrice ?? line.salePrice ?? (parent ?? lines[0])?.salePrice);
    return (
      (!hasPrice && aboutField('salePrice', fieldMessages.required)) ||
      (line.stockQty?.startsWith('-') &&
        aboutField('stockQty', fieldMessages.negative)) ||
      (count >= MOST_VARIANTS && rowMessages.tooManyVariants)
    );
  }

  for (const line of lines) {
    const options = optionsOf(line);
    const variant = line.sku
      ? withSku(line)
      : byOptions.get(optionsKey(options));
    const namesProduct =
      existing &&
      !variant &&
      !hasOptions(line) &&
      codeKey(line.sku ?? existing.sku) === codeKey(existing.sku);
    if (line.isParent || namesProduct) {
      if (parent) {
        log.refuse(line.row, rowMessages.sameProductAs(parent.row));
      }
      parent ??= line;
      continue;
    }
    const keys = variant
      ? [variant.id]
      : [optionsKey(options), ...(line.sku ? [codeKey(line.sku)] : [])];
    const repeated = keys.map(key => rowOf.get(key)).find(Boolean);
    const fault =
      (variant?.archived && rowMessages.archivedVariant(variant.sku)) ||
      (repeated && rowMessages.sameAs(repeated)) ||
      disagreement(line) ||
      (!variant && newVariantFault(line));
    if (fault) {
      log.refuse(line.row, fault);
    } else {
      keys.forEach(key => rowOf.set(key, line.row));
      placed.push({line, variant, options: {...variant?.options, ...options}});
      count += Number(!variant);
    }
  }

  const whole = withWholeOptions(placed, live, log);
  const renames =
    otherNames.size > 0 &&
    whole.filter(each => each.variant).length === live.length;
  const renamed = (each: PlacedLine): PlacedLine => ({
    ...each,
    options: mapKeys(each.options, (_, name) => otherNames.get(name) ?? name),
  });
  return {placed: renames ? whole.map(renamed) : whole, parent};
}
