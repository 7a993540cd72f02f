type LruCache<Value> = {
  get(key: string): Value | undefined;
  set(key: string, value: Value, byteCount: number): void;
};

/** Holds at most `maxByteCount` bytes, by evicting the least recently used values. */
export function createLruCache<Value>(maxByteCount: number): LruCache<Value> {
  // A Map iterates in insertion order, so its first entry is the least recently used.
  const entries = new Map<string, { value: Value; byteCount: number }>();
  let totalByteCount = 0;

  function deleteEntry(key: string): void {
    totalByteCount -= entries.get(key)?.byteCount ?? 0;
    entries.delete(key);
  }

  return {
    get(key) {
      const entry = entries.get(key);
      if (entry) {
        entries.delete(key);
        entries.set(key, entry);
      }
      return entry?.value;
    },
    set(key, value, byteCount) {
      deleteEntry(key);
      entries.set(key, { value, byteCount });
      totalByteCount += byteCount;
      for (const oldestKey of entries.keys()) {
        if (totalByteCount <= maxByteCount) {
          break;
        }
        deleteEntry(oldestKey);
      }
    },
  };
}
