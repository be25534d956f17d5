import {groupBy, keyBy} from 'es-toolkit';
import {invalid} from '../core';

interface LineName {
  id?: string;
  variantId?: string | null;
}

/** Finds the line that an entry of `lines` names: by its id, or by a variant that only one line has. */
export function lineFinder<Line extends Required<LineName>>(
  lines: readonly Line[],
): (name: LineName, index: number) => Line {
  const byId = keyBy(lines, line => line.id);
  const byVariant = groupBy(lines, line => line.variantId ?? '');
  return ({id, variantId}, index) => {
    const [line, another] = id
      ? [byId[id]]
      : (variantId && byVariant[variantId]) || [];
    if (!line || another) {
      throw invalid({
        [`lines[${index}].id`]: {
          en: 'Must name exactly one line of this order',
          tr: 'Bu siparişin tek bir satırını belirtmeli',
        },
      });
    }
    return line;
  };
}
