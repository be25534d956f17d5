import {MOST_OPTIONS} from '../product';
import {arranged, type DraftRow, type VariantDraft} from './draft';
import {
  collapsed,
  keyWithout,
  moved,
  repicked,
  valuesOf,
  withOption,
} from './steps';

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
  const others = (row: DraftRow): string => keyWithout(row.picks, optionKey);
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
