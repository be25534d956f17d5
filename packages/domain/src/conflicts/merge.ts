import {isEqual, isUndefined, omitBy, pickBy, union} from 'es-toolkit';
import type {Content} from './content';

/** The fields that are lists of parts, each part known by its id. */
const PART_LISTS = ['lines', 'variants'] as const;
export type PartList = (typeof PART_LISTS)[number];
type Part = Content & {id?: string};

const isPartList = (field: string): field is PartList =>
  PART_LISTS.includes(field as PartList);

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
  for (const list of PART_LISTS.filter(name => name in merged)) {
    merged[list] = mergeParts(
      base[list] as Part[],
      edit[list] as Part[],
      theirs[list] as Part[],
    );
  }
  return merged;
}

export interface Difference {
  /** Null when a whole part is on one side only. */
  field: string | null;
  /** The line or variant that it is in. */
  part: {list: PartList; content: Content} | null;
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
    if (isPartList(field)) {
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
  list: PartList,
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
