import {omit, uniqBy} from 'es-toolkit';
import {codeKey, field, fieldMessages, type Wording} from '../../core';
import {MOST_OPTIONS, MOST_VARIANTS} from '../product';
import {
  arranged,
  combinationCount,
  MOST_COMBINATIONS,
  rowKey,
  type DraftOption,
  type DraftRow,
  type DraftValue,
  type VariantDraft,
} from './draft';

export const VALUE_EXISTS: Wording = {
  en: 'This option already has that value',
  tr: 'Bu seçenekte bu değer zaten var',
};

export const TOO_MANY_COMBINATIONS: Wording = {
  en: 'That makes too many combinations. Split this into several products',
  tr: 'Çok fazla kombinasyon oluşuyor. Birkaç ayrı ürüne bölün',
};

function withOption(
  draft: VariantDraft,
  optionKey: string,
  edit: (option: DraftOption) => Partial<DraftOption>,
): VariantDraft {
  return {
    ...draft,
    options: draft.options.map(option =>
      option.key === optionKey ? {...option, ...edit(option)} : option,
    ),
  };
}

function valuesOf(draft: VariantDraft, optionKey: string): DraftValue[] {
  return draft.options.find(each => each.key === optionKey)?.values ?? [];
}

function moved<Item extends DraftValue>(
  items: Item[],
  key: string,
  by: number,
): Item[] {
  const from = items.findIndex(item => item.key === key);
  const rest = [...items];
  const taken = from < 0 ? [] : rest.splice(from, 1);
  rest.splice(Math.max(0, from + by), 0, ...taken);
  return rest;
}

const repicked = (row: DraftRow, option: string, value: string): DraftRow => ({
  ...row,
  picks: {...row.picks, [option]: value},
});

export function addOption(draft: VariantDraft, name = ''): VariantDraft {
  if (draft.options.length >= MOST_OPTIONS) {
    return draft;
  }
  const option = {key: `k${draft.nextKey}`, name, values: [], isNew: true};
  return {
    ...draft,
    options: [...draft.options, option],
    nextKey: draft.nextKey + 1,
  };
}

export function renameOption(
  draft: VariantDraft,
  optionKey: string,
  name: string,
): VariantDraft {
  return withOption(draft, optionKey, () => ({name}));
}

export function moveOption(
  draft: VariantDraft,
  optionKey: string,
  by: number,
): VariantDraft {
  return arranged({...draft, options: moved(draft.options, optionKey, by)});
}

/** Keeps the rows of one value, which from then on do without the option. */
function collapsed(
  draft: VariantDraft,
  optionKey: string,
  keptValueKey: string | undefined,
): VariantDraft {
  const kept = draft.rows.filter(
    ({picks}) => (picks[optionKey] ?? keptValueKey) === keptValueKey,
  );
  const rows = uniqBy(
    kept.map((row): DraftRow => {
      const picks = omit(row.picks, [optionKey]);
      return rowKey(picks) === '' && !row.saved
        ? {...row, picks, on: true, sku: null, salePrice: ''}
        : {...row, picks, on: row.on || rowKey(picks) === ''};
    }),
    row => rowKey(row.picks),
  );
  return withOption({...draft, rows}, optionKey, () => ({
    values: [],
    isNew: true,
  }));
}

/** The value that the stored variants have been given for a new option. */
export function valueOfExisting(
  draft: VariantDraft,
  optionKey: string,
): string | undefined {
  return draft.rows.find(row => row.saved?.archived === false)?.picks[
    optionKey
  ];
}

export function removeOption(
  draft: VariantDraft,
  optionKey: string,
  keptValueKey = valueOfExisting(draft, optionKey) ??
    valuesOf(draft, optionKey)[0]?.key,
): VariantDraft {
  const {options, ...rest} = collapsed(draft, optionKey, keptValueKey);
  return arranged({
    ...rest,
    options: options.filter(option => option.key !== optionKey),
  });
}

/** Says which value of a new option the stored variants have. */
export function giveExisting(
  draft: VariantDraft,
  optionKey: string,
  valueKey: string,
): VariantDraft {
  const from = valueOfExisting(draft, optionKey);
  if (from === undefined || from === valueKey) {
    return draft;
  }
  const others = (row: DraftRow): string =>
    rowKey(omit(row.picks, [optionKey]));
  const moving = new Set(
    draft.rows
      .filter(row => row.saved && row.picks[optionKey] === from)
      .map(others),
  );
  const swap = {[from]: valueKey, [valueKey]: from};
  const rows = draft.rows.map(row => {
    const to = swap[row.picks[optionKey] ?? ''];
    return to && moving.has(others(row)) ? repicked(row, optionKey, to) : row;
  });
  return arranged({...draft, rows});
}

const DECIMAL_COMMA = /^[^,]*\d,(\d|[27]5|33)(?!\d)[^,]*$/;

/** The values in a typed or pasted text: "S, M, L". The comma of 38,5 stays. */
export function splitValues(text: string): string[] {
  return text
    .split(/[;\t\r\n]|,\s/)
    .flatMap(part => (DECIMAL_COMMA.test(part) ? part : part.split(',')))
    .map(part => part.trim())
    .filter(Boolean);
}

function freshNames(values: DraftValue[], names: string[]): string[] {
  const known = new Set(values.map(value => codeKey(value.name)));
  return uniqBy(
    names.map(name => name.trim()),
    codeKey,
  ).filter(name => name !== '' && !known.has(codeKey(name)));
}

/** Why these values cannot be added, if they cannot. */
export function newValuesFault(
  draft: VariantDraft,
  optionKey: string,
  names: string[],
): Wording | false {
  const values = valuesOf(draft, optionKey);
  const fresh = freshNames(values, names);
  const others = draft.options.filter(option => option.key !== optionKey);
  const count = values.length + fresh.length;
  if (fresh.length === 0) {
    return VALUE_EXISTS;
  }
  if (
    count > MOST_VARIANTS ||
    count * combinationCount(others) > MOST_COMBINATIONS
  ) {
    return TOO_MANY_COMBINATIONS;
  }
  return (
    fresh.map(name => field.textFault(name, field.NAME_LENGTH)).find(Boolean) ??
    false
  );
}

/** The rows that are there take an option's first value; the others start empty. */
export function addValues(
  draft: VariantDraft,
  optionKey: string,
  names: string[],
): VariantDraft {
  if (newValuesFault(draft, optionKey, names)) {
    return draft;
  }
  const values = valuesOf(draft, optionKey);
  const added = freshNames(values, names).map((name, at) => ({
    key: `k${draft.nextKey + at}`,
    name,
  }));
  const first = values.length === 0 && added[0]?.key;
  const rows = first
    ? draft.rows.map(row => repicked(row, optionKey, first))
    : draft.rows;
  const next = {...draft, rows, nextKey: draft.nextKey + added.length};
  return arranged(
    withOption(next, optionKey, () => ({values: [...values, ...added]})),
  );
}

export function valueNameFault(
  draft: VariantDraft,
  optionKey: string,
  valueKey: string,
  name: string,
): Wording | false {
  const others = valuesOf(draft, optionKey).filter(v => v.key !== valueKey);
  if (name.trim() === '') {
    return fieldMessages.required;
  }
  return freshNames(others, [name]).length === 0
    ? VALUE_EXISTS
    : field.textFault(name.trim(), field.NAME_LENGTH);
}

export function renameValue(
  draft: VariantDraft,
  optionKey: string,
  valueKey: string,
  name: string,
): VariantDraft {
  if (valueNameFault(draft, optionKey, valueKey, name)) {
    return draft;
  }
  return arranged(
    withOption(draft, optionKey, ({values}) => ({
      values: values.map(value =>
        value.key === valueKey ? {...value, name: name.trim()} : value,
      ),
    })),
  );
}

export function moveValue(
  draft: VariantDraft,
  optionKey: string,
  valueKey: string,
  by: number,
): VariantDraft {
  return arranged(
    withOption(draft, optionKey, ({values}) => ({
      values: moved(values, valueKey, by),
    })),
  );
}

/** Drops the value's rows. Stored variants that were only just given it move on to another. */
export function removeValue(
  draft: VariantDraft,
  optionKey: string,
  valueKey: string,
): VariantDraft {
  const option = draft.options.find(each => each.key === optionKey);
  const values = option?.values.filter(value => value.key !== valueKey) ?? [];
  if (!values[0]) {
    return arranged(collapsed(draft, optionKey, valueKey));
  }
  const {rows} =
    option?.isNew && valueOfExisting(draft, optionKey) === valueKey
      ? giveExisting(draft, optionKey, values[0].key)
      : draft;
  const left = rows.filter(row => row.picks[optionKey] !== valueKey);
  return arranged(
    withOption({...draft, rows: left}, optionKey, () => ({values})),
  );
}
