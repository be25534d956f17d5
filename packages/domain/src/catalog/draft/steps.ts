// What the edits of options and of values are made of.
import {omit, uniqBy} from 'es-toolkit';
import {
  rowKey,
  type DraftOption,
  type DraftRow,
  type DraftValue,
  type Picks,
  type VariantDraft,
} from './draft';

export function withOption(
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

export const optionOf = (
  draft: VariantDraft,
  key: string,
): DraftOption | undefined => draft.options.find(option => option.key === key);

export const valuesOf = (
  draft: VariantDraft,
  optionKey: string,
): DraftValue[] => optionOf(draft, optionKey)?.values ?? [];

export const keyWithout = (picks: Picks, optionKey: string): string =>
  rowKey(omit(picks, [optionKey]));

export function moved<Item extends DraftValue>(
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

export const repicked = (
  row: DraftRow,
  option: string,
  value: string,
): DraftRow => ({
  ...row,
  picks: {...row.picks, [option]: value},
});

/** Keeps the rows of one value, which from then on do without the option. */
export function collapsed(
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
