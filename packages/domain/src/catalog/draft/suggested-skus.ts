import {codeKey, searchKey} from '../../core';
import {rowKey, type DraftRow, type VariantDraft} from './draft';

const VALUE_CODE_LENGTH = 12;
const PREFIX_LENGTH = 140;

function asciiWords(text: string): string[] {
  return (
    searchKey(text)
      .toUpperCase()
      .match(/[A-Z0-9]+/g) ?? []
  );
}

/**
 * A function that gives the next of `base`, `base-2`, `base-3`… whose key is not
 * taken. It resumes each base's count, since thousands of rows may share one.
 */
function freeCodes(taken: ReadonlySet<string>): (base: string) => string {
  const counts = new Map<string, number>();
  return base => {
    for (let count = counts.get(base) ?? 1; ; count++) {
      const code = count === 1 ? base : `${base}-${count}`;
      if (!taken.has(codeKey(code))) {
        counts.set(base, count + 1);
        return code;
      }
    }
  };
}

/** "Keten Gömlek" gives KET-GOM. `taken` holds code keys. */
export function suggestProductSku(
  name: string,
  taken: ReadonlySet<string> = new Set(),
): string {
  const words = asciiWords(name).slice(0, 3);
  const base = words
    .map(word => word.slice(0, words.length === 1 ? 8 : 3))
    .join('-');
  return base && freeCodes(taken)(base);
}

/**
 * Suggests GM-LACIVERT-S for each new row: plain ASCII, which every scanner and
 * marketplace takes, and unlike any other code of the draft or of `taken`.
 */
export function withSuggestedSkus(
  draft: VariantDraft,
  productSku: string,
  taken: ReadonlySet<string> = new Set(),
): VariantDraft {
  const {options, product} = draft;
  const used = new Set([
    ...taken,
    ...(product?.variants ?? []).map(variant => codeKey(variant.sku)),
    ...draft.rows.map(row => codeKey(row.sku ?? '')),
  ]);
  const nextFree = freeCodes(used);
  const prefix = asciiWords(productSku).join('-').slice(0, PREFIX_LENGTH);
  const codes = new Map(
    options.flatMap(({values}) =>
      values.map((value, at) => [
        value.key,
        asciiWords(value.name).join('').slice(0, VALUE_CODE_LENGTH) ||
          String(at + 1),
      ]),
    ),
  );

  function suggestion({picks, saved}: DraftRow): string {
    const isOnlyVariant = rowKey(picks) === '' && draft.rows.length === 1;
    if (saved) {
      const follows =
        isOnlyVariant &&
        product?.sku !== productSku.trim() &&
        codeKey(saved.sku) === codeKey(product?.sku ?? '');
      return follows ? productSku.trim() : saved.sku;
    }
    if (isOnlyVariant) {
      return productSku.trim();
    }
    const parts = options.map(option => codes.get(picks[option.key] ?? ''));
    const code = nextFree([prefix, ...parts].filter(Boolean).join('-'));
    used.add(codeKey(code));
    return code;
  }

  return {
    ...draft,
    rows: draft.rows.map(row => {
      const suggestedSku = suggestion(row);
      return suggestedSku === row.suggestedSku ? row : {...row, suggestedSku};
    }),
  };
}
