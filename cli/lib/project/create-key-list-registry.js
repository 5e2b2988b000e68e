import { createNameAllocator } from "../create-name-allocator.js";

/** Returns the collector of a project's key lists. Equal lists are stored once. */
export function createKeyListRegistry() {
  const allocateId = createNameAllocator((name, number) => `${name}-${number}`);
  const idsByContent = new Map();
  const entriesById = new Map();

  return {
    /**
     * @param {{ name: string, entries: object[] }} keyList
     * @returns {string} Its id.
     */
    add({ name, entries }) {
      const content = JSON.stringify([name, entries]);
      if (!idsByContent.has(content)) {
        const id = allocateId(name);
        idsByContent.set(content, id);
        entriesById.set(id, entries);
      }
      return idsByContent.get(content);
    },

    getEntries: (id) => entriesById.get(id),

    /** Returns the KeyLists that the fields of `layers` use. */
    listUsedBy(layers) {
      const ids = new Set(
        layers.flatMap((layer) =>
          layer.fields.flatMap((field) => field.keyListId ?? []),
        ),
      );
      return [...ids].map((id) => ({ id, entries: entriesById.get(id) }));
    },
  };
}
