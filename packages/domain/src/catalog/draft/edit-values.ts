import {groupBy, uniq, uniqBy} from 'es-toolkit';
import {codeKey, field, fieldMessages, type Wording} from '../../core';
import {MOST_COMBINATIONS, MOST_VARIANTS} from '../product';
import {
  arranged,
  combinationCount,
  liveRows,
  type DraftRow,
  type DraftValue,
  type VariantDraft,
} from './draft';
import {giveExisting, valueOfExisting} from './edit-options';
import {
  collapsed,
  keyWithout,
  moved,
  optionOf,
  repicked,
  valuesOf,
  withOption,
} from './steps';

export const VALUE_EXISTS: Wording = {
  en: 'This option already has that value',
  tr: 'Bu seçenekte bu değer zaten var',
};

export const TOO_MANY_COMBINATIONS: Wording = {
  en: 'That makes too many combinations. Split this into several products',
  tr: 'Çok fazla kombinasyon oluşuyor. Birkaç ayrı ürüne bölün',
};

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

/** A new colour of size M costs what the other colours of M do. */
function priceAmong(siblings: DraftRow[], isNewOption: boolean): string {
  const [shared = '', another] = uniq(siblings.map(row => row.salePrice));
  const original = isNewOption ? siblings.find(row => row.saved) : undefined;
  return another === undefined ? shared : (original?.salePrice ?? '');
}

/** The rows that are there take an option's first value; the others start with no codes or stock. */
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
  // A new option multiplies a stored product's variants, not its missing combinations.
  const multiplies = Boolean(
    draft.product && optionOf(draft, optionKey)?.isNew,
  );
  const existing = groupBy(liveRows(next), row =>
    keyWithout(row.picks, optionKey),
  );
  return arranged(
    withOption(next, optionKey, () => ({values: [...values, ...added]})),
    picks => {
      const siblings = existing[keyWithout(picks, optionKey)] ?? [];
      return {
        on: !multiplies || siblings.length > 0,
        salePrice: priceAmong(siblings, multiplies),
      };
    },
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
  const option = optionOf(draft, optionKey);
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

/** Adds one of a series at its place: XS goes before S, whenever it is tapped. */
export function addUsualValue(
  draft: VariantDraft,
  optionKey: string,
  name: string,
  series: string[],
): VariantDraft {
  const added = addValues(draft, optionKey, [name]);
  const values = valuesOf(added, optionKey);
  const later = series.slice(series.indexOf(name) + 1);
  const place = values.findIndex(value => later.includes(value.name));
  const last = values.at(-1);
  return added === draft || place < 0 || !last
    ? added
    : moveValue(added, optionKey, last.key, place - values.length + 1);
}
