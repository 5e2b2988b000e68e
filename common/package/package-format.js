import { getSearchWords } from "../map/search-text.js";

export const FORMAT_VERSION = 1;
export const MANIFEST_ENTRY_NAME = "manifest.json";
export const TABLES_ENTRY_NAME = "tables.json";

/** A feature's index is its block's index times this, plus its line number in the block. */
export const FEATURES_PER_BLOCK = 16;

/** The Uint32 values of one id table row: two of hash, the feature index and serverVersion. */
export const ID_ROW_LENGTH = 4;

/** A block index stores world coordinates multiplied by this, as Uint32. */
export const INDEX_GRID_SIZE = 2 ** 32 - 1;

/**
 * Returns a 64-bit hash of a feature id, as two Uint32 values.
 *
 * @param {string} id
 */
export function hashFeatureId(id) {
  let first = 0x811c9dc5;
  let second = 0x9e3779b9;
  for (let index = 0; index < id.length; index++) {
    const code = id.charCodeAt(index);
    first = Math.imul(first ^ code, 0x01000193);
    second = Math.imul(second ^ code, 0x85ebca6b);
    second ^= second >>> 15;
  }
  return [first >>> 0, second >>> 0];
}

/**
 * Returns the value dictionary's key for one value of a key-list or boolean field.
 *
 * @param {{ fieldName: string, value: unknown }} filter
 */
export function getValueKey({ fieldName, value }) {
  return value === null || value === undefined
    ? fieldName
    : `${fieldName}\n${value}`;
}

/**
 * Creates the function that lists the search words of a feature of `layer`. A key-list field is
 * found by its label, which is what the user sees.
 *
 * @param {{ layer: object, keyLists: object[] }} options
 * @returns {(attributes: object) => string[]}
 */
export function createWordExtractor({ layer, keyLists }) {
  const searchFields = (layer.searchFields ?? []).map((name) => {
    const field = layer.fields.find((candidate) => candidate.name === name);
    const keyList = keyLists.find(({ id }) => id === field?.keyListId);
    const labels = new Map(
      keyList?.entries.map(({ code, label }) => [code, label]),
    );
    return { name, labels };
  });
  return (attributes) =>
    getSearchWords(
      searchFields
        .map(
          ({ name, labels }) =>
            labels.get(attributes[name]) ?? attributes[name],
        )
        .join(" "),
    );
}
