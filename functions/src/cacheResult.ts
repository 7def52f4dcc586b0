/** Calls `create` on first use and keeps its result. After a rejection the next use calls it again. */
export function cacheResult<Value>(create: () => Promise<Value>): () => Promise<Value> {
  let result: Promise<Value> | null = null;
  return () => {
    result ??= create().catch((error: unknown) => {
      result = null;
      throw error;
    });
    return result;
  };
}
