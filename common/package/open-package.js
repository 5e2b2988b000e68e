import { LRUCache } from "lru-cache";
import { parseAsciiJson } from "./ascii-json.js";
import { openByteRange } from "./byte-range.js";
import { decodeMediaBlock } from "./media-block.js";
import { openBlockTable } from "./open-block-table.js";
import { openDictionary } from "./open-dictionary.js";
import { openLayerReader } from "./open-layer-reader.js";
import { guardDecoding, PackageError } from "./package-error.js";
import {
  FORMAT_VERSION,
  MANIFEST_ENTRY_NAME,
  TABLES_ENTRY_NAME,
} from "./package-format.js";
import { readZipDirectory } from "./read-zip-directory.js";

const LINE_CACHE_BYTES = 2_000_000;

function assertManifest(manifest) {
  const { formatVersion, layers, keyLists } = manifest;
  if (formatVersion > FORMAT_VERSION) {
    throw new PackageError(
      "newerVersion",
      `The package has format version ${formatVersion}, and this release reads version ${FORMAT_VERSION}. Upgrade Fieldpeg to open it.`,
    );
  }
  if (formatVersion !== FORMAT_VERSION) {
    throw new Error(
      `manifest.formatVersion must be ${FORMAT_VERSION}, got ${formatVersion}`,
    );
  }
  if (!Array.isArray(layers) || !Array.isArray(keyLists)) {
    throw new Error("manifest.layers and manifest.keyLists must be arrays");
  }
}

function createReader(source) {
  const file = openByteRange(source, { offset: 0, length: source.byteLength });
  const directory = readZipDirectory(file);

  function openEntry(name) {
    if (!directory.has(name))
      throw new Error(`the entry ${JSON.stringify(name)} is missing`);
    return openByteRange(source, directory.get(name));
  }

  function readJsonEntry(name) {
    const entry = openEntry(name);
    return parseAsciiJson(entry.readBytes(0, entry.byteLength));
  }

  const manifest = readJsonEntry(MANIFEST_ENTRY_NAME);
  assertManifest(manifest);
  const tables = readJsonEntry(TABLES_ENTRY_NAME);
  const layerReaders = new Map();
  const lineCache = new LRUCache({
    maxSize: LINE_CACHE_BYTES,
    sizeCalculation: (lines) =>
      lines.reduce((sum, line) => sum + line.length, 1),
  });

  const getLayerReader = guardDecoding((layerId) => {
    if (!layerReaders.has(layerId)) {
      const index = manifest.layers.findIndex(({ id }) => id === layerId);
      const layer = manifest.layers[index];
      const descriptor = tables.layers[index];
      layerReaders.set(
        layerId,
        descriptor
          ? openLayerReader({ layer, descriptor, openEntry, lineCache })
          : null,
      );
    }
    return layerReaders.get(layerId);
  });

  function getVectorReader(layerId) {
    const layerReader = getLayerReader(layerId);
    return layerReader?.readFeature ? layerReader : null;
  }

  return {
    manifest,

    /** Returns the tables of a layer, or null if the package holds no data for it. */
    getLayerReader,

    /** Yields every feature of a layer: in spatial order, or in source order without geometry. */
    *iterateFeatures(layerId) {
      const layerReader = getVectorReader(layerId);
      const blockCount = layerReader?.countFeatureBlocks() ?? 0;
      for (let blockIndex = 0; blockIndex < blockCount; blockIndex++) {
        for (const { feature } of layerReader.readFeatureBlock(blockIndex))
          yield feature;
      }
    },

    /** Returns one feature, or null. */
    getFeature(layerId, id) {
      const layerReader = getVectorReader(layerId);
      const location = layerReader?.locateFeature(id);
      return location ? layerReader.readFeature(location.featureIndex) : null;
    },

    /** Returns `{ mime, bytes }` for an attachment field's value, or null. */
    readAttachment: guardDecoding((path) => {
      const entry = openEntry(tables.attachments.entry);
      const paths = openDictionary({
        descriptor: tables.attachments.paths,
        entry,
      });
      const [blockIndex] = paths.readPostings(paths.findRange({ key: path }));
      if (blockIndex === undefined) return null;
      const files = openBlockTable({
        descriptor: tables.attachments.files,
        entry,
      });
      return decodeMediaBlock(files.readBlock(blockIndex));
    }),
  };
}

/**
 * Opens a package, reading only its ZIP directory, manifest and table descriptors.
 *
 * @param {import("./byte-range.js").ByteSource} source `readBytes` must return bytes that later
 *   calls do not overwrite.
 * @throws {PackageError} From this call or from any method of the reader.
 */
export function openPackage(source) {
  return guardDecoding(createReader)(source);
}
