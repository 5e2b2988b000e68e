const entryIndexes = new WeakMap();

/** Returns the entries of a key list, or none if the manifest lacks that list. */
export function getKeyListEntries({ keyLists, keyListId }) {
  return keyLists.find((keyList) => keyList.id === keyListId)?.entries ?? [];
}

/**
 * Returns the key-list entry with `code`, or undefined. Each list is indexed on
 * first use, since one can hold tens of thousands of entries.
 */
export function findKeyListEntry({ keyLists, keyListId, code }) {
  const entries = getKeyListEntries({ keyLists, keyListId });
  if (!entryIndexes.has(entries)) {
    entryIndexes.set(
      entries,
      new Map(entries.map((entry) => [entry.code, entry])),
    );
  }
  return entryIndexes.get(entries).get(code);
}
