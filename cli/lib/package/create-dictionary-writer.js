import { stringifyAsciiJson } from "@fieldpeg/common/package/ascii-json.js";
import { createTableWriter } from "./create-table-writer.js";

const KEYS_PER_CHUNK = 64;

/**
 * Creates the writer of a dictionary, which `openDictionary` reads.
 *
 * @param {{ entry: object }} options
 */
export function createDictionaryWriter({ entry }) {
  const postingsByKey = new Map();
  let postingCount = 0;

  return {
    /** Adds a Uint32 posting. Postings must come in ascending order; a repeat is ignored. */
    addPosting(key, posting) {
      const postings = postingsByKey.get(key);
      if (postings?.at(-1) === posting) return;
      if (postings) postings.push(posting);
      else postingsByKey.set(key, [posting]);
      postingCount += 1;
    },

    /** Returns the dictionary's descriptor. */
    finish() {
      const sortedKeys = [...postingsByKey.keys()].sort();
      const chunks = createTableWriter({ entry });
      const allPostings = new Uint32Array(postingCount);
      let end = 0;
      for (let index = 0; index < sortedKeys.length; index += KEYS_PER_CHUNK) {
        const keys = sortedKeys.slice(index, index + KEYS_PER_CHUNK);
        const chunk = { start: end, keys, counts: [] };
        for (const key of keys) {
          const postings = postingsByKey.get(key);
          allPostings.set(postings, end);
          end += postings.length;
          chunk.counts.push(postings.length);
        }
        chunks.addBlock(Buffer.from(stringifyAsciiJson(chunk)));
      }
      const [postingsOffset] = entry.append(allPostings);
      return { chunks: chunks.finish(), postingsOffset };
    },
  };
}
