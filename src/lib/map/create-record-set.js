import { isExpressionTrue } from "@fieldpeg/common/expressions/evaluate-expression.js";
import { getGeometryBbox } from "@fieldpeg/common/map/geometry-bbox.js";
import { projectBbox } from "@fieldpeg/common/map/mercator.js";
import { getGeometryType } from "@fieldpeg/common/validation/validate-geometry.js";
import RBush from "rbush";

/** Several layers can show one table, each with its own filter or geometry type. */
function belongsToLayer(layer, feature) {
  const hasLayerType = feature.geometry
    ? getGeometryType(feature.geometry) === layer.geometryType
    : layer.geometryType === "none" || layer.id === feature.layerId;
  return hasLayerType && isExpressionTrue(layer.filter, feature);
}

/** A new feature takes the highest index, so that it is listed after those of the package. */
function createEntry(feature, featureIndex = Number.MAX_SAFE_INTEGER) {
  const bbox = getGeometryBbox(feature.geometry);
  if (!bbox) return { feature, featureIndex, hasBounds: false };
  const [minX, minY, maxX, maxY] = projectBbox(bbox);
  return { feature, featureIndex, hasBounds: true, minX, minY, maxX, maxY };
}

/**
 * Creates the spatially indexed set of the records that one layer shows over the package.
 *
 * @param {object} layer
 */
export function createRecordSet(layer) {
  const entriesById = new Map();
  const tree = new RBush();
  const replacedIndexes = new Set();

  return {
    /** The indexes of the package's features that a record replaces or deletes. */
    replacedIndexes,

    /**
     * @param {{ id: string, record: object | null, featureIndex?: number }[]} changes One for each
     *   id. A null `record` shows the package's feature, at `featureIndex`, again.
     */
    applyChanges(changes) {
      const addedEntries = [];
      for (const { id, record, featureIndex } of changes) {
        if (entriesById.get(id)?.hasBounds) tree.remove(entriesById.get(id));
        entriesById.delete(id);
        replacedIndexes.delete(featureIndex);
        if (!record) continue;
        if (featureIndex !== undefined) replacedIndexes.add(featureIndex);
        if (isRecordHidden(record) || !belongsToLayer(layer, record)) continue;
        const entry = createEntry(record, featureIndex);
        entriesById.set(id, entry);
        if (entry.hasBounds) addedEntries.push(entry);
      }
      tree.load(addedEntries);
    },

    /** Returns the `{ feature, featureIndex }` of each visible record. */
    listRecords: () => Array.from(entriesById.values()),

    /** Returns those of `listRecords` whose bbox intersects the world `bounds`. */
    findRecords: ([minX, minY, maxX, maxY]) =>
      tree.search({ minX, minY, maxX, maxY }),
  };
}

/** Tells whether a record removes its feature from the map. */
export function isRecordHidden(record) {
  return Boolean(record.deleted || record.excluded);
}
