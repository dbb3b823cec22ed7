const ANDROID_MAX_VALUE_BYTE_COUNT = 2 * 1024 * 1024;

/** AsyncStorage in memory. As on Android, a value over 2 MB can be written but not read. */
export function createMemoryStorage(values = new Map<string, string>()) {
  return {
    values,
    async getItem(key: string) {
      const value = values.get(key) ?? null;
      if (value && Buffer.byteLength(value) > ANDROID_MAX_VALUE_BYTE_COUNT) throw new Error('Row too big');
      return value;
    },
    setItem: async (key: string, value: string) => void values.set(key, value),
    removeItem: async (key: string) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
    multiRemove: async (keys: readonly string[]) => keys.forEach((key) => values.delete(key)),
  };
}
