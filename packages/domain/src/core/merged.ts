/**
 * The same as `{...base, ...more}`, for code that runs on every write. In Node 20 each object
 * that starts with a spread gets a hidden class of its own, which slows all that reads it.
 */
export function merged<Base extends object, More extends object>(
  base: Base,
  more: More,
): Base & More {
  return Object.assign({}, base, more);
}
