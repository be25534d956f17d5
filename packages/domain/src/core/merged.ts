const NOTHING = {};

/**
 * The same as `{...base, ...more}`, for code that runs on every write. In Node 20 a literal that
 * starts by spreading a record gets a hidden class of its own, which slows all that reads it.
 */
export function merged<Base extends object, More extends object>(
  base: Base,
  more: More,
): Base & More {
  return {...NOTHING, ...base, ...more};
}
