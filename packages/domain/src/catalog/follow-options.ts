// An edit lists the live variants only. What it did to their options shows which
// options and values were renamed, added or removed, and archived variants follow that.
import {maxBy, uniq} from 'es-toolkit';
import {codeKey} from '../core';
import {
  optionsKey,
  optionValue,
  type OptionValues,
  type Variant,
} from './product';

/** A stored variant, and the options that an edit gives it. */
export interface OptionsEdit {
  variant: Variant;
  options: OptionValues;
}

/** For each old value's code key, the values that its variants now have. */
type Successors = Map<string, Set<string | undefined>>;

function successorsOf(
  edits: OptionsEdit[],
  from: string,
  to: string,
): Successors {
  const successors: Successors = new Map();
  for (const {variant, options} of edits) {
    const old = codeKey(optionValue(variant.options, from) ?? '');
    const values = successors.get(old) ?? new Set();
    successors.set(old, values.add(optionValue(options, to)));
  }
  return successors;
}

/** Which of the new options each old one has become, by the surest sign first. */
function pairNames(
  edits: OptionsEdit[],
  oldNames: string[],
  newNames: string[],
): Map<string, {name: string; successors: Successors}> {
  const sameName = (from: string, to: string): boolean =>
    codeKey(from) === codeKey(to);
  const sameValues = (from: string, to: string): boolean =>
    edits.every(
      ({variant, options}) =>
        optionValue(variant.options, from) === optionValue(options, to),
    );
  const oneForOne = (from: string, to: string): boolean =>
    [...successorsOf(edits, from, to).values()].every(({size}) => size === 1);
  const untouched = (from: string, to: string): boolean =>
    sameName(from, to) && sameValues(from, to);

  const paired: ReturnType<typeof pairNames> = new Map();
  const free = new Set(newNames);
  for (const fits of [untouched, sameValues, sameName, oneForOne]) {
    for (const from of oldNames.filter(each => !paired.has(codeKey(each)))) {
      const name = [...free].find(to => fits(from, to));
      if (name !== undefined) {
        free.delete(name);
        paired.set(codeKey(from), {
          name,
          successors: successorsOf(edits, from, name),
        });
      }
    }
  }
  return paired;
}

function commonestValue(all: OptionValues[], name: string): string {
  const counts = new Map<string, number>();
  for (const value of all.flatMap(each => optionValue(each, name) ?? [])) {
    counts.set(value, (counts.get(value) ?? 0) + 1);
  }
  return maxBy([...counts], ([, count]) => count)?.[0] ?? '';
}

/** A function that changes other options as the edits changed theirs. Unless `completes`, it adds none. */
export function follower(
  allEdits: OptionsEdit[],
  completes: boolean,
): (options: OptionValues) => OptionValues {
  // A variant may be restored under any values, which renames nothing.
  const edits = allEdits.filter(edit => !edit.variant.archived);
  const before = edits.map(edit => edit.variant.options);
  const after = edits.map(edit => edit.options);
  const oldNames = uniq(before.flatMap(Object.keys));
  const newNames = uniq(after.flatMap(Object.keys));
  const paired = pairNames(edits, oldNames, newNames);
  const keptOfRemoved = new Map(
    oldNames
      .filter(name => !paired.has(codeKey(name)))
      .map(name => [name, commonestValue(before, name)]),
  );
  const added = newNames
    .filter(name => ![...paired.values()].some(each => each.name === name))
    .map(name => [name, commonestValue(after, name)] as const);

  return options => {
    const own = Object.entries(options)
      // Another value of a removed option stays, as it is all that tells the variant apart.
      .filter(([name, value]) => keptOfRemoved.get(name) !== value)
      .map(([name, value]) => {
        const next = paired.get(codeKey(name));
        const [only, ...more] = next?.successors.get(codeKey(value)) ?? [];
        return [
          next?.name ?? name,
          more.length > 0 ? value : (only ?? value),
        ] as const;
      });
    const has = new Set(own.map(([name]) => codeKey(name)));
    return Object.fromEntries([
      ...own,
      ...added.filter(([name]) => completes && !has.has(codeKey(name))),
    ]);
  };
}

/** The options of the variants that an edit does not list. One whose new place is taken stays as it is. */
export function followOptions(
  edits: OptionsEdit[],
  unlisted: Variant[],
): OptionsEdit[] {
  if (unlisted.length === 0) {
    return [];
  }
  const follow = follower(edits, true);
  const listed = new Set(edits.map(edit => optionsKey(edit.options)));
  const followed = unlisted.map(variant => ({
    variant,
    options: follow(variant.options),
  }));
  const places = new Map<string, OptionsEdit>();
  for (const edit of followed) {
    const wanted = optionsKey(edit.options);
    if (!listed.has(wanted) && !places.has(wanted)) {
      places.set(wanted, edit);
      continue;
    }
    // Whoever has moved into its old place must go back too.
    for (let stays: OptionsEdit | undefined = edit; stays;) {
      stays.options = stays.variant.options;
      const place = optionsKey(stays.options);
      const other = places.get(place);
      places.set(place, stays);
      stays = other?.options === other?.variant.options ? undefined : other;
    }
  }
  return followed;
}
