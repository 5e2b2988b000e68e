import {
  getSearchWords,
  matchesSearchWords,
} from "@fieldpeg/common/map/search-text.js";
import { findFirstIndex } from "@fieldpeg/common/package/find-first-index.js";
import { FEATURES_PER_BLOCK } from "@fieldpeg/common/package/package-format.js";

// One binary search takes about as long as flagging this many postings.
const BINARY_SEARCH_COST = 50;

// Splitting a record's text is the slow part of a search, so it is done once for each version.
const wordsByRecord = new WeakMap();

/** Returns a test of whether a feature index is among the postings in `range`. */
function createPostingTest({ reader, range, usesBinarySearch }) {
  const postings = reader.readWordPostings(range);
  if (usesBinarySearch) {
    return (featureIndex) =>
      postings[
        findFirstIndex(
          postings.length,
          (index) => postings[index] >= featureIndex,
        )
      ] === featureIndex;
  }
  const flags = new Uint8Array(
    reader.countFeatureBlocks() * FEATURES_PER_BLOCK,
  );
  for (let index = 0; index < range.count; index++) flags[postings[index]] = 1;
  return (featureIndex) => flags[featureIndex] === 1;
}

/** Walks the postings of the rarest word, and tests them against the other words. */
function* iteratePackageMatches({ reader, records }, { queryWords, isPrefix }) {
  const [rarest, ...others] = queryWords
    .map((key) => ({ key, range: reader.findWordRange({ key, isPrefix }) }))
    .sort((left, right) => left.range.count - right.range.count);
  if (rarest.range.count === 0) return;
  const postingTests = others.map(({ key, range }) => {
    // Only the postings of a single key ascend.
    const isOneKey = reader.findWordRange({ key }).count === range.count;
    const hasFewCandidates =
      rarest.range.count * BINARY_SEARCH_COST < range.count;
    return createPostingTest({
      reader,
      range,
      usesBinarySearch: isOneKey && hasFewCandidates,
    });
  });
  for (const featureIndex of reader.readWordPostings(rarest.range)) {
    if (records.replacedIndexes.has(featureIndex)) continue;
    if (postingTests.every((hasPosting) => hasPosting(featureIndex))) {
      yield reader.readFeature(featureIndex);
    }
  }
}

function* iterateMatches(source, { queryWords, isPrefix }) {
  for (const record of source.records.listRecords()) {
    if (!wordsByRecord.has(record)) {
      wordsByRecord.set(record, source.extractWords(record.feature.attributes));
    }
    const words = wordsByRecord.get(record);
    const isMatch = isPrefix
      ? matchesSearchWords(words, queryWords)
      : queryWords.every((word) => words.includes(word));
    if (isMatch) yield record.feature;
  }
  yield* iteratePackageMatches(source, { queryWords, isPrefix });
}

/**
 * Finds the features in whose searchable fields each word of `text` starts a word. Features that
 * have every word in full come first.
 *
 * @param {import("../create-map-source.js").LayerSource[]} sources
 * @param {{ text: string, limit: number }} options
 * @returns {{ layer: object, feature: object }[]}
 */
export function searchFeatures(sources, { text, limit }) {
  const queryWords = getSearchWords(text);
  if (queryWords.length === 0) return [];
  const resultsByKey = new Map();
  for (const isPrefix of [false, true]) {
    for (const source of sources) {
      for (const feature of iterateMatches(source, { queryWords, isPrefix })) {
        const key = `${feature.layerId}/${feature.id}`;
        if (!resultsByKey.has(key))
          resultsByKey.set(key, { layer: source.layer, feature });
        if (resultsByKey.size >= limit)
          return Array.from(resultsByKey.values());
      }
    }
  }
  return Array.from(resultsByKey.values());
}
