const kept = new WeakMap<object, string>();

/** The value's JSON, without working it out again if `keepJson` has. */
export function jsonOf(value: unknown): string {
  return kept.get(value as object) ?? JSON.stringify(value ?? null);
}

/** For a value that is about to be stored and sent. It must not change afterwards. */
export function keepJson(value: unknown): string {
  const json = jsonOf(value);
  if (typeof value === 'object' && value !== null) {
    kept.set(value, json);
  }
  return json;
}
