const MAX_CACHE_SIZE = 20_000;

/** Caches `compute` by argument. The cache is cleared when it reaches `MAX_CACHE_SIZE` entries. */
export function memoizeByText<Result extends NonNullable<unknown> | null>(
  compute: (text: string) => Result,
): (text: string) => Result {
  const cache = new Map<string, Result>();
  return (text) => {
    let result = cache.get(text);
    if (result === undefined) {
      if (cache.size >= MAX_CACHE_SIZE) cache.clear();
      result = compute(text);
      cache.set(text, result);
    }
    return result;
  };
}

/** Defers `create` to the first call, so that importing a module builds no index. */
export function createLazyGetter<Value>(create: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= create());
}
