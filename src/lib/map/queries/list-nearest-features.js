import { projectPosition } from "@fieldpeg/common/map/mercator.js";
import { findFirstIndex } from "@fieldpeg/common/package/find-first-index.js";
import {
  FEATURES_PER_BLOCK,
  getValueKey,
} from "@fieldpeg/common/package/package-format.js";
import { findNearestFeatures } from "./find-nearest-features.js";

/**
 * One value of a key-list or boolean field. A null `value` selects features without one.
 *
 * @typedef {{ fieldName: string, value: string | boolean | null }} ValueFilter
 */

function matchesFilter({ attributes }, filter) {
  return (
    !filter ||
    getValueKey({ ...filter, value: attributes[filter.fieldName] }) ===
      getValueKey(filter)
  );
}

/** Tells whether the ascending `indexes` hold one of the `count` integers from `start`. */
function hasIndexInRange(indexes, start, count) {
  return (
    indexes[
      findFirstIndex(indexes.length, (index) => indexes[index] >= start)
    ] <
    start + count
  );
}

/**
 * Lists the features of a layer, nearest first. A table without geometry is in source order.
 *
 * @param {import("../create-map-source.js").LayerSource} source
 * @param {{ position: number[] | null, filter?: ValueFilter | null, limit: number }} options
 * @returns {object[]}
 */
export function listNearestFeatures(source, { position, filter, limit }) {
  const matchingIndexes = filter && source.reader.findFeaturesByValue(filter);
  return findNearestFeatures(source, {
    point: projectPosition(position ?? [0, 0]),
    limit,
    includesFeature: (feature) => matchesFilter(feature, filter),
    includesBlock: (blockIndex) =>
      !filter ||
      hasIndexInRange(
        matchingIndexes,
        blockIndex * FEATURES_PER_BLOCK,
        FEATURES_PER_BLOCK,
      ),
  }).map(({ feature }) => feature);
}

/**
 * Counts the features of a layer without reading any.
 *
 * @param {import("../create-map-source.js").LayerSource} source
 * @param {ValueFilter | null} [filter]
 */
export function countFeatures({ layer, reader, records }, filter) {
  const recordCount = records
    .listRecords()
    .filter(({ feature }) => matchesFilter(feature, filter)).length;
  if (!filter)
    return layer.featureCount - records.replacedIndexes.size + recordCount;
  const matchingIndexes = reader.findFeaturesByValue(filter);
  const replacedCount = Array.from(records.replacedIndexes).filter(
    (featureIndex) => hasIndexInRange(matchingIndexes, featureIndex, 1),
  ).length;
  return matchingIndexes.length - replacedCount + recordCount;
}
