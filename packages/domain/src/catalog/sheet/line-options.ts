import {codeKey} from '../../core';
import {
  optionValue,
  type OptionValues,
  type ProductOption,
  type Variant,
} from '../product';
import type {SheetLine} from './sheet-lines';

export interface OptionReading {
  /** A line's options, spelled as the product spells them. */
  optionsOf(line: SheetLine): OptionValues;
  /** The file's name for each of the product's options that it calls otherwise. */
  otherNames: Map<string, string>;
}

/** A column that the product lacks is one of its options by another name, if it holds that one's values. */
export function readOptionsAs(
  options: ProductOption[],
  lines: SheetLine[],
  variantOf: (line: SheetLine) => Variant | undefined,
): OptionReading {
  const fileNames = new Map(
    lines
      .flatMap(line => Object.keys(line.options ?? {}))
      .map(name => [codeKey(name), name]),
  );
  const names = new Map(options.map(({name}) => [codeKey(name), name]));
  const otherNames = new Map<string, string>();
  const known = lines.filter(variantOf);
  for (const [key, fileName] of [...fileNames].filter(
    ([each]) => !names.has(each),
  )) {
    const filled = known.filter(line =>
      optionValue(line.options ?? {}, fileName),
    );
    const valueKey = (values: OptionValues | undefined, name: string): string =>
      codeKey(optionValue(values ?? {}, name) ?? '');
    const same = options.find(
      ({name}) =>
        !fileNames.has(codeKey(name)) &&
        !otherNames.has(name) &&
        filled.length > 0 &&
        filled.every(
          line =>
            valueKey(line.options, fileName) ===
            valueKey(variantOf(line)?.options, name),
        ),
    );
    if (same) {
      names.set(key, same.name);
      otherNames.set(same.name, fileName);
    }
  }

  const values = new Map<string, string>();
  const firstSpelling = (
    seen: Map<string, string>,
    text: string,
    scope = '',
  ): string => {
    const key = scope + codeKey(text);
    const spelling = seen.get(key) ?? text;
    seen.set(key, spelling);
    return spelling;
  };
  const spell = (name: string, value: string): [string, string] => {
    const own = firstSpelling(names, name);
    return [own, firstSpelling(values, value, `${own}\0`)];
  };
  options.forEach(option =>
    option.values.forEach(value => spell(option.name, value)),
  );
  return {
    otherNames,
    optionsOf: line =>
      Object.fromEntries(
        Object.entries(line.options ?? {}).map(pair => spell(...pair)),
      ),
  };
}
