import {
  differenceBy,
  isEqual,
  isNil,
  isUndefined,
  omitBy,
  union,
} from 'es-toolkit';
import type {Content} from './content';
import {isPartList, mergeParts, partsById, type Part} from './merge';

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
  /** I changed it, but the record can no longer take that. */
  isTooLate?: boolean;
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
    return shown &&
      mine[field] !== undefined &&
      !isEqual(mine[field], theirs[field])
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
  const baseOf = partsById(base);
  const theirsOf = partsById(theirs);
  const mineOf = partsById(
    (mine as Part[]).map(part => ({
      ...part,
      id: part.id ?? JSON.stringify(part),
    })),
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

/** What only a new part takes, such as opening stock, on one that they have made first. */
function tooLateFields(
  {base, mine, theirs}: Versions,
  stored: Content,
): Difference[] {
  const lists = Object.keys(theirs).filter(name => isPartList(name, theirs));
  return lists.flatMap(list => {
    const [baseOf, theirsOf] = [partsById(base[list]), partsById(theirs[list])];
    const storedOf = partsById(stored[list]);
    const [sample = {}] = theirsOf.values();
    return (mine[list] as Part[]).flatMap(content => {
      const their = !baseOf.has(content.id) && storedOf.get(content.id);
      return Object.entries(content).flatMap(([field, value]) =>
        their && !(field in sample) && !isNil(value) && value !== their[field]
          ? {
              field,
              part: {list, content},
              mine: value,
              theirs: their[field],
              isMine: true,
            }
          : [],
      );
    });
  });
}

interface Versions {
  base: Content;
  /** The base with all of my edits on it. */
  mine: Content;
  theirs: Content;
  /** What keeping mine would store. */
  outcome: Content;
}

/** The conflict sheet's rows. Those that are mine are read off the outcome, so they cannot differ from it. */
export function compareVersions(
  versions: Versions,
  stored: object,
): Difference[] {
  const {base, mine, theirs, outcome} = versions;
  const kept = differences(theirs, outcome, theirs);
  const others = differenceBy(
    [
      ...differences(base, mine, theirs),
      ...tooLateFields(versions, stored as Content),
    ],
    kept,
    ({part, field}) => `${part?.content.id} ${field}`,
  );
  return [
    ...kept,
    ...others.map(each => ({...each, isMine: false, isTooLate: each.isMine})),
  ];
}
