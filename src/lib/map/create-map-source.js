import { createWordExtractor } from "@fieldpeg/common/package/package-format.js";
import { strFromU8 } from "fflate";
import { LRUCache } from "lru-cache";
import { createRecordSet, isRecordHidden } from "./create-record-set.js";
import {
  countFeatures,
  listNearestFeatures,
} from "./queries/list-nearest-features.js";
import { identifyFeatures, queryFeatures } from "./queries/query-features.js";
import { searchFeatures } from "./queries/search-features.js";

/**
 * @typedef {object} LayerSource
 * @property {object} layer
 * @property {object} reader The layer's tables in the package.
 * @property {ReturnType<typeof createRecordSet>} records
 * @property {(attributes: object) => string[]} extractWords
 */

const URI_CACHE_BYTES = 10_000_000;

/** React Native's Image takes a URI, and the bytes lie inside the package file. */
function formatDataUri({ mime, bytes }) {
  return `data:${mime};base64,${btoa(strFromU8(bytes, true))}`;
}

function getRecordLayerId(layer) {
  return layer.recordLayerId ?? layer.id;
}

/**
 * Creates the map's view of a project: the immutable package, with records laid over it.
 *
 * @param {{ reader: object }} options `reader` is from `openPackage`.
 */
export function createMapSource({ reader }) {
  const { layers, keyLists } = reader.manifest;
  const layerSources = layers
    .filter((layer) => reader.getLayerReader(layer.id))
    .map((layer) => ({
      layer,
      reader: reader.getLayerReader(layer.id),
      records: createRecordSet(layer),
      extractWords: createWordExtractor({ layer, keyLists }),
    }));
  const vectorSources = layerSources.filter(
    ({ layer }) => layer.kind !== "raster",
  );
  const recordsById = new Map();
  const listeners = new Set();
  const uriCache = new LRUCache({
    maxSize: URI_CACHE_BYTES,
    sizeCalculation: (uri) => uri.length,
  });
  let revision = 0;

  const selectVectorSources = (layerIds) =>
    vectorSources.filter(({ layer }) => layerIds.includes(layer.id));
  const listTableSources = (recordLayerId) =>
    vectorSources.filter(
      ({ layer }) => getRecordLayerId(layer) === recordLayerId,
    );

  function setRecords(entries) {
    const changesBySource = new Map(
      vectorSources.map((source) => [source, []]),
    );
    for (const [id, feature] of new Map(entries)) {
      const sources = listTableSources(
        (feature ?? recordsById.get(id))?.layerId,
      );
      const locations = sources.map((source) =>
        source.reader.locateFeature(id),
      );
      const isOutdated =
        feature?.localState === "clean" &&
        locations.some(
          (location) => location?.serverVersion > feature.serverVersion,
        );
      const record = feature && !isOutdated ? feature : null;
      if (record) recordsById.set(id, record);
      else recordsById.delete(id);
      sources.forEach((source, index) => {
        changesBySource
          .get(source)
          .push({ id, record, featureIndex: locations[index]?.featureIndex });
      });
    }
    changesBySource.forEach((changes, source) =>
      source.records.applyChanges(changes),
    );
    revision += 1;
    listeners.forEach((listener) => listener());
  }

  function getFeature(layerId, id) {
    const record = recordsById.get(id);
    if (record) return isRecordHidden(record) ? null : record;
    const layer = layers.find((candidate) => candidate.id === layerId);
    for (const source of listTableSources(
      layer ? getRecordLayerId(layer) : layerId,
    )) {
      const feature = reader.getFeature(source.layer.id, id);
      if (feature) return feature;
    }
    return null;
  }

  function getDataUri(cacheKey, readMedia) {
    if (uriCache.has(cacheKey)) return uriCache.get(cacheKey);
    const media = readMedia();
    const uri = media && formatDataUri(media);
    if (uri) uriCache.set(cacheKey, uri);
    return uri;
  }

  return {
    /** Applies `[id, feature]` entries. An undefined feature shows the package's again. */
    setRecords,

    /** Calls `listener` after each `setRecords`, until the returned function is called. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Returns a number that each `setRecords` changes. */
    getRevision: () => revision,

    /** Returns the current state of a feature, or null if it is deleted or unknown. */
    getFeature,

    identifyFeatures: ({ layerIds, ...options }) =>
      identifyFeatures(selectVectorSources(layerIds), options),

    queryFeatures: ({ layerIds, ...options }) =>
      queryFeatures(selectVectorSources(layerIds), options),

    searchFeatures: (options) => searchFeatures(vectorSources, options),

    listNearestFeatures: ({ layerId, ...options }) =>
      selectVectorSources([layerId]).flatMap((source) =>
        listNearestFeatures(source, options),
      ),

    countFeatures({ layerId, filter }) {
      const [source] = selectVectorSources([layerId]);
      return source ? countFeatures(source, filter) : 0;
    },

    /** Returns the data URI of an attachment field's value, or null. */
    getAttachmentUri: (path) =>
      getDataUri(`attachment/${path}`, () => reader.readAttachment(path)),

    /** Returns the data URI of a basemap or overview tile. */
    getTileUri: (layerId, tile) =>
      getDataUri(`tile/${layerId}/${tile.zoom}/${tile.blockIndex}`, () =>
        reader.getLayerReader(layerId).readImageTile(tile),
      ),

    /** Returns the LayerSource of each of `layerIds` that is exported, top layer first. */
    getLayerSources: (layerIds) =>
      layerSources.filter(({ layer }) => layerIds.includes(layer.id)),
  };
}
