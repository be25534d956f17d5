import {isEqual, isUndefined, mapValues, omitBy, pickBy} from 'es-toolkit';
import type {Content} from './content';

export type Part = Content & {id?: string};

/** Whether a field, on any of these sides, lists parts that are known by their ids, such as lines. */
export function isPartList(field: string, ...sides: Content[]): boolean {
  return sides.some(({[field]: list}) => Array.isArray(list) && list[0]?.id);
}

export function partsById(parts: unknown): Map<string | undefined, Part> {
  return new Map(((parts ?? []) as Part[]).map(part => [part.id, part]));
}

function changedFields(base: Content, edit: Content): Content {
  return pickBy(
    edit,
    (value, field) => value !== undefined && !isEqual(value, base[field]),
  );
}

export function mergeParts(base: Part[], mine: Part[], theirs: Part[]): Part[] {
  const [baseOf, mineOf, theirsOf] = [
    partsById(base),
    partsById(mine),
    partsById(theirs),
  ];
  const staying = theirs.flatMap(part => {
    const [was, my] = [baseOf.get(part.id), mineOf.get(part.id)];
    if (!my) {
      return was ? [] : [part];
    }
    return [{...part, ...changedFields(was ?? {}, my)}];
  });
  const added = mine.flatMap(part => {
    const was = baseOf.get(part.id);
    if (theirsOf.has(part.id)) {
      return [];
    }
    if (!was) {
      return [part];
    }
    // They removed it. It comes back only if I changed it, and without the stock it was read with.
    const {stockQty, ...changed} = changedFields(was, part);
    return Object.keys(changed).length > 0 ? [{...was, ...changed}] : [];
  });
  return [...staying, ...added];
}

/** "Keep mine": the edit that puts only what I changed onto their version. */
export function keepMine(
  base: Content,
  edit: Content,
  theirs: Content,
): Content {
  const merged = changedFields(base, edit);
  const lists = Object.keys(merged).filter(
    name => name in theirs && isPartList(name, base, edit, theirs),
  );
  for (const list of lists) {
    merged[list] = mergeParts(
      base[list] as Part[],
      edit[list] as Part[],
      theirs[list] as Part[],
    );
  }
  return merged;
}

/** The content after an edit, which may leave out what stays as it is. */
export function withEdit(content: Content, edit: Content): Content {
  const edited = mapValues(omitBy(edit, isUndefined), (value, field) => {
    if (!isPartList(String(field), content)) {
      return value;
    }
    const known = partsById(content[field]);
    return (value as Part[]).map(part =>
      withEdit(known.get(part.id) ?? {}, part),
    );
  });
  return {...content, ...edited};
}
