import {FIELDS} from './field-names';
import type {Language} from './wording';

type Part = Record<string, unknown> | undefined;

/**
 * A path such as `variants[3].options` in words: "Variant 4 (TS-M), Options". The SKU comes from
 * `input`. What only programs send, such as a header or a setting, keeps its own name.
 */
export function fieldLabel(
  path: string,
  language: Language,
  input?: unknown,
): string {
  let part = input as Part;
  const labels = path.split('.').map(step => {
    const [name = '', index] = step.split(/[[\]]/);
    const known = FIELDS[name];
    const label = known?.[language] ?? name;
    part = part?.[name] as Part;
    if (index === undefined) {
      return label;
    }
    part = part?.[index] as Part;
    const place = `${known?.item?.[language] ?? label} ${Number(index) + 1}`;
    const sku = part?.sku;
    return typeof sku === 'string' && /^\S.{0,39}$/.test(sku)
      ? `${place} (${sku})`
      : place;
  });
  return labels.join(', ');
}
