/** Calls `create` on first use and returns the same value afterwards. */
export function cacheResult<Value>(create: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= create());
}
