import { gzipSync } from "node:zlib";
import {
  createEmptyBounds,
  extendBounds,
  getPathsBounds,
} from "@fieldpeg/common/map/bounds.js";
import {
  FEATURES_PER_BLOCK,
  hashFeatureId,
} from "@fieldpeg/common/package/package-format.js";
import { createTableWriter } from "./create-table-writer.js";

// A tap decompresses whole blocks, so features with many vertices share a block with fewer others.
const MAX_BLOCK_VERTEX_COUNT = 256;
const IDS_PER_BUCKET = 32;
const GZIP_OPERATING_SYSTEM_OFFSET = 9;
const GZIP_UNKNOWN_OPERATING_SYSTEM = 255;

function compressLines(lines) {
  const bytes = gzipSync(Buffer.concat(lines));
  // Offices on different systems then produce the same segments.
  bytes[GZIP_OPERATING_SYSTEM_OFFSET] = GZIP_UNKNOWN_OPERATING_SYSTEM;
  return bytes;
}

/**
 * Creates the writer of a layer's features and id table, which `openFeatureTable` reads.
 *
 * @param {{ entry: object, featureEntry: object, featureCount: number }} options
 */
export function createFeatureWriter({ entry, featureEntry, featureCount }) {
  const table = createTableWriter({ entry, blockEntry: featureEntry });
  const bucketCount = Math.floor(featureCount / IDS_PER_BUCKET) + 1;
  const idBuckets = Array.from({ length: bucketCount }, () => []);
  let blockIndex = 0;
  let block = null;

  function flushBlock() {
    if (!block) return;
    table.addBlock(
      compressLines(block.lines),
      block.vertexCount > 0 ? block.bounds : null,
    );
    blockIndex += 1;
    block = null;
  }

  function fitsInBlock(vertexCount) {
    const hasGeometry = vertexCount > 0;
    return (
      block.lines.length < FEATURES_PER_BLOCK &&
      block.vertexCount + vertexCount <= MAX_BLOCK_VERTEX_COUNT &&
      block.vertexCount > 0 === hasGeometry
    );
  }

  return {
    /** Adds a feature's GeoJSON line, and returns its feature index. */
    addFeature({ feature, line, parts }) {
      const paths = parts.flat();
      const vertexCount = paths.reduce((count, path) => count + path.length, 0);
      if (block && !fitsInBlock(vertexCount)) flushBlock();
      block ??= { lines: [], bounds: createEmptyBounds(), vertexCount: 0 };
      const featureIndex = blockIndex * FEATURES_PER_BLOCK + block.lines.length;
      block.lines.push(line);
      block.vertexCount += vertexCount;
      extendBounds(block.bounds, getPathsBounds(paths));

      const hash = hashFeatureId(feature.id);
      idBuckets[hash[1] % bucketCount].push(
        hash[0],
        hash[1],
        featureIndex,
        feature.serverVersion,
      );
      return featureIndex;
    },

    /** Returns the descriptors of both tables. */
    finish() {
      flushBlock();
      const ids = createTableWriter({ entry });
      for (const rows of idBuckets) ids.addBlock(Uint32Array.from(rows));
      return { ids: ids.finish(), features: table.finish() };
    },
  };
}
