/**
 * A replica's `storage` in memory. Like the phone's, it holds JSON text and is
 * atomic per key only.
 *
 * @param {[string, unknown][]} [initialPairs]
 */
export function createMemoryStorage(initialPairs = []) {
  const texts = new Map(
    initialPairs.map(([key, value]) => [key, JSON.stringify(value)]),
  );
  const unsyncedKeys = new Set();
  let writeCount = 0;
  let maxWriteCount = Infinity;

  return {
    readAll: async () =>
      Array.from(texts, ([key, text]) => [key, JSON.parse(text)]),
    async write(changes) {
      for (const [key, value, { isUnsynced }] of changes) {
        writeCount += 1;
        if (writeCount > maxWriteCount) throw new Error("The disk is full");
        if (value === null) texts.delete(key);
        else texts.set(key, JSON.stringify(value));
        if (isUnsynced) unsyncedKeys.add(key);
        else unsyncedKeys.delete(key);
      }
    },

    /** Counts the keys written or refused so far. */
    getWriteCount: () => writeCount,
    hasFailed: () => writeCount > maxWriteCount,
    /** Lets `count` more keys be written, and refuses all later ones. Infinity ends the failure. */
    failAfterWrites(count) {
      maxWriteCount = writeCount + count;
    },
    /** Keeps only the keys that the phone also copies to files. */
    loseDatabase() {
      for (const key of texts.keys())
        if (!unsyncedKeys.has(key)) texts.delete(key);
    },
  };
}
