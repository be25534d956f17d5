import {
  isEqual,
  isUndefined,
  mapValues,
  omitBy,
  pickBy,
  union,
} from 'es-toolkit';
import type {Content} from './content';

type Part = Content & {id?: string};

/** Whether a field, on any of these sides, lists parts that are known by their ids, such as lines. */
function isPartList(field: string, ...sides: Content[]): boolean {
  return sides.some(({[field]: list}) => Array.isArray(list) && list[0]?.id);
}

function byId(parts: unknown): Map<string | undefined, Part> {
  return new Map(((parts ?? []) as Part[]).map(part => [part.id, part]));
}

function changedFields(base: Content, edit: Content): Content {
  return pickBy(
    edit,
    (value, field) => value !== undefined && !isEqual(value, base[field]),
  );
}

function mergeParts(base: Part[], mine: Part[], theirs: Part[]): Part[] {
  const [baseOf, mineOf, theirsOf] = [byId(base), byId(mine), byId(theirs)];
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
  const lists = Object.keys(merged).filter(name =>
    isPartList(name, base, edit, theirs),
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
    const known = byId(content[field]);
    return (value as Part[]).map(part =>
      withEdit(known.get(part.id) ?? {}, part),
    );
  });
  return {...content, ...edited};
}

export interface Difference {
  /** Null when a whole part is on one side only. */
  field: string | null;
  /** The line or variant that it is in. */
  part: {list: string; content: Content} | null;
  /** Undefined where that side lacks the part. */
  mine: unknown;
  theirs: unknown;
  /** False when only they changed it, so that it stays either way. */
  isMine: boolean;
}

function fieldDifferences(
  base: Content,
  edit: Content,
  theirs: Content,
  part: Difference['part'],
): Difference[] {
  const mine = {...base, ...omitBy(edit, isUndefined)};
  return Object.keys(theirs).flatMap(field => {
    if (isPartList(field, base, mine, theirs)) {
      return partDifferences(field, base[field], mine[field], theirs[field]);
    }
    // A product's own `options` only sorts what its variants already show.
    const shown = part !== null || field !== 'options';
    return shown && !isEqual(mine[field], theirs[field])
      ? {
          field,
          part,
          mine: mine[field],
          theirs: theirs[field],
          isMine: !isEqual(mine[field], base[field]),
        }
      : [];
  });
}

function partDifferences(
  list: string,
  base: unknown,
  mine: unknown,
  theirs: unknown,
): Difference[] {
  const baseOf = byId(base);
  const theirsOf = byId(theirs);
  const mineOf = byId(
    (mine as Part[]).map((part, at) => ({...part, id: part.id ?? `${at}`})),
  );
  return union([...mineOf.keys()], [...theirsOf.keys()]).flatMap(id => {
    const [was, my, their] = [baseOf.get(id), mineOf.get(id), theirsOf.get(id)];
    const part = {list, content: {...was, ...their, ...my}};
    if (my && their) {
      return fieldDifferences(was ?? {}, my, their, part);
    }
    const survives =
      mergeParts(was ? [was] : [], my ? [my] : [], []).length > 0;
    return {
      field: null,
      part,
      mine: my && {...was, ...my},
      theirs: their,
      isMine: my ? survives : was !== undefined,
    };
  });
}

/** Where my version, the base with my edit on it, differs from theirs. */
export function differences(
  base: Content,
  edit: Content,
  theirs: Content,
): Difference[] {
  return fieldDifferences(base, edit, theirs, null);
}
